import { joinTrackChunks } from "../../sync/index.js";

/** Gives each item that has chunks among `trackChunks` its `trackSegments`. */
export function attachTracks(items, trackChunks) {
  if (trackChunks.length === 0) return items;

  const chunksByItemId = new Map();
  for (const chunk of trackChunks) {
    chunksByItemId.set(chunk.itemId, [
      ...(chunksByItemId.get(chunk.itemId) ?? []),
      chunk,
    ]);
  }

  return items.map((item) => {
    const chunks = chunksByItemId.get(item.id);
    return chunks ? { ...item, trackSegments: joinTrackChunks(chunks) } : item;
  });
}
