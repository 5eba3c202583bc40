import { listGeometryPaths } from "../../sync/index.js";

const METRES_PER_DEGREE = 111_195;
const MATCH_DISTANCE_M = 25;
// Each miss scans the rest of the track, so a line that was redrawn is given up early.
const MAX_MISS_COUNT = 20;

function isVertexOf(point, vertex) {
  return point?.lon === vertex[0] && point.lat === vertex[1];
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

function matchPath(path, points) {
  const isUnchanged = path.every((vertex, index) =>
    isVertexOf(points[index], vertex),
  );
  if (isUnchanged) return points.slice(0, path.length);

  let startIndex = 0;
  let missCount = 0;
  return path.map((vertex) => {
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

/**
 * Gives each vertex of a line the time and altitude at which its track passed it. It is the line that
 * is exported: a recorded one is smoothed, and any may have been edited, so a vertex may have no time.
 *
 * @param {{ type: string, geometry: object, trackSegments?: { lat: number, lon: number, alt?: number, t: number }[][] }} item
 * @returns {({ lat: number, lon: number, alt?: number, t: number } | null)[][] | null} The points of
 *   each path, or null without a track.
 */
export function matchTrackPoints({ type, geometry, trackSegments }) {
  if (!trackSegments || type !== "line") return null;

  let remainingSegments = trackSegments;
  return listGeometryPaths(geometry).map((path) => {
    const points = matchPath(path, remainingSegments.flat());
    // A track resumes where it was paused, so position alone cannot tell the two segments apart.
    const endTimeMs = points.findLast(Boolean)?.t ?? -Infinity;
    remainingSegments = remainingSegments.filter(
      (segment) => segment[0].t > endTimeMs,
    );
    return points;
  });
}
