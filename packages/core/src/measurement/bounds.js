/** @typedef {[number, number, number, number]} Bounds West, south, east, north. West exceeds east across the antimeridian. */

/** Returns the equivalent longitude from -180 to 180. */
export function wrapLongitude(lon) {
  return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

/** Returns the degrees from `west` eastwards to `east`. */
export function getLongitudeSpan(west, east) {
  return east >= west ? east - west : east - west + 360;
}

/** Returns the `{ lat, lon }` midway between the edges of `bounds`. */
export function getBoundsCentre([west, south, east, north]) {
  return {
    lat: (south + north) / 2,
    lon: wrapLongitude(west + getLongitudeSpan(west, east) / 2),
  };
}

function containsLongitude([west, , east], lon) {
  return getLongitudeSpan(west, lon) <= getLongitudeSpan(west, east);
}

/** Tests whether a `{ lat, lon }` lies within `bounds`. */
export function containsPosition(bounds, { lat, lon }) {
  return lat >= bounds[1] && lat <= bounds[3] && containsLongitude(bounds, lon);
}

/** Tests whether `inner` lies wholly within `outer`. */
export function containsBounds(outer, inner) {
  const outerSpan = getLongitudeSpan(outer[0], outer[2]);
  const requiredSpan =
    getLongitudeSpan(outer[0], inner[0]) + getLongitudeSpan(inner[0], inner[2]);
  return (
    inner[1] >= outer[1] &&
    inner[3] <= outer[3] &&
    outerSpan >= Math.min(360, requiredSpan)
  );
}

/** Tests whether two bounds overlap. */
export function intersectsBounds(first, second) {
  if (first[1] > second[3] || second[1] > first[3]) return false;
  return (
    containsLongitude(first, second[0]) || containsLongitude(second, first[0])
  );
}

/**
 * Returns the bounds of `[lon, lat]` coordinates that lie within 180° of the first one.
 *
 * @returns {Bounds}
 */
export function getCoordinateBounds(coordinates) {
  const originLon = coordinates[0][0];
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];

  for (const [lon, lat] of coordinates) {
    const continuousLon = lon - 360 * Math.round((lon - originLon) / 360);
    west = Math.min(west, continuousLon);
    east = Math.max(east, continuousLon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  return [wrapLongitude(west), south, wrapLongitude(east), north];
}
