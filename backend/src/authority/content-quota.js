const ITEMS_KEY = "items";
const TRACK_CHUNKS_KEY = "trackChunks";
// On average: a map's tracks share one allowance. Five full chunks are about 7 hours of recording.
const TRACK_CHUNKS_PER_ITEM = 5;

/**
 * Counts a map's items, photos and track chunks through a batch of edits.
 *
 * @param {object} options
 * @param {{ itemsPerMap: number, photosPerItem: number }} options.limits
 * @param {number} options.itemCount
 * @param {Map<string | null, number>} options.photoCounts By item id; null for unattached photos.
 * @param {number} options.trackChunkCount
 */
export function createContentQuota({
  limits,
  itemCount,
  photoCounts,
  trackChunkCount,
}) {
  const counts = new Map([
    ...photoCounts,
    [ITEMS_KEY, itemCount],
    [TRACK_CHUNKS_KEY, trackChunkCount],
  ]);
  const getCount = (key) => counts.get(key) ?? 0;

  function findCounter(entity) {
    if (!entity || entity.deleted) return undefined;
    if (entity.entity === "item")
      return { key: ITEMS_KEY, limit: limits.itemsPerMap, code: "item_limit" };
    if (entity.entity === "trackChunk") {
      const limit = limits.itemsPerMap * TRACK_CHUNKS_PER_ITEM;
      return { key: TRACK_CHUNKS_KEY, limit, code: "track_limit" };
    }

    // Unattached photos share an allowance as large as that of all the map's items together.
    const { itemId } = entity;
    const limit = itemId
      ? limits.photosPerItem
      : limits.photosPerItem * limits.itemsPerMap;
    return { key: itemId, limit, code: "photo_limit" };
  }

  return {
    /**
     * Counts the change from `previous` to `next`, unless it exceeds a limit.
     * Only additions are refused, so a map that is over its limit stays editable.
     *
     * @returns {{ code: string, message: string } | undefined} The refusal.
     */
    reserve(previous, next) {
      const source = findCounter(previous);
      const target = findCounter(next);
      if (source?.key === target?.key) return undefined;

      if (target && getCount(target.key) >= target.limit) {
        return {
          code: target.code,
          message: `The limit of the Owner's plan is ${target.limit}`,
        };
      }
      if (source) counts.set(source.key, getCount(source.key) - 1);
      if (target) counts.set(target.key, getCount(target.key) + 1);
      return undefined;
    },

    getItemCount: () => getCount(ITEMS_KEY),
  };
}
