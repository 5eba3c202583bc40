const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns a ring's vertices with every point at which it crosses a hatch line, in ring order. */
function insertCrossings(ring, { angleDeg, spacingPt, offsetPt = 0 }) {
  const cos = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sin = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const getRow = (point) =>
    (point[1] * cos - point[0] * sin - offsetPt) / spacingPt;
  const stops = [{ point: ring[0] }];

  for (let index = 1; index < ring.length; index++) {
    const from = ring[index - 1];
    const to = ring[index];
    const fromRow = getRow(from);
    const toRow = getRow(to);
    const crossingCount = Math.abs(Math.floor(toRow) - Math.floor(fromRow));

    for (let step = 0; step < crossingCount; step++) {
      const row = Math.floor(fromRow) + (toRow > fromRow ? step + 1 : -step);
      const fraction = (row - fromRow) / (toRow - fromRow);
      const x = from[0] + (to[0] - from[0]) * fraction;
      const y = from[1] + (to[1] - from[1]) * fraction;
      stops.push({ point: [x, y], row, distance: x * cos + y * sin });
    }
    stops.push({ point: to });
  }
  return stops;
}

/**
 * Returns one path per ring that draws a polygon's hatching. The map SDK has no pattern fill, so
 * the path follows the ring and runs out and back along each hatch line that starts on it.
 *
 * @param {number[][][]} rings Closed rings of `[x, y]` in points. Holes are left clear.
 */
export function traceHatching(rings, hatch) {
  const stopsByRing = rings.map((ring) => insertCrossings(ring, hatch));
  const crossings = stopsByRing
    .flat()
    .filter((stop) => stop.row !== undefined)
    .sort(
      (first, second) =>
        first.row - second.row || first.distance - second.distance,
    );

  // Along a row, crossings alternately enter and leave the polygon.
  for (let index = 0; index + 1 < crossings.length; index += 2) {
    crossings[index].exitPoint = crossings[index + 1].point;
  }

  return stopsByRing.map((stops) => {
    const trace = [];
    for (const { point, exitPoint } of stops) {
      trace.push(point);
      if (exitPoint) trace.push(exitPoint, point);
    }
    return trace;
  });
}
