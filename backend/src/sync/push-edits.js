import {
  createContentQuota,
  findRefusal,
  getMapLimits,
  lockMapAccess,
} from "../authority/index.js";
import { runTransaction } from "../database/database.js";
import { evaluateBatch } from "./evaluate-batch.js";
import { parseEdit } from "./parse-edit.js";
import {
  addPersonNames,
  countPhotosByItem,
  countTrackChunks,
  loadEditTargets,
} from "./queries.js";
import { writeEntities } from "./write-entities.js";

/** Photos and track chunks are counted only for a batch that has some. */
async function loadQuota(transaction, { access: { map, owner }, edits, now }) {
  const kinds = new Set(edits.map((edit) => edit.entity));

  return createContentQuota({
    limits: getMapLimits(owner, now),
    itemCount: map.itemCount,
    photoCounts: kinds.has("photo")
      ? await countPhotosByItem(transaction, map.id)
      : new Map(),
    trackChunkCount: kinds.has("trackChunk")
      ? await countTrackChunks(transaction, map.id)
      : 0,
  });
}

async function lockBatchState(transaction, { mapId, userId, edits, now }) {
  const access = await lockMapAccess(transaction, { mapId, userId });

  return {
    mapId,
    userId,
    now,
    sequence: access.map.sequence,
    canRead: !findRefusal(access, "read"),
    refusal: findRefusal(access, "edit"),
    quota: await loadQuota(transaction, { access, edits, now }),
    ...(await loadEditTargets(transaction, mapId, edits)),
  };
}

/** Adds the server's copy, as it is after the batch, to each result whose status is in `statuses`. */
async function attachEntities(
  database,
  { parsedEdits, results, entities, statuses },
) {
  const getCopy = (index) => entities.get(parsedEdits[index].edit.entityId);
  const indexes = [...results.keys()].filter(
    (index) => statuses.includes(results[index].status) && getCopy(index),
  );

  const namedCopies = await addPersonNames(database, indexes.map(getCopy));
  for (const [copyIndex, resultIndex] of indexes.entries()) {
    results[resultIndex].entity = namedCopies[copyIndex];
  }
}

/**
 * Applies a batch in one transaction, with the same number of statements whatever its length.
 *
 * @returns {Promise<{ results: object[], sequence: number, refusal?: object }>} A result per edit.
 */
export async function pushEdits(
  { database, clock },
  { mapId, userId, edits, omitAppliedEntities },
) {
  const now = clock.now();
  const parsedEdits = edits.map(parseEdit);
  const validEdits = parsedEdits.map(({ edit }) => edit).filter(Boolean);

  const { state, results, sequence } = await runTransaction(
    database,
    async (transaction) => {
      const batchState = await lockBatchState(transaction, {
        mapId,
        userId,
        edits: validEdits,
        now,
      });
      const batch = evaluateBatch(parsedEdits, batchState);

      if (batch.newEdits.length > 0) {
        const map = {
          id: mapId,
          sequence: batch.sequence,
          itemCount: batchState.quota.getItemCount(),
          updatedAt: now,
        };
        await writeEntities(transaction, {
          map,
          entities: batch.changedEntities,
          edits: batch.newEdits,
        });
      }
      return { ...batch, state: batchState };
    },
  );

  if (!state.canRead) return { results, sequence: 0, refusal: state.refusal };

  const statuses = omitAppliedEntities ? ["conflict"] : ["conflict", "applied"];
  await attachEntities(database, {
    parsedEdits,
    results,
    entities: state.entities,
    statuses,
  });
  return { results, sequence, refusal: state.refusal };
}
