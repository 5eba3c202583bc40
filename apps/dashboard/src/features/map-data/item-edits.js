import { ApiError, PROTOCOL_LIMITS } from "@flankline/api-client";
import {
  buildTrackChunks,
  computeBackoffMs,
  diffEntityFields,
  omitDefaultFields,
  selectEditBatch,
} from "@flankline/core/sync";

const MAX_ATTEMPT_COUNT = 4;
const BATCH_LIMITS = {
  maxEditCount: PROTOCOL_LIMITS.editsPerBatch,
  maxBytes: PROTOCOL_LIMITS.editsBodyBytes,
};

/** Returns the fields of `item` that `payload` and `serverItem` change to different values. */
function listConflictingFields(item, payload, serverItem) {
  const serverChanges = diffEntityFields("item", item, serverItem);
  return Object.keys(diffEntityFields("item", serverItem, payload)).filter(
    (field) => field in serverChanges,
  );
}

/**
 * Sends edits straight to the server. The dashboard has no queue: a failure goes back to the form.
 *
 * @param {{ apiClient: object, mapId: string, getServerTime(): number }} dependencies
 */
export function createItemEditor({ apiClient, mapId, getServerTime }) {
  const createdChunkEdits = [];

  function buildEdit(op, { id, version }, payload) {
    return {
      id: crypto.randomUUID(),
      entity: "item",
      entityId: id,
      op,
      baseVersion: version,
      payload,
      updatedAt: getServerTime(),
    };
  }

  /** Resending is safe, because the server applies an edit id once. */
  async function pushWithRetries(edits, attemptCount = 1) {
    try {
      return await apiClient.pushEdits(mapId, edits, {
        omitAppliedEntities: true,
      });
    } catch (error) {
      if (!error.isRetryable || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await new Promise((resolve) =>
        setTimeout(resolve, computeBackoffMs(attemptCount)),
      );
      return pushWithRetries(edits, attemptCount + 1);
    }
  }

  /** The edit that creates an item, then those of its timed track if it has `trackSegments`. */
  function buildCreateEdits(
    { id: itemId = crypto.randomUUID(), trackSegments, ...fields },
    itemIndex,
  ) {
    const trackId = trackSegments ? crypto.randomUUID() : null;
    const itemEdit = buildEdit(
      "create",
      { id: itemId, version: 0 },
      omitDefaultFields("item", { ...fields, trackId }),
    );
    const chunkEdits = buildTrackChunks({
      trackId,
      itemId,
      segments: trackSegments ?? [],
    }).map((chunk) => ({
      ...buildEdit("create", { id: crypto.randomUUID(), version: 0 }, chunk),
      entity: "trackChunk",
    }));
    return [{ ...itemEdit, itemIndex }, ...chunkEdits];
  }

  async function pushInBatches(edits, { onProgress, signal } = {}) {
    const queue = edits.map((edit, queueIndex) => ({ ...edit, queueIndex }));
    const summary = { itemIds: [], failures: [], error: null };

    try {
      while (queue.length > 0 && !signal?.aborted) {
        const batch = queue.splice(
          0,
          selectEditBatch(queue, BATCH_LIMITS).length,
        );
        const { results } = await pushWithRetries(batch);

        results.forEach(({ status, code = status }, index) => {
          const { entity, entityId, itemIndex } = batch[index];
          if (entity !== "item") return;
          if (status === "applied") summary.itemIds.push(entityId);
          else summary.failures.push({ index: itemIndex, code });
        });
        onProgress?.(1 - queue.length / edits.length);
      }
    } catch (error) {
      summary.error = error;
    }
    return summary;
  }

  /**
   * Saves `changes` to `item`, the copy that the user started from. If someone has since deleted
   * it, or changed any of the same fields, nothing is saved.
   *
   * @param {{ replacedFields?: string[] }} [options] The fields that the user chose to save over another member's change.
   * @returns {Promise<{ serverItem: object, fields: string[] } | null>} The conflict, or null once saved.
   * @throws {ApiError} If the request fails or the edit is rejected.
   */
  async function updateItem(item, changes, { replacedFields } = {}) {
    const payload = diffEntityFields("item", item, changes);
    if (Object.keys(payload).length === 0) return null;

    const edit = { ...buildEdit("update", item, payload), replacedFields };
    const { results } = await apiClient.pushEdits(mapId, [edit]);
    const [{ status, entity: serverItem, code, message }] = results;
    if (status === "applied") return null;
    if (status === "rejected") throw new ApiError({ code, message });

    const fields = listConflictingFields(item, payload, serverItem);
    if (serverItem.deleted || fields.length > 0) return { serverItem, fields };
    return updateItem(serverItem, payload, { replacedFields });
  }

  return {
    updateItem,

    /**
     * Adds items, under their own `id` if they have one. It never rejects, so that a partial import can be undone.
     *
     * @param {object[]} items
     * @param {{ onProgress?(fraction: number): void, signal?: AbortSignal }} [options]
     * @returns {Promise<{ itemIds: string[], failures: { index: number, code: string }[], error: ApiError | null }>}
     */
    createItems(items, options) {
      const edits = items.flatMap(buildCreateEdits);
      createdChunkEdits.push(
        ...edits.filter((edit) => edit.entity === "trackChunk"),
      );
      return pushInBatches(edits, options);
    },

    /** Undoes `createItems`. An item that someone has edited since is kept, and reported as a failure. */
    deleteCreatedItems(itemIds, options) {
      const itemEdits = itemIds.map((id, itemIndex) => ({
        ...buildEdit("delete", { id, version: 1 }, {}),
        itemIndex,
      }));
      const chunkEdits = createdChunkEdits
        .filter(({ payload }) => itemIds.includes(payload.itemId))
        .map(({ entity, entityId: id }) => ({
          ...buildEdit("delete", { id, version: 1 }, {}),
          entity,
        }));
      return pushInBatches([...itemEdits, ...chunkEdits], options);
    },
  };
}
