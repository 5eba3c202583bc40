/** A polyline is sent to the native map whole on each change, so a long line is drawn in parts. */
const MAX_PART_VERTEX_COUNT = 250;

/**
 * @typedef {object} LinePart
 * @property {number} segmentIndex
 * @property {import("./track-summary.js").RecordedPoint[]} points Vertices, then the segment's
 *   latest point if that is not a vertex. A segment's consecutive parts share one vertex.
 */

/**
 * Extends the drawn line of a track. Parts that did not change keep their identity.
 *
 * @param {LinePart[]} parts
 * @param {import("./track-summary.js").RecordedPoint[]} points
 * @returns {LinePart[]}
 */
export function extendTrackLine(parts, points) {
  const nextParts = parts.slice(0, -1);
  let part = parts.at(-1) && {
    ...parts.at(-1),
    points: [...parts.at(-1).points],
  };
  if (part) nextParts.push(part);

  for (const point of points) {
    const { segmentIndex } = point;
    if (part?.segmentIndex !== segmentIndex) {
      part = { segmentIndex, points: [] };
      nextParts.push(part);
    } else if (!part.points.at(-1).isVertex) {
      part.points.pop();
    } else if (part.points.length >= MAX_PART_VERTEX_COUNT) {
      part = { segmentIndex, points: [part.points.at(-1)] };
      nextParts.push(part);
    }
    part.points.push(point);
  }
  return nextParts;
}

/** Groups recorded points into one array per segment. */
export function groupSegments(points) {
  const segments = [];
  for (const point of points) {
    if (segments.at(-1)?.[0].segmentIndex !== point.segmentIndex)
      segments.push([]);
    segments.at(-1).push(point);
  }
  return segments;
}

/** Returns at most `maxCount` evenly spaced values, including the first and the last. */
export function sampleEvenly(values, maxCount) {
  if (values.length <= maxCount) return values;

  const step = (values.length - 1) / (maxCount - 1);
  return Array.from(
    { length: maxCount },
    (_, index) => values[Math.round(index * step)],
  );
}

/** Returns the points that a segment's line goes through, or none if it has no movement. */
function listLinePoints(segment) {
  const vertices = segment.filter((point) => point.isVertex);
  if (vertices.length < 2) return [];
  return segment.at(-1).isVertex ? vertices : [...vertices, segment.at(-1)];
}

/**
 * Returns a path of `[lon, lat]` coordinates for each segment that has movement. Together they
 * have the length that the summary measures.
 *
 * @param {import("./track-summary.js").RecordedPoint[]} points
 * @param {number} maxVertexCount For all paths together. Each path keeps its two ends.
 */
export function buildLinePaths(points, maxVertexCount) {
  const paths = groupSegments(points)
    .map(listLinePoints)
    .filter((path) => path.length > 0);
  const endCount = 2 * paths.length;
  const innerCount = paths.flat().length - endCount;
  const keptFraction =
    Math.max(0, maxVertexCount - endCount) / Math.max(1, innerCount);

  return paths.map((path) =>
    sampleEvenly(path, 2 + Math.floor((path.length - 2) * keptFraction)).map(
      (point) => [point.smoothedLon, point.smoothedLat],
    ),
  );
}
