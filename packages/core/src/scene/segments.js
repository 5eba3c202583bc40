import { wrapLongitude } from "../measurement/index.js";

/** Returns the point of a planar segment that is nearest to `x`, `y`. */
export function findSegmentPoint(x, y, from, to) {
  const dx = to[0] - from[0];
  const dy = to[1] - from[1];
  const projection =
    ((x - from[0]) * dx + (y - from[1]) * dy) / (dx * dx + dy * dy || 1);
  const fraction = Math.max(0, Math.min(1, projection));
  return [from[0] + dx * fraction, from[1] + dy * fraction];
}

/** Returns the planar distance from `x`, `y` to the segment between two points. */
export function measureSegmentDistance(x, y, from, to) {
  const point = findSegmentPoint(x, y, from, to);
  return Math.hypot(point[0] - x, point[1] - y);
}

/**
 * Finds the segment of a `[lon, lat]` path that is nearest to a coordinate.
 *
 * @returns {{ index: number, distanceDeg: number }} `index` is that of the segment's first vertex.
 */
export function findNearestSegment(path, [lon, lat]) {
  const lonScale = Math.cos((lat * Math.PI) / 180);
  const points = path.map((vertex) => [
    wrapLongitude(vertex[0] - lon) * lonScale,
    vertex[1] - lat,
  ]);

  let nearest = { index: 0, distanceDeg: Infinity };
  for (let index = 0; index < points.length - 1; index++) {
    const distanceDeg = measureSegmentDistance(
      0,
      0,
      points[index],
      points[index + 1],
    );
    if (distanceDeg < nearest.distanceDeg) nearest = { index, distanceDeg };
  }
  return nearest;
}

/** Returns a value whose sign tells which side of a segment `point` is on. */
function measureSide({ from, to }, point) {
  return (
    (to[0] - from[0]) * (point[1] - from[1]) -
    (to[1] - from[1]) * (point[0] - from[0])
  );
}

/** Segments that only touch do not cross. */
function findCrossing(first, second) {
  const fromSide = measureSide(first, second.from);
  const toSide = measureSide(first, second.to);
  if (fromSide * toSide >= 0) return null;
  if (measureSide(second, first.from) * measureSide(second, first.to) >= 0)
    return null;

  const fraction = fromSide / (fromSide - toSide);
  return second.from.map(
    (value, axis) => value + (second.to[axis] - value) * fraction,
  );
}

/**
 * Returns a `[lon, lat]` at which a closed ring crosses itself, or null. It sweeps from west to
 * east, because Turf's `kinks` compares every pair of segments and stalls on an imported perimeter.
 */
export function findSelfCrossing(ring) {
  const originLon = ring[0][0];
  const points = ring.map((vertex) => [
    wrapLongitude(vertex[0] - originLon),
    vertex[1],
  ]);
  const segments = points
    .slice(1)
    .map((point, index) =>
      point[0] < points[index][0]
        ? { from: point, to: points[index] }
        : { from: points[index], to: point },
    )
    .sort((first, second) => first.from[0] - second.from[0]);

  for (let index = 0; index < segments.length; index++) {
    const segment = segments[index];
    for (
      let otherIndex = index + 1;
      segments[otherIndex]?.from[0] <= segment.to[0];
      otherIndex++
    ) {
      const crossing = findCrossing(segment, segments[otherIndex]);
      if (crossing)
        return [wrapLongitude(crossing[0] + originLon), crossing[1]];
    }
  }
  return null;
}
