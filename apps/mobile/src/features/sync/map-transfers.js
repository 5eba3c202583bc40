import { PROTOCOL_LIMITS } from "@flankline/api-client";
import { createBatchSizer } from "./batch-sizer.js";

const MAX_CHANGES_PER_PAGE = 2_000;

function serializeEdit({
  id,
  entity,
  entityId,
  op,
  baseVersion,
  payload,
  updatedAt,
  fieldUpdatedAt,
  replacedFields,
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
    replacedFields,
  };
}

/** Moves one batch of edits, or one page of changes, between the phone's database and the server. */
export function createMapTransfers({ apiClient, replication, session, clock }) {
  const pushSizer = createBatchSizer({
    maxSize: PROTOCOL_LIMITS.editsPerBatch,
    clock,
  });
  const pullSizer = createBatchSizer({ maxSize: MAX_CHANGES_PER_PAGE, clock });
  let abortController = null;

  function createSignal() {
    abortController = new AbortController();
    return abortController.signal;
  }

  /** Sends a push or a pull, and corrects the clock by its response. */
  async function runTransfer(sizer, requestSize, sendRequest) {
    const startedAt = clock.now();
    const response = await sizer.trackRequest(requestSize, () =>
      sendRequest(createSignal()),
    );
    session.setServerTime(response.serverTime, clock.now() - startedAt);
    return response;
  }

  async function sendBatch(mapId, batch) {
    try {
      return await runTransfer(pushSizer, batch.length, (signal) =>
        apiClient.pushEdits(mapId, batch.map(serializeEdit), {
          omitAppliedEntities: true,
          signal,
        }),
      );
    } catch (error) {
      if (!["body_too_large", "invalid_request"].includes(error.code))
        throw error;

      // The whole request was refused. Batches halve until the edit at fault is alone.
      const rejection = {
        editId: batch[0].id,
        status: "rejected",
        code: "invalid_edit",
      };
      return { results: batch.length === 1 ? [rejection] : [] };
    }
  }

  /** Resolves with the server's `results`, and its `sequence` for the map if it gave one. */
  async function pushBatch(map) {
    const batch = await replication.takeBatch(map.key, {
      maxEditCount: pushSizer.getSize(),
      maxBytes: PROTOCOL_LIMITS.editsBodyBytes,
    });
    if (batch.length === 0) return { results: [] };

    const response = await sendBatch(map.id, batch);
    await replication.settleBatch(map.key, batch, response);
    return response;
  }

  /** Resolves with the saved page. */
  async function pullPage(map) {
    // The server leaves old track times out of a free user's pages, so an upgrade pulls again from 0.
    const isHistoryLimited = session.store.getState().user.plan === "free";
    const since = map.isHistoryLimited && !isHistoryLimited ? 0 : map.cursor;

    const limit = pullSizer.getSize();
    const page = await runTransfer(pullSizer, limit, (signal) =>
      apiClient.getChanges(map.id, since, { limit, signal }),
    );
    await replication.saveChanges(map.key, { ...page, isHistoryLimited });
    return page;
  }

  return {
    pushBatch,
    pullPage,
    probeServer: () =>
      apiClient.request({ url: "/health", signal: createSignal() }),
    abortRequest: () => abortController?.abort(),
  };
}
