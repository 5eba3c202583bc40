function listNewestFirst(entities, entityType, timeField) {
  return [...entities.values()]
    .filter((entity) => entity.entity === entityType)
    .sort((first, second) => second[timeField] - first[timeField]);
}

/**
 * Follows a map's changes from a cursor.
 *
 * @returns {() => Promise<object>} Pulls every new page and returns the map's state.
 *   `items` and `photos` keep their identity unless one of them changed.
 */
export function createChangeFeed({ apiClient, mapId }) {
  const entities = new Map();
  let cursor = 0;
  let lists = {};

  async function fetchPage() {
    try {
      return await apiClient.getChanges(mapId, cursor);
    } catch (error) {
      // The server was restored from a backup.
      if (error.code !== "cursor_ahead") throw error;
      entities.clear();
      lists = {};
      cursor = 0;
      return apiClient.getChanges(mapId, cursor);
    }
  }

  return async function pullChanges() {
    let page;
    do {
      page = await fetchPage();
      cursor = page.cursor;
      for (const entity of page.changes) {
        if (entity.deleted || entity.entity === "trackChunk")
          entities.delete(entity.id);
        else entities.set(entity.id, entity);
        lists[entity.entity] = null;
      }
    } while (page.hasMore);

    lists.item ??= listNewestFirst(entities, "item", "updatedAt");
    lists.photo ??= listNewestFirst(entities, "photo", "takenAt");
    return {
      map: page.map,
      items: lists.item,
      photos: lists.photo,
      syncedAt: page.serverTime,
    };
  };
}
