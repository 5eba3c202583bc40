// A native map view is costly per child, so a continuous pattern is traced as one polyline that
// doubles back on itself. All paths here are `[x, y]` in points, with y increasing downwards.

const DEGREES_PER_RADIAN = 180 / Math.PI;
const END_DIRECTION_SPAN_PT = 8;

/** Returns a cursor that finds positions by their distance along `path`. */
function createPathCursor(path) {
  const distances = [0];
  for (let index = 1; index < path.length; index++) {
    const from = path[index - 1];
    const to = path[index];
    distances.push(
      distances[index - 1] + Math.hypot(to[0] - from[0], to[1] - from[1]),
    );
  }
  let segmentIndex = 0;

  function moveTo(distance) {
    while (
      segmentIndex < path.length - 2 &&
      distances[segmentIndex + 1] < distance
    )
      segmentIndex++;
    while (segmentIndex > 0 && distances[segmentIndex] > distance)
      segmentIndex--;

    const from = path[segmentIndex];
    const to = path[segmentIndex + 1];
    const segmentLength = distances[segmentIndex + 1] - distances[segmentIndex];
    const fraction =
      segmentLength && (distance - distances[segmentIndex]) / segmentLength;
    return [
      from[0] + (to[0] - from[0]) * fraction,
      from[1] + (to[1] - from[1]) * fraction,
    ];
  }

  /** The chord's direction is steadier than any one segment's on a line recorded by GPS. */
  function measureAngleRad(startDistance, endDistance) {
    const start = moveTo(startDistance);
    const end = moveTo(endDistance);
    return Math.atan2(end[1] - start[1], end[0] - start[0]);
  }

  return {
    length: distances.at(-1),
    moveTo,
    measureAngleRad,
    getSegmentIndex: () => segmentIndex,
  };
}

/** Stretches a period slightly, so that a pattern starts and ends exactly where its line does. */
function fitPeriods(length, periodPt) {
  const count = Math.max(1, Math.round(length / periodPt));
  return { count, period: length / count };
}

/** Returns the path that repeats a Stroke's motif along `path`. */
export function traceMotif(path, { motif, periodPt }) {
  const cursor = createPathCursor(path);
  const { count, period } = fitPeriods(cursor.length, periodPt);
  const trace = [];

  for (let periodIndex = 0; periodIndex < count; periodIndex++) {
    const start = periodIndex * period;
    const angleRad = cursor.measureAngleRad(start, start + period);
    const rightX = -Math.sin(angleRad);
    const rightY = Math.cos(angleRad);

    motif.forEach((step, stepIndex) => {
      const offset = step[1];
      const previousSegmentIndex = cursor.getSegmentIndex();
      const point = cursor.moveTo(start + step[0] * period);

      const followsLine = offset === 0 && motif[stepIndex - 1]?.[1] === 0;
      if (followsLine) {
        for (
          let index = previousSegmentIndex + 1;
          index <= cursor.getSegmentIndex();
          index++
        )
          trace.push(path[index]);
      }
      trace.push([point[0] + rightX * offset, point[1] + rightY * offset]);
    });
  }
  return trace;
}

/** Returns the `{ point, angleDeg }` of each of a Stamp's marks along `path`. */
export function placeStamps(path, { periodPt, placement }) {
  const cursor = createPathCursor(path);
  const { length } = cursor;
  const { count, period } = fitPeriods(length, periodPt ?? Infinity);
  const halfSpan = periodPt ? period / 2 : END_DIRECTION_SPAN_PT;

  function placeStamp(distance) {
    const angleRad = cursor.measureAngleRad(
      Math.max(0, distance - halfSpan),
      Math.min(length, distance + halfSpan),
    );
    return {
      point: cursor.moveTo(distance),
      angleDeg: angleRad * DEGREES_PER_RADIAN,
    };
  }

  if (placement === "last") return [placeStamp(length)];
  if (placement === "ends")
    return Array.from({ length: count + 1 }, (_, index) =>
      placeStamp(index * period),
    );
  return Array.from({ length: count }, (_, index) =>
    placeStamp((index + 0.5) * period),
  );
}

/** Returns the point halfway along `path`. */
export function findPathMidpoint(path) {
  const cursor = createPathCursor(path);
  return cursor.moveTo(cursor.length / 2);
}
