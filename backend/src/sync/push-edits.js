import {
  createContentQuota,
  findRefusal,
  getMapLimits,
  lockMapAccess,
} from "../authority/index.js";
import { evaluateBatch } from "./evaluate-batch.js";
import { parseEdit } from "./parse-edit.js";
import {
  addPersonNames,
  countPhotosByItem,
  loadAppliedVersions,
  loadEntities,
} from "./queries.js";

import { writeEntities } from "./write-entities.js";

async function lockBatchState(transaction, { mapId, userId, edits, now }) {
  const access = await lockMapAccess(transaction, { mapId, userId });
  const hasPhotos = edits.some((edit) => edit.entity === "photo");
  const photoCounts = hasPhotos
    ? await countPhotosByItem(transaction, mapId)
    : new Map();
  const limits = getMapLimits(access.owner, now);

  return {
    mapId,
    userId,
    now,
    sequence: access.map.sequence,
    canRead: !findRefusal(access, "read"),
    refusal: findRefusal(access, "edit"),
    quota: createContentQuota({
      limits,
      itemCount: access.map.itemCount,
      photoCounts,
    }),
    entities: await loadEntities(
      transaction,
      mapId,
      edits.map((edit) => edit.entityId),
    ),
    appliedVersions: await loadAppliedVersions(
      transaction,
      mapId,
      edits.map((edit) => edit.id),
    ),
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

  const { state, results, sequence } = await database.transaction(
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
