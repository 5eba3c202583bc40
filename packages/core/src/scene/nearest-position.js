import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { buildCirclePolygon, wrapLongitude } from "../measurement/index.js";
import { getItemCentre } from "./item-geometry.js";
import { findSegmentPoint } from "./segments.js";

/** Returns `paths` on a plane around `{ lat, lon }`. Unwrapping from one vertex keeps them whole across the antimeridian. */
function projectPaths(paths, { lat, lon }, lonScale) {
  const firstLon = paths[0][0][0];
  const firstOffsetDeg = wrapLongitude(firstLon - lon);
  return paths.map((path) =>
    path.map((vertex) => [
      (firstOffsetDeg + wrapLongitude(vertex[0] - firstLon)) * lonScale,
      vertex[1] - lat,
    ]),
  );
}

function findPointNearestToOrigin(paths) {
  let nearest = { point: paths[0][0], distance: Infinity };
  for (const path of paths) {
    for (let index = 1; index < path.length; index++) {
      const point = findSegmentPoint(0, 0, path[index - 1], path[index]);
      const distance = Math.hypot(point[0], point[1]);
      if (distance < nearest.distance) nearest = { point, distance };
    }
  }
  return nearest.point;
}

/**
 * Returns the `{ lat, lon }` of `item` that is nearest to `position`, which is `position` itself
 * inside an area. The distance to a fire's centre would overstate the distance to its edge.
 */
export function findNearestItemPosition(item, position) {
  const { type, coordinates } =
    item.type === "circle"
      ? buildCirclePolygon(item.geometry.coordinates, item.radiusM)
      : item.geometry;
  if (type === "Point") return getItemCentre(item);

  const lonScale = Math.cos((position.lat * Math.PI) / 180);
  const paths = projectPaths(
    type === "LineString" ? [coordinates] : coordinates,
    position,
    lonScale,
  );
  if (
    type === "Polygon" &&
    booleanPointInPolygon([0, 0], { type, coordinates: paths })
  )
    return position;

  const [x, y] = findPointNearestToOrigin(paths);
  return {
    lat: position.lat + y,
    lon: wrapLongitude(position.lon + x / lonScale),
  };
}
