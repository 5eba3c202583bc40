import {
  getLongitudeSpan,
  projectToMercator,
  TILE_SIZE_PT,
  unprojectFromMercator,
} from "../measurement/index.js";
import { getBoxSize, intersectsBox } from "./boxes.js";
import { getEntryPaths } from "./scene-index.js";

/**
 * @typedef {object} Viewport Relates Web Mercator units to world points: points from the top left
 *   of the whole map at one zoom.
 * @property {number} scale World points per Web Mercator unit.
 * @property {number} centreX
 * @property {import("./boxes.js").Box} visibleBox
 * @property {import("./boxes.js").Box} box `visibleBox` with the margin.
 */

const MIN_VERTEX_SPACING_PT = 1.5;

/** @returns {Viewport} */
export function createViewport(bounds, zoom, marginPt) {
  const [west, south, east, north] = bounds;
  const scale = TILE_SIZE_PT * 2 ** zoom;
  const [minX, minY] = projectToMercator([west, north]);
  const [maxX, maxY] = projectToMercator([
    west + getLongitudeSpan(west, east),
    south,
  ]);
  const margin = marginPt / scale;

  return {
    scale,
    centreX: (minX + maxX) / 2,
    visibleBox: { minX, minY, maxX, maxY },
    box: {
      minX: minX - margin,
      minY: minY - margin,
      maxX: maxX + margin,
      maxY: maxY + margin,
    },
  };
}

/** Returns the number of world widths that brings an entry nearest to the viewport. */
export function getWorldOffset(entry, viewport) {
  const distance = viewport.centreX - entry.x;
  // This runs for every item on every pan, and the comparison is far cheaper than the call.
  return distance > -0.5 && distance < 0.5 ? 0 : Math.round(distance);
}

/** Lists the entries whose extent reaches the viewport. */
export function cullEntries(entries, viewport) {
  return entries.filter((entry) =>
    intersectsBox(entry, getWorldOffset(entry, viewport), viewport.box),
  );
}

/** Converts a world point to `[lon, lat]`. */
export function unprojectWorldPoint(point, { scale }) {
  return unprojectFromMercator([point[0] / scale, point[1] / scale]);
}

/** Returns how many vertices of a chunk can be passed at once without moving the line visibly. */
function getChunkStride(chunk, offsetX, { scale, box }) {
  // A hidden chunk's chord stays within its box, so it is hidden too.
  if (!intersectsBox(chunk.box, offsetX, box)) return Infinity;
  return Math.max(
    1,
    Math.floor(MIN_VERTEX_SPACING_PT / (chunk.maxSegmentLength * scale)),
  );
}

function simplifyPath({ points, chunks }, offsetX, viewport) {
  const { scale } = viewport;
  const minSpacingSquared = (MIN_VERTEX_SPACING_PT / scale) ** 2;
  const keptPoints = [points[0]];
  let previous = points[0];

  for (const chunk of chunks) {
    const stride = getChunkStride(chunk, offsetX, viewport);
    let index = chunk.startIndex;

    while (index < chunk.endIndex) {
      index = Math.min(index + stride, chunk.endIndex);
      const point = points[index];
      const dx = point[0] - previous[0];
      const dy = point[1] - previous[1];
      if (
        dx * dx + dy * dy >= minSpacingSquared ||
        index === points.length - 1
      ) {
        keptPoints.push(point);
        previous = point;
      }
    }
  }
  return keptPoints.map((point) => [
    (point[0] + offsetX) * scale,
    point[1] * scale,
  ]);
}

/** Lists the holes of an area that reach the viewport, largest first. */
export function listHolesInView(entry, viewport) {
  if (entry.item.type === "line") return [];

  const offsetX = getWorldOffset(entry, viewport);
  return getEntryPaths(entry)
    .slice(1)
    .filter(({ box }) => intersectsBox(box, offsetX, viewport.box))
    .sort((first, second) => getBoxSize(second.box) - getBoxSize(first.box));
}

/**
 * Returns a shape's paths in world points, without the detail that the viewport cannot show: each
 * part of a line, or an area's outer ring and then its `holes`.
 */
export function getWorldPaths(
  entry,
  viewport,
  holes = listHolesInView(entry, viewport),
) {
  const offsetX = getWorldOffset(entry, viewport);
  const paths = getEntryPaths(entry);
  const keptPaths = entry.item.type === "line" ? paths : [paths[0], ...holes];

  return keptPaths.map((path) => simplifyPath(path, offsetX, viewport));
}
