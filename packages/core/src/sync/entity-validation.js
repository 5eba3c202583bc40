export const MAX_MAP_NAME_LENGTH = 120;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_VERTEX_COUNT = 50_000;
export const MAX_CHUNK_POINT_COUNT = 1_000;

const GEOMETRY_TYPES_BY_ITEM_TYPE = {
  point: ["Point"],
  label: ["Point"],
  circle: ["Point"],
  line: ["LineString", "MultiLineString"],
  polygon: ["Polygon"],
};
const MIN_PATH_LENGTHS = {
  Point: 1,
  LineString: 2,
  MultiLineString: 2,
  Polygon: 4,
};

/** Tests whether `lon` and `lat` are numbers within the range of degrees. */
export function isValidPosition(lon, lat) {
  return (
    Number.isFinite(lon) &&
    Number.isFinite(lat) &&
    Math.abs(lon) <= 180 &&
    Math.abs(lat) <= 90
  );
}

/** Returns the lines or rings of a GeoJSON geometry; a point is one path of one position. */
export function listGeometryPaths({ type, coordinates }) {
  if (type === "Point") return [[coordinates]];
  return type === "LineString" ? [coordinates] : coordinates;
}

function findItemViolation({ type, geometry, radiusM, name, notes }) {
  if (name?.length > MAX_NAME_LENGTH) return "name_too_long";
  if (notes?.length > MAX_NOTES_LENGTH) return "notes_too_long";
  if (!GEOMETRY_TYPES_BY_ITEM_TYPE[type]?.includes(geometry?.type))
    return "invalid_geometry";
  if (type === "circle" && !(radiusM > 0)) return "invalid_geometry";

  let vertexCount = 0;
  for (const path of listGeometryPaths(geometry)) {
    if (path.length < MIN_PATH_LENGTHS[geometry.type])
      return "invalid_geometry";
    if (!path.every((position) => isValidPosition(position[0], position[1])))
      return "invalid_position";
    vertexCount += path.length;
  }
  return vertexCount > MAX_VERTEX_COUNT ? "too_many_vertices" : null;
}

function findPhotoViolation({ lat, lon, note }) {
  if (note?.length > MAX_NOTES_LENGTH) return "notes_too_long";
  return isValidPosition(lon, lat) ? null : "invalid_position";
}

function findTrackChunkViolation({ points }) {
  const isValid = points.every(({ lat, lon }) => isValidPosition(lon, lat));
  return isValid ? null : "invalid_position";
}

/**
 * Checks an entity against the server's limits, so that it is refused while its form is still open.
 *
 * @param {import("./entity-fields.js").EntityType} entityType
 * @returns {"name_too_long" | "notes_too_long" | "invalid_geometry" | "invalid_position" | "too_many_vertices" | null}
 */
export function findEntityViolation(entityType, fields) {
  if (entityType === "item") return findItemViolation(fields);
  if (entityType === "photo") return findPhotoViolation(fields);
  return findTrackChunkViolation(fields);
}
