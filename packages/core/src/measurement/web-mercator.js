/** The width of the world, in points, at zoom 0. */
export const TILE_SIZE_PT = 256;

const EQUATOR_LENGTH_M = 40_075_016.686;
const MAX_LATITUDE = 85.0511287798;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Projects `[lon, lat]` to Web Mercator `[x, y]`, each from 0 to 1, with y increasing southwards. */
export function projectToMercator([lon, lat]) {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  const northing = Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE));
  return [lon / 360 + 0.5, 0.5 - northing / (2 * Math.PI)];
}

/** Inverts `projectToMercator`. */
export function unprojectFromMercator([x, y]) {
  const lat =
    Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return [(x - 0.5) * 360, lat];
}

/** Returns the ground distance covered by one screen point. */
export function getMetresPerPoint(lat, zoom) {
  return (
    (EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE)) /
    (TILE_SIZE_PT * 2 ** zoom)
  );
}
