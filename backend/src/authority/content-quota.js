const ITEMS_KEY = "items";

/**
 * Counts a map's items and photos through a batch of edits.
 *
 * @param {object} options
 * @param {{ itemsPerMap: number, photosPerItem: number }} options.limits
 * @param {number} options.itemCount
 * @param {Map<string | null, number>} options.photoCounts By item id; null for unattached photos.
 */
export function createContentQuota({ limits, itemCount, photoCounts }) {
  const counts = new Map([...photoCounts, [ITEMS_KEY, itemCount]]);
  const getCount = (key) => counts.get(key) ?? 0;

  function findCounter(entity) {
    if (!entity || entity.deleted || entity.entity === "trackChunk")
      return undefined;
    if (entity.entity === "item")
      return { key: ITEMS_KEY, limit: limits.itemsPerMap, code: "item_limit" };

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
