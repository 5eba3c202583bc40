// The sphere on which Turf measures.
const MEAN_EARTH_RADIUS_M = 6_371_008.8;
const DEGREES_PER_RADIAN = 180 / Math.PI;
const SEGMENT_COUNT = 64;

const VERTEX_DIRECTIONS = Array.from({ length: SEGMENT_COUNT }, (_, index) => {
  const bearingRad = (-2 * Math.PI * index) / SEGMENT_COUNT;
  return { east: Math.sin(bearingRad), north: Math.cos(bearingRad) };
});

/**
 * Returns the 64-segment GeoJSON Polygon of a circle around a `[lon, lat]` centre, anticlockwise from
 * north. Turf's `circle` gives the same vertices several times slower, with a feature built for each.
 */
export function buildCirclePolygon([lon, lat], radiusM) {
  const sinLat = Math.sin(lat / DEGREES_PER_RADIAN);
  const cosLat = Math.cos(lat / DEGREES_PER_RADIAN);
  const sinRadius = Math.sin(radiusM / MEAN_EARTH_RADIUS_M);
  const cosRadius = Math.cos(radiusM / MEAN_EARTH_RADIUS_M);

  const ring = VERTEX_DIRECTIONS.map(({ east, north }) => {
    const latRad = Math.asin(sinLat * cosRadius + cosLat * sinRadius * north);
    const lonOffsetRad = Math.atan2(
      sinRadius * east,
      cosLat * cosRadius - sinLat * sinRadius * north,
    );
    return [
      lon + lonOffsetRad * DEGREES_PER_RADIAN,
      latRad * DEGREES_PER_RADIAN,
    ];
  });
  ring.push(ring[0]);
  return { type: "Polygon", coordinates: [ring] };
}
