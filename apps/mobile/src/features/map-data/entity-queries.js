import { joinTrackChunks, resolveRecord } from "@flankline/core/sync";
import { buildEntityView } from "./replica.js";
import {
  selectNewestItemRecords,
  selectNotices,
  selectPhotoRecords,
} from "./repository.js";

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

  /** Resolves with the ids of the photos whose files are still needed, by any account. */
  async function listRetainedPhotoIds() {
    // One transaction, because sync can move a photo from its map to a notice at any time.
    const { records, notices } = await database.transaction(
      async (transaction) => ({
        records: await selectPhotoRecords(transaction),
        notices: await selectNotices(transaction),
      }),
    );
    // The server can still refuse a pending deletion.
    const retainedRecords = records.filter(
      ({ base, edits }) => edits.length > 0 || !base.deleted,
    );
    return new Set([
      ...retainedRecords.map(({ id }) => id),
      ...notices
        .filter(({ entity }) => entity === "photo")
        .map(({ entityId }) => entityId),
    ]);
  }

  return {
    listRetainedPhotoIds,
    listItems: async (mapId) => (await readReplica(mapId)).listViews("item"),
    listPhotos,
    listTrackChunks,
    getTrackSegments,
    listPreviewItems,
  };
}
