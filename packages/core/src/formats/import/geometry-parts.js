import { wrapLongitude } from "../../measurement/index.js";

const MAX_COLLECTION_DEPTH = 20;
// Pacific data sets often count longitude from 0 to 360.
const MAX_LONGITUDE = 360;

const SINGLE_PART_TYPES = new Map([
  ["MultiPoint", "Point"],
  ["MultiLineString", "LineString"],
  ["MultiPolygon", "Polygon"],
]);
const PART_TYPES = new Set(SINGLE_PART_TYPES.values());

/** Splits multi-part geometry and collections into single parts, without validating them. */
export function splitGeometry(geometry, depth = 0) {
  if (!geometry) return [];

  const { type, coordinates, geometries } = geometry;
  if (Array.isArray(geometries) && depth < MAX_COLLECTION_DEPTH) {
    return geometries.flatMap((member) => splitGeometry(member, depth + 1));
  }
  if (SINGLE_PART_TYPES.has(type) && Array.isArray(coordinates)) {
    return coordinates.map((part) => ({
      type: SINGLE_PART_TYPES.get(type),
      coordinates: part,
    }));
  }
  return [geometry];
}

/** Returns a coordinate value as a number, or NaN. Converters from spreadsheets write numbers as text. */
export function readOrdinate(value) {
  if (typeof value === "number") return value;
  return typeof value === "string" && value.trim() !== "" ? Number(value) : NaN;
}

function findPathProblem(path) {
  if (!Array.isArray(path)) return "invalid_coordinates";

  for (let index = 0; index < path.length; index++) {
    if (!Array.isArray(path[index])) return "invalid_coordinates";

    const lon = readOrdinate(path[index][0]);
    const lat = readOrdinate(path[index][1]);
    if (!Number.isFinite(lon) || !Number.isFinite(lat))
      return "invalid_coordinates";
    if (lat > 90 || lat < -90 || lon > MAX_LONGITUDE || lon < -MAX_LONGITUDE)
      return "out_of_range";
  }
  return null;
}

function normalizePosition(position) {
  const lon = wrapLongitude(readOrdinate(position[0]));
  const lat = readOrdinate(position[1]);
  const isNormalized =
    position.length === 2 && lon === position[0] && lat === position[1];
  return isNormalized ? position : [lon, lat];
}

function closeRing(ring) {
  const first = ring[0];
  const last = ring.at(-1);
  const isClosed = first?.[0] === last?.[0] && first?.[1] === last?.[1];
  return isClosed ? ring : [...ring, first];
}

function listPaths({ type, coordinates }) {
  if (type === "Point") return [[coordinates]];
  return type === "LineString" ? [coordinates] : coordinates;
}

/**
 * Validates one untrusted geometry part, drops its altitudes and closes its rings.
 *
 * @returns {{ geometry: object } | { skipReason: string }}
 */
export function normalizeGeometryPart(part) {
  if (!PART_TYPES.has(part.type)) return { skipReason: "unsupported_geometry" };
  if (!Array.isArray(part.coordinates))
    return { skipReason: "invalid_coordinates" };
  if (part.coordinates.length === 0) return { skipReason: "no_geometry" };

  const paths = listPaths(part);
  const skipReason = paths.map(findPathProblem).find(Boolean);
  if (skipReason) return { skipReason };

  const { type } = part;
  const normalizedPaths = paths.map((path) => path.map(normalizePosition));
  const [firstPath] = normalizedPaths;
  if (type === "Polygon") {
    const rings = normalizedPaths.map(closeRing);
    if (rings[0].length < 4) return { skipReason: "too_few_points" };
    return {
      geometry: { type, coordinates: rings.filter((ring) => ring.length >= 4) },
    };
  }
  if (type === "Point")
    return { geometry: { type, coordinates: firstPath[0] } };
  if (firstPath.length < 2) return { skipReason: "too_few_points" };
  return { geometry: { type, coordinates: firstPath } };
}
