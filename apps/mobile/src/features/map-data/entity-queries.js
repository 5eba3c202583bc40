import { joinTrackChunks, resolveRecord } from "@flankline/core/sync";
import { buildEntityView } from "./replica.js";
import { selectNewestItemRecords } from "./repository.js";

const PREVIEW_ITEM_COUNT = 150;

/** Returns `photos` without those whose item is deleted. They return when it is restored. */
export function filterVisiblePhotos(photos, replica) {
  return photos.filter(
    ({ itemId }) =>
      !itemId || !resolveRecord(replica.getRecord("item", itemId))?.deleted,
  );
}

/** Reads of a map's entities, as the user sees them. */
export function createEntityQueries({ storage, catalog, database }) {
  const readReplica = async (mapId) =>
    storage.readReplica(catalog.getStoredMap(mapId).key);

  async function listPhotos(mapId) {
    const replica = await readReplica(mapId);
    return filterVisiblePhotos(replica.listViews("photo"), replica);
  }

  const listTrackChunks = async (mapId) =>
    (await readReplica(mapId)).listViews("trackChunk");

  /** Resolves with the timed segments behind a line item, or null if it is not a track. */
  async function getTrackSegments(mapId, itemId) {
    const chunks = (await listTrackChunks(mapId)).filter(
      (chunk) => chunk.itemId === itemId,
    );
    return chunks.length > 0 ? joinTrackChunks(chunks) : null;
  }

  /** Resolves with enough items for a thumbnail, without loading the whole map. */
  async function listPreviewItems(mapId) {
    const records = await selectNewestItemRecords(
      database,
      catalog.getStoredMap(mapId).key,
      PREVIEW_ITEM_COUNT,
    );
    return records
      .map((record) => buildEntityView(record, mapId))
      .filter(Boolean);
  }

  return {
    listItems: async (mapId) => (await readReplica(mapId)).listViews("item"),
    listPhotos,
    listTrackChunks,
    getTrackSegments,
    listPreviewItems,
  };
}
