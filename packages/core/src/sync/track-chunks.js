import { MAX_CHUNK_POINT_COUNT } from "./entity-validation.js";

/**
 * Splits a timed track into the fields of its `trackChunk` entities.
 *
 * @param {{ trackId: string, itemId: string, segments: { lat: number, lon: number, alt?: number, t: number, acc?: number }[][] }} track
 */
export function buildTrackChunks({ trackId, itemId, segments }) {
  const chunks = [];
  segments.forEach((segment, segmentIndex) => {
    for (
      let start = 0;
      start < segment.length;
      start += MAX_CHUNK_POINT_COUNT
    ) {
      const points = segment
        .slice(start, start + MAX_CHUNK_POINT_COUNT)
        // iOS reports fractional milliseconds, and the server takes integers.
        .map(({ lat, lon, alt = null, t, acc = null }) => ({
          lat,
          lon,
          alt,
          t: Math.round(t),
          acc,
        }));
      chunks.push({
        trackId,
        itemId,
        chunkIndex: chunks.length,
        segmentIndex,
        points,
      });
    }
  });
  return chunks;
}

/** Returns the segments of one track from its chunks, which may be in any order. */
export function joinTrackChunks(chunks) {
  const orderedChunks = [...chunks].sort(
    (first, second) => first.chunkIndex - second.chunkIndex,
  );
  const segments = new Map();
  for (const { segmentIndex, points } of orderedChunks) {
    segments.set(segmentIndex, [
      ...(segments.get(segmentIndex) ?? []),
      ...points,
    ]);
  }
  return [...segments.values()];
}
