import {
  getLongitudeSpan,
  projectToMercator,
  TILE_SIZE_PT,
  unprojectFromMercator,
} from "../measurement/index.js";
import { intersectsBox } from "./boxes.js";
import { CHUNK_SIZE, getEntryPaths } from "./scene-index.js";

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
  return Math.round(viewport.centreX - entry.x);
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

function simplifyPath({ points, chunkBoxes }, offsetX, { scale, box }) {
  const minSpacing = MIN_VERTEX_SPACING_PT / scale;
  const lastIndex = points.length - 1;
  const keptPoints = [points[0]];
  let previous = points[0];

  chunkBoxes.forEach((chunkBox, chunkIndex) => {
    const endIndex = Math.min((chunkIndex + 1) * CHUNK_SIZE, lastIndex);
    const chunkSize = Math.max(
      chunkBox.maxX - chunkBox.minX,
      chunkBox.maxY - chunkBox.minY,
    );
    // A chunk's chord stays within its box, so it can stand for a hidden or a tiny chunk.
    const needsDetail =
      chunkSize > minSpacing && intersectsBox(chunkBox, offsetX, box);
    const startIndex = needsDetail ? chunkIndex * CHUNK_SIZE + 1 : endIndex;

    for (let index = startIndex; index <= endIndex; index++) {
      const point = points[index];
      const dx = point[0] - previous[0];
      const dy = point[1] - previous[1];
      if (dx * dx + dy * dy >= minSpacing * minSpacing || index === lastIndex) {
        keptPoints.push(point);
        previous = point;
      }
    }
  });
  return keptPoints.map((point) => [
    (point[0] + offsetX) * scale,
    point[1] * scale,
  ]);
}

/** Returns a shape's paths in world points, without the detail that the viewport cannot show. */
export function getWorldPaths(entry, viewport) {
  const offsetX = getWorldOffset(entry, viewport);
  return getEntryPaths(entry).map((path) =>
    simplifyPath(path, offsetX, viewport),
  );
}
