const MAX_GAP_MS = 5 * 60_000;

/**
 * Splits a member's past positions wherever fixes are missing, so that no line is drawn along a
 * route that nobody took.
 *
 * @param {{ t: number }[]} points Oldest first.
 * @param {number} intervalMs The interval to which the server thinned the points.
 */
export function splitHistoryAtGaps(points, intervalMs) {
  const maxGapMs = Math.max(MAX_GAP_MS, 2 * intervalMs);
  const segments = [];
  points.forEach((point, index) => {
    if (index === 0 || point.t - points[index - 1].t > maxGapMs)
      segments.push([]);
    segments.at(-1).push(point);
  });
  return segments;
}
