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
      stops.push({ point: [x, y], row, distance: x * cos + y * sin, stops });
    }
    stops.push({ point: to });
  }
  return stops;
}

/**
 * Returns the paths that draw a polygon's hatching: one, unless its rings overlap. The map SDK has
 * no pattern fill, so the path follows the outer ring and runs out and back along each hatch line.
 * Where a line first meets a hole, the path goes around that hole in the same way.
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
    crossings[index].exit = crossings[index + 1];
  }

  const tracedRings = new Set();
  function traceRing(stops, startIndex, trace) {
    tracedRings.add(stops);
    for (let offset = 0; offset < stops.length; offset++) {
      const { point, exit } = stops[(startIndex + offset) % stops.length];
      trace.push(point);
      if (!exit) continue;

      if (!tracedRings.has(exit.stops))
        traceRing(exit.stops, exit.stops.indexOf(exit), trace);
      trace.push(exit.point, point);
    }
    return trace;
  }

  const traces = [];
  for (const stops of stopsByRing) {
    if (!tracedRings.has(stops) && stops.some(({ exit }) => exit))
      traces.push(traceRing(stops, 0, []));
  }
  return traces;
}
