import { PROTOCOL_LIMITS } from "@flankline/api-client";

// A quicker failure means no connection at all, which says nothing about the batch's size.
const SLOW_FAILURE_MS = 5_000;

function serializeEdit({
  id,
  entity,
  entityId,
  op,
  baseVersion,
  payload,
  updatedAt,
  fieldUpdatedAt,
}) {
  return {
    id,
    entity,
    entityId,
    op,
    baseVersion,
    payload,
    updatedAt,
    fieldUpdatedAt,
  };
}

/** A proxy's 413 has no error code. */
const isBodyRefused = (error) =>
  error.status === 413 || error.code === "invalid_request";

/**
 * Returns the function that sends a map's next batch of edits. The batch halves after a failure and
 * doubles after a success, so that a weak link still makes progress, and an edit that makes the
 * server refuse a whole request is isolated.
 */
export function createEditPusher({
  apiClient,
  replication,
  clock,
  runTransfer,
}) {
  let maxEditCount = PROTOCOL_LIMITS.editsPerBatch;

  async function sendBatch(mapId, batch) {
    const startedAt = clock.now();
    try {
      const response = await runTransfer((signal) =>
        apiClient.pushEdits(mapId, batch.map(serializeEdit), {
          omitAppliedEntities: true,
          signal,
        }),
      );
      maxEditCount = Math.min(PROTOCOL_LIMITS.editsPerBatch, maxEditCount * 2);
      return response;
    } catch (error) {
      const isSlowFailure = clock.now() - startedAt > SLOW_FAILURE_MS;
      if (isSlowFailure || error.status !== 0)
        maxEditCount = Math.ceil(batch.length / 2);
      if (!isBodyRefused(error)) throw error;

      const rejection = {
        editId: batch[0].id,
        status: "rejected",
        code: "invalid_edit",
      };
      return { results: batch.length === 1 ? [rejection] : [] };
    }
  }

  return async function pushBatch(map) {
    const batch = await replication.takeBatch(map.key, {
      maxEditCount,
      maxBytes: PROTOCOL_LIMITS.editsBodyBytes,
    });
    if (batch.length === 0)
      return { sequence: map.cursor, isFullyApplied: true };

    const response = await sendBatch(map.id, batch);
    await replication.settleBatch(map.key, batch, response);
    return {
      sequence: response.sequence,
      isFullyApplied: response.results.every(
        ({ status }) => status === "applied",
      ),
    };
  };
}
