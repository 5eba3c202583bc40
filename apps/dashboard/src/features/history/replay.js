import { splitHistoryAtGaps } from "@flankline/core/sync";

/** Each has 3:1 contrast on both themes' surfaces, and none is red, which means fire. */
const TRACK_COLOURS = [
  "#2470DE",
  "#8E5BD0",
  "#12858C",
  "#B26A00",
  "#C2479A",
  "#4C8A1E",
  "#6B74C9",
  "#8A7350",
];
const HALO_COLOUR = "#FFFFFF";

// Shared between the crews, so that painting a frame takes the same time however many there are.
const MAX_TRAIL_POINT_COUNT = 24_000;

/** Prepares a `getHistory` response: each track gains a `colour`, and `segments` between its gaps. */
export function indexHistory({ tracks, intervalMs }) {
  return tracks.map(({ points, ...person }, trackIndex) => ({
    person,
    colour: TRACK_COLOURS[trackIndex % TRACK_COLOURS.length],
    segments: splitHistoryAtGaps(points, intervalMs).map((segmentPoints) => ({
      points: segmentPoints,
      coordinates: segmentPoints.map(({ lat, lon }) => [lon, lat]),
      startTime: segmentPoints[0].t,
      endTime: segmentPoints.at(-1).t,
    })),
  }));
}

function countPointsUntil(points, time) {
  let [low, high] = [0, points.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (points[middle].t <= time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The paths of a track up to `time`, newest first, with at most `maxPointCount` points in all. */
function listTrailPaths(segments, time, maxPointCount) {
  const paths = [];
  let remainingCount = maxPointCount;

  for (const { points, coordinates } of segments.toReversed()) {
    const endIndex = countPointsUntil(points, time);
    const path = coordinates.slice(
      Math.max(0, endIndex - remainingCount),
      endIndex,
    );
    remainingCount -= path.length;
    if (path.length > 1) paths.push(path);
  }
  return paths;
}

/** Each crew at its last fix at or before `time`. Positions between fixes are never invented. */
export function listCrewsAt(tracks, time) {
  return tracks.flatMap(({ person, segments }) => {
    const segment = segments.findLast(({ startTime }) => startTime <= time);
    if (!segment) return [];

    const { lat, lon, t } =
      segment.points[countPointsUntil(segment.points, time) - 1];
    return { ...person, lat, lon, at: t, isSharing: true };
  });
}

/** The scene of the tracks' trails up to `time`. */
export function buildTrailScene(tracks, time) {
  const maxPointCount = Math.floor(MAX_TRAIL_POINT_COUNT / tracks.length);
  const trails = tracks.flatMap(({ segments, colour }) =>
    listTrailPaths(segments, time, maxPointCount).map((coordinates) => ({
      coordinates,
      colour,
      widthPt: 3.5,
    })),
  );
  const halos = trails.map(({ coordinates }) => ({
    coordinates,
    colour: HALO_COLOUR,
    widthPt: 6,
    opacity: 0.85,
  }));
  return { polylines: [...halos, ...trails] };
}
