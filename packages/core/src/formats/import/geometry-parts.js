import { wrapLongitude } from "../../measurement/index.js";
import { isValidPosition, listGeometryPaths } from "../../sync/index.js";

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

/** Tests for a path of plain `[lon, lat]` numbers in range, which nearly every file has. */
function isNormalizedPath(path) {
  if (!Array.isArray(path)) return false;

  for (let index = 0; index < path.length; index++) {
    const position = path[index];
    if (!Array.isArray(position) || position.length !== 2) return false;
    if (!isValidPosition(position[0], position[1])) return false;
  }
  return true;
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
  return [wrapLongitude(readOrdinate(position[0])), readOrdinate(position[1])];
}

const hasArea = (ring) => ring.length >= 4;

function closeRing(ring) {
  const first = ring[0];
  const last = ring.at(-1);
  const isClosed = first?.[0] === last?.[0] && first?.[1] === last?.[1];
  return isClosed ? ring : [...ring, first];
}

function buildGeometry(type, paths) {
  if (type === "Point") return { type, coordinates: paths[0][0] };
  if (type === "LineString")
    return paths[0].length >= 2 ? { type, coordinates: paths[0] } : null;

  const rings = paths.map(closeRing);
  return hasArea(rings[0])
    ? { type, coordinates: rings.filter(hasArea) }
    : null;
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

  let paths = listGeometryPaths(part);
  if (!paths.every(isNormalizedPath)) {
    const skipReason = paths.map(findPathProblem).find(Boolean);
    if (skipReason) return { skipReason };
    paths = paths.map((path) => path.map(normalizePosition));
  }

  const geometry = buildGeometry(part.type, paths);
  return geometry ? { geometry } : { skipReason: "too_few_points" };
}
