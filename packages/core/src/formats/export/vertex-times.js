const METRES_PER_DEGREE = 111_195;
const MATCH_DISTANCE_M = 25;
// Each miss scans the rest of the track, so a line that was redrawn is given up early.
const MAX_MISS_COUNT = 20;

function isVertexOf(point, vertex) {
  return point.lon === vertex[0] && point.lat === vertex[1];
}

/** Returns the index of the track's first closest approach to `vertex` from `startIndex`, or -1. */
function findClosestApproach(points, startIndex, [lon, lat]) {
  const lonScale = Math.cos((lat * Math.PI) / 180);
  const measureM = (index) =>
    Math.hypot((points[index].lon - lon) * lonScale, points[index].lat - lat) *
    METRES_PER_DEGREE;

  let index = startIndex;
  while (index < points.length && measureM(index) > MATCH_DISTANCE_M) index++;
  while (index + 1 < points.length && measureM(index + 1) < measureM(index))
    index++;
  return index < points.length ? index : -1;
}

/**
 * Gives each vertex of a line the time and altitude at which its track passed it. It is the line that
 * is exported: a recorded one is smoothed, and any may have been edited, so a vertex may have no time.
 *
 * @param {{ geometry: object, trackSegments?: { lat: number, lon: number, alt?: number, t: number }[][] }} item
 * @returns {({ lat: number, lon: number, alt?: number, t: number } | null)[] | null} Null without a track.
 */
export function matchTrackPoints({ geometry, trackSegments }) {
  if (!trackSegments || geometry.type !== "LineString") return null;

  const { coordinates } = geometry;
  const points = trackSegments.flat();
  const isUnchanged =
    points.length === coordinates.length &&
    points.every((point, index) => isVertexOf(point, coordinates[index]));
  if (isUnchanged) return points;

  let startIndex = 0;
  let missCount = 0;
  return coordinates.map((vertex) => {
    const index =
      missCount < MAX_MISS_COUNT
        ? findClosestApproach(points, startIndex, vertex)
        : -1;
    if (index === -1) {
      missCount++;
      return null;
    }
    startIndex = index;
    return { ...points[index], lon: vertex[0], lat: vertex[1] };
  });
}

/** Formats a track point's time as ISO 8601 in UTC. */
export function formatPointTime(point) {
  return new Date(point.t).toISOString();
}
