import { readPointPosition, readPosition } from "../upstream/position.js";

function flattenGeometry(geometry) {
  if (geometry.type === "GeometryCollection") {
    return geometry.geometries.flatMap(flattenGeometry);
  }
  if (geometry.type === "MultiPolygon") {
    return geometry.coordinates.map((coordinates) => ({
      type: "Polygon",
      coordinates,
    }));
  }
  return [geometry];
}

/** Returns the `[west, south, east, north]` of `[lon, lat]` coordinates. */
export function getCoordinateBounds(coordinates) {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of coordinates) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

/** Returns the polygons of any GeoJSON geometry, as MultiPolygon coordinates. */
export function readPolygons(geometry) {
  if (!geometry) return [];
  return flattenGeometry(geometry)
    .filter((part) => part.type === "Polygon" && part.coordinates.length > 0)
    .map((part) => part.coordinates);
}

/** Returns `{ lat, lon, polygons }`. Without a Point, the position is the polygons' centre. */
export function readIncidentGeometry(geometry) {
  if (!geometry) throw new TypeError("geometry is missing");

  const polygons = readPolygons(geometry);
  const point = flattenGeometry(geometry).find((part) => part.type === "Point");
  if (point) return { ...readPointPosition(point), polygons };

  const [west, south, east, north] = getCoordinateBounds(polygons.flat(2));
  return { ...readPosition((south + north) / 2, (west + east) / 2), polygons };
}
