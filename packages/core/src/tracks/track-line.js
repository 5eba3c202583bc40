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

/**
 * Returns the `[lon, lat]` coordinates of a track's line item: the path whose length the summary
 * measures, with segments joined. A segment with no movement is left out, so the result can be empty.
 *
 * @param {import("./track-summary.js").RecordedPoint[]} points
 * @param {number} maxVertexCount
 */
export function buildLineCoordinates(points, maxVertexCount) {
  const vertices = groupSegments(points).flatMap((segment) => {
    const segmentVertices = segment.filter((point) => point.isVertex);
    if (segmentVertices.length < 2) return [];
    return segment.at(-1).isVertex
      ? segmentVertices
      : [...segmentVertices, segment.at(-1)];
  });
  return sampleEvenly(vertices, maxVertexCount).map((point) => [
    point.smoothedLon,
    point.smoothedLat,
  ]);
}
