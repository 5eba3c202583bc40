import {
  buildCirclePolygon,
  getCoordinateBounds,
  unprojectFromMercator,
  wrapLongitude,
} from "../measurement/index.js";
import { measureBox } from "./boxes.js";
import { findPathMidpoint } from "./line-patterns.js";
import { getEntryPaths, indexItem } from "./scene-index.js";
import { findSelfCrossing } from "./segments.js";

/** Returns the middle of the widest run inside a polygon at half its height. A centroid can fall outside. */
export function findInteriorPoint(rings) {
  const { minY, maxY } = measureBox(rings[0]);
  const y = (minY + maxY) / 2;

  const crossings = [];
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const from = ring[index - 1];
      const to = ring[index];
      if (from[1] > y !== to[1] > y)
        crossings.push(
          from[0] + ((to[0] - from[0]) * (y - from[1])) / (to[1] - from[1]),
        );
    }
  }
  if (crossings.length === 0) return rings[0][0];
  crossings.sort((first, second) => first - second);

  const getRunWidth = (index) => crossings[index + 1] - crossings[index];
  let widestIndex = 0;
  for (let index = 2; index < crossings.length; index += 2) {
    if (getRunWidth(index) > getRunWidth(widestIndex)) widestIndex = index;
  }
  return [crossings[widestIndex] + getRunWidth(widestIndex) / 2, y];
}

/** Returns the `{ lat, lon }` that stands for an item: halfway along a line, or inside an area. */
export function getItemCentre(item) {
  const { type, coordinates } = item.geometry;
  if (type === "Point") return { lat: coordinates[1], lon: coordinates[0] };

  const paths = getEntryPaths(indexItem(item)).map(({ points }) => points);
  const [lon, lat] = unprojectFromMercator(
    type === "Polygon" ? findInteriorPoint(paths) : findPathMidpoint(paths[0]),
  );
  return { lat, lon: wrapLongitude(lon) };
}

/** Returns the bounds of an item, with a circle's radius. */
export function getItemBounds({ type, geometry, radiusM }) {
  const { coordinates } = geometry;
  if (type === "circle")
    return getCoordinateBounds(
      buildCirclePolygon(coordinates, radiusM).coordinates[0],
    );
  if (geometry.type === "Point") return getCoordinateBounds([coordinates]);
  return getCoordinateBounds(
    geometry.type === "LineString" ? coordinates : coordinates.flat(),
  );
}

/** Returns the bounds of one or more items. */
export function getCombinedBounds(items) {
  const corners = items
    .map(getItemBounds)
    .flatMap(([west, south, east, north]) => [
      [west, south],
      [east, north],
    ]);
  return getCoordinateBounds(corners);
}

/** Tests whether an item's outline crosses itself. Its area is then wrong, because its lobes cancel out. */
export function isItemSelfCrossing({ type, geometry }) {
  return (
    type === "polygon" && findSelfCrossing(geometry.coordinates[0]) !== null
  );
}
