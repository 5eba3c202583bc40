import {
  listOverwriteNotices,
  receiveServerEntity,
  resolveRecord,
  selectEditBatch,
  settleEdit,
} from "@flankline/core/sync";
import isEqual from "fast-deep-equal";
import { buildAuthor } from "./entity-commands.js";
import { requeueRecords } from "./requeue-records.js";
import { buildServerFields } from "./stored-map.js";

/**
 * The server gives each applied edit one sequence number. If a batch accounts for every number
 * since the cursor, there is nothing else to pull, and the phone need not download its own edits.
 */
function advanceCursor(cursor, batch, { results, sequence, serverTime }) {
  // The server clamps a time in the future, so its copy then differs from the phone's.
  if (batch.some(({ updatedAt }) => updatedAt > serverTime)) return cursor;

  const appliedCount = results.filter(
    ({ status, isDuplicate }) => status === "applied" && !isDuplicate,
  ).length;
  return cursor + appliedCount === sequence ? sequence : cursor;
}

/** The sync engine's transactions. Maps are named by key, which is specific to one account. */
export function createEditQueue({ storage, noticeLog, idGenerator }) {
  /** Returns the notices of the user's work that other edits replaced in `serverEntities`. */
  function buildOverwriteNotices(map, replica, serverEntities) {
    return serverEntities
      .filter((entity) => entity?.replacedVersions)
      .flatMap((entity) => {
        const record = replica.getRecord(entity.entity, entity.id);
        const notices = listOverwriteNotices(record, entity, map.accountId);
        return noticeLog.buildNotices(map, record, notices);
      });
  }

  /** Resolves with the next batch, after saving that its edits may have reached the server. */
  async function takeBatch(mapKey, batchLimits) {
    let batch;
    await storage.changeMap(mapKey, (map, replica) => {
      batch = selectEditBatch(
        replica.listPendingRecords().flatMap((record) => record.edits),
        batchLimits,
      );
      const records = batch.map((edit) => {
        const record = replica.getRecord(edit.entity, edit.entityId);
        return {
          ...record,
          edits: [
            { ...edit, attempts: edit.attempts + 1 },
            ...record.edits.slice(1),
          ],
        };
      });
      return records.length > 0 ? { records } : null;
    });
    return batch;
  }

  /** Applies the server's `response` to the `batch` that `takeBatch` returned. */
  async function settleBatch(mapKey, batch, response) {
    await storage.changeMap(mapKey, (map, replica) => {
      const resultsByEditId = new Map(
        response.results.map((result) => [result.editId, result]),
      );
      const settlements = batch
        .map((edit) => replica.getRecord(edit.entity, edit.entityId))
        .filter((record) => resultsByEditId.has(record.edits[0]?.id))
        .map((record) =>
          settleEdit(
            record,
            resultsByEditId.get(record.edits[0].id),
            idGenerator.createId,
          ),
        );
      const serverEntities = response.results.map(({ entity }) => entity);

      return {
        records: settlements.map(({ record }) => record),
        notices: [
          ...buildOverwriteNotices(map, replica, serverEntities),
          ...settlements.flatMap(({ record, notices }) =>
            noticeLog.buildNotices(map, record, notices),
          ),
        ],
        mapFields: { cursor: advanceCursor(map.cursor, batch, response) },
      };
    });
  }

  /** Saves one page of `changes` together with its cursor. */
  async function saveChanges(
    mapKey,
    { changes, cursor, hasMore, isHistoryLimited, map: serverMap },
  ) {
    await storage.changeMap(mapKey, (map, replica) => {
      const records = changes.map((entity) =>
        receiveServerEntity(
          replica.getRecord(entity.entity, entity.id),
          entity,
        ),
      );
      const notices = buildOverwriteNotices(map, replica, changes);
      const mapFields = {
        ...buildServerFields(map, serverMap),
        cursor,
        isHistoryLimited,
        isDownloaded: map.isDownloaded || !hasMore,
      };
      return records.length === 0 && isEqual(map, { ...map, ...mapFields })
        ? null
        : { records, notices, mapFields };
    });
  }

  /** Starts again after the server was restored from a backup, offering it the work of `user`. */
  async function resetReplica(mapKey, user) {
    const isOwnWork = ({ base, edits }) =>
      edits.length > 0 || [base.authorId, base.updatedById].includes(user.id);
    await storage.changeMap(mapKey, (map, replica) =>
      requeueRecords({
        map,
        replica,
        author: buildAuthor(user),
        createId: idGenerator.createId,
        shouldSend: isOwnWork,
      }),
    );
  }

  /** Resolves with a map's first `limit` pending edits, each with its entity's current `fields`. */
  async function listPendingEdits(mapKey, limit) {
    const replica = await storage.readReplica(mapKey);
    return replica
      .listPendingRecords()
      .flatMap((record) => record.edits)
      .sort((first, second) => first.queueIndex - second.queueIndex)
      .slice(0, limit)
      .map((edit) => ({
        ...edit,
        fields: resolveRecord(replica.getRecord(edit.entity, edit.entityId)),
      }));
  }

  return {
    takeBatch,
    settleBatch,
    saveChanges,
    resetReplica,
    listPendingEdits,
  };
}
