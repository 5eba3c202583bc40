import { addDistinctNames } from "@flankline/core/people";
import { splitHistoryAtGaps } from "@flankline/core/sync";

/** Each has 3:1 contrast on both themes' surfaces, and none could be taken for a fire edge or a road. */
const TRACK_COLOURS = [
  "#4C8A1E",
  "#12858C",
  "#6B7A99",
  "#2470DE",
  "#8E5BD0",
  "#1F8FC4",
  "#A855B8",
  "#7D7F1F",
];
const HALO_COLOUR = "#FFFFFF";

// A trail is drawn in chunks that keep their identity between steps, so each is projected only once.
const CHUNK_POINT_COUNT = 64;
// Shared between the crews, so that painting a frame takes the same time however many there are.
const MAX_CHUNK_COUNT = 500;

/** Chunks overlap by two points, which joins their corners. */
function splitIntoChunks(points) {
  return Array.from(
    { length: Math.ceil((points.length - 1) / CHUNK_POINT_COUNT) },
    (_, index) => {
      const chunkPoints = points.slice(
        index * CHUNK_POINT_COUNT,
        (index + 1) * CHUNK_POINT_COUNT + 2,
      );
      return {
        points: chunkPoints,
        coordinates: chunkPoints.map(({ lat, lon }) => [lon, lat]),
      };
    },
  );
}

/** Prepares a `getHistory` response: each track gains a `colour`, and `segments` between its gaps. */
export function indexHistory({ tracks, intervalMs }) {
  return addDistinctNames(tracks).map(({ points, ...person }, trackIndex) => ({
    person,
    colour: TRACK_COLOURS[trackIndex % TRACK_COLOURS.length],
    segments: splitHistoryAtGaps(points, intervalMs).map((segmentPoints) => ({
      points: segmentPoints,
      chunks: splitIntoChunks(segmentPoints),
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

/** The last `maxChunkCount` chunks of a track up to `time`, as paths. */
function listTrailPaths(segments, time, maxChunkCount) {
  return segments
    .flatMap(({ chunks }) => chunks.filter(({ points }) => points[1].t <= time))
    .slice(-maxChunkCount)
    .map(({ points, coordinates }) =>
      points.at(-1).t <= time
        ? coordinates
        : coordinates.slice(0, countPointsUntil(points, time)),
    );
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
  const maxChunkCount = Math.ceil(MAX_CHUNK_COUNT / tracks.length);
  const trails = tracks.flatMap(({ segments, colour }) =>
    listTrailPaths(segments, time, maxChunkCount).map((coordinates) => ({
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
