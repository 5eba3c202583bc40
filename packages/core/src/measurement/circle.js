// The sphere on which Turf measures.
const MEAN_EARTH_RADIUS_M = 6_371_008.8;
const DEGREES_PER_RADIAN = 180 / Math.PI;
const SEGMENT_COUNT = 64;
// Eight decimal places resolve about 1 mm, and keep exported text short.
const VERTEX_SCALE = 1e8;

// From north to south. The eastern half of a circle mirrors the western.
const WESTERN_DIRECTIONS = Array.from(
  { length: SEGMENT_COUNT / 2 + 1 },
  (_, index) => {
    const angleRad = (2 * Math.PI * index) / SEGMENT_COUNT;
    return { west: Math.sin(angleRad), north: Math.cos(angleRad) };
  },
);

const roundDegrees = (value) => Math.round(value * VERTEX_SCALE) / VERTEX_SCALE;

/**
 * Returns the 64-segment GeoJSON Polygon of a circle around a `[lon, lat]` centre, anticlockwise from
 * north. Turf's `circle` gives the same vertices several times slower, with a feature built for each.
 */
export function buildCirclePolygon([lon, lat], radiusM) {
  const sinLat = Math.sin(lat / DEGREES_PER_RADIAN);
  const cosLat = Math.cos(lat / DEGREES_PER_RADIAN);
  const sinRadius = Math.sin(radiusM / MEAN_EARTH_RADIUS_M);
  const cosRadius = Math.cos(radiusM / MEAN_EARTH_RADIUS_M);

  const ring = new Array(SEGMENT_COUNT + 1);
  for (let index = 0; index < WESTERN_DIRECTIONS.length; index++) {
    const { west, north } = WESTERN_DIRECTIONS[index];
    const latRad = Math.asin(sinLat * cosRadius + cosLat * sinRadius * north);
    const offsetRad = Math.atan2(
      sinRadius * west,
      cosLat * cosRadius - sinLat * sinRadius * north,
    );
    const vertexLat = roundDegrees(latRad * DEGREES_PER_RADIAN);
    const offsetDeg = offsetRad * DEGREES_PER_RADIAN;

    ring[index] = [roundDegrees(lon - offsetDeg), vertexLat];
    ring[SEGMENT_COUNT - index] = [roundDegrees(lon + offsetDeg), vertexLat];
  }
  // Beyond a pole the two ends would differ by 360°.
  ring[SEGMENT_COUNT] = ring[0];
  return { type: "Polygon", coordinates: [ring] };
}

const computeHaversine = (angleRad) => Math.sin(angleRad / 2) ** 2;

/**
 * Tests whether every vertex of `ring` is within `toleranceM` of a circle. Comparing haversines is
 * several times faster than measuring each distance with Turf.
 */
export function isRingOnCircle(
  ring,
  { centre: [lon, lat], radiusM, toleranceM },
) {
  const minHaversine = computeHaversine(
    Math.max(0, radiusM - toleranceM) / MEAN_EARTH_RADIUS_M,
  );
  const maxHaversine = computeHaversine(
    (radiusM + toleranceM) / MEAN_EARTH_RADIUS_M,
  );
  const cosLat = Math.cos(lat / DEGREES_PER_RADIAN);

  return ring.every((vertex) => {
    const haversine =
      computeHaversine((vertex[1] - lat) / DEGREES_PER_RADIAN) +
      computeHaversine((vertex[0] - lon) / DEGREES_PER_RADIAN) *
        cosLat *
        Math.cos(vertex[1] / DEGREES_PER_RADIAN);
    return haversine >= minHaversine && haversine <= maxHaversine;
  });
}
