import { applyEdit } from "./apply-edit.js";
import {
  joinFieldLists,
  omitDefaultFields,
  pickFields,
} from "./entity-fields.js";
import { receiveServerEntity, resolveRecord } from "./entity-record.js";
import { mergeEdit } from "./merge-edit.js";
import {
  buildReplacementNotice,
  listReplacedFields,
  pickSeenFields,
} from "./replaced-work.js";

/**
 * Something that the user must be told about one of their edits.
 *
 * @typedef {object} EditNotice
 * @property {string} reason A merge's reason, "replaced", "overwritten", or the server's rejection code.
 * @property {string | null} actorName Who made the conflicting change.
 * @property {boolean} [isActorsWork] The user's edit won, and the notice keeps the actor's version.
 * @property {object} fields The entity as the losing side last saw it.
 * @property {{ op: string, payload: object } | null} unsentEdit The work that is not on the map.
 *
 * @typedef {{ record: import("./entity-record.js").EntityRecord, notices: EditNotice[] }} Settlement
 */

function buildNotice(record, reason, unsentEdit, actorName = null) {
  const fields = omitDefaultFields(record.entity, resolveRecord(record));
  return { reason, actorName, fields, unsentEdit };
}

function settleApplied(record, { version }) {
  const [appliedEdit, ...laterEdits] = record.edits;
  const isAlreadyPulled = record.base?.version >= version;

  const base = isAlreadyPulled
    ? record.base
    : { ...applyEdit(record.base, appliedEdit), version };
  const edits = laterEdits.map((edit) => ({
    ...edit,
    baseVersion: Math.max(edit.baseVersion, version),
  }));
  return { record: { ...record, base, edits }, notices: [] };
}

/** Returns the notice for a merge's `reason`, with the losing side's work. */
function buildMergeNotice(record, edit, { reason, lostFields }, serverEntity) {
  const actorName = serverEntity.updatedByName;
  if (reason !== "deletion_kept") {
    const payload = pickFields(edit.payload, lostFields);
    return buildNotice(record, reason, { op: edit.op, payload }, actorName);
  }

  const wasUndone = !resolveRecord(record).deleted;
  if (wasUndone) return null;
  return {
    reason,
    actorName,
    isActorsWork: true,
    fields: omitDefaultFields(record.entity, serverEntity),
    unsentEdit: { op: "restore", payload: {} },
  };
}

/** Merges the whole queue, because the later edits will be rebased past `serverEntity` too. */
function settleConflict(record, { entity: serverEntity }, createId) {
  const edits = [];
  const notices = [];
  let mergedEntity = serverEntity;

  for (const edit of record.edits) {
    const merge = mergeEdit({ edit, serverEntity: mergedEntity });
    if (merge.reason)
      notices.push(buildMergeNotice(record, edit, merge, mergedEntity));
    if (!merge.edit) continue;

    const replacementNotice = buildReplacementNotice(merge.edit, mergedEntity);
    notices.push(replacementNotice);
    edits.push({
      ...merge.edit,
      id: createId(),
      attempts: 0,
      seenFields: pickSeenFields(mergedEntity, merge.edit.payload),
      replacedFields: joinFieldLists(
        edit.replacedFields,
        listReplacedFields(replacementNotice),
      ),
    });
    mergedEntity = applyEdit(mergedEntity, merge.edit);
  }
  return {
    record: receiveServerEntity({ ...record, edits }, serverEntity),
    notices: notices.filter(Boolean),
  };
}

function settleRejected(record, { code }) {
  const [{ op, payload }, ...laterEdits] = record.edits;
  if (op !== "create") {
    return {
      record: { ...record, edits: laterEdits },
      notices: [buildNotice(record, code, { op, payload })],
    };
  }

  // The later edits have nothing to apply to, so they become part of the unsent create.
  const entity = resolveRecord(record);
  if (entity.deleted) {
    // The tombstone lets Undo create the entity again.
    const base = record.base ?? { ...entity, version: 0 };
    return { record: { ...record, base, edits: [] }, notices: [] };
  }

  const unsentEdit = { op, payload: omitDefaultFields(record.entity, entity) };
  return {
    record: { ...record, edits: [] },
    notices: [buildNotice(record, code, unsentEdit)],
  };
}

/**
 * Applies the server's result for the first pending edit of `record`.
 *
 * @param {import("./entity-record.js").EntityRecord} record
 * @param {{ status: "applied" | "conflict" | "rejected" }} result
 * @param {() => string} createId Gives a merged edit its new id.
 * @returns {Settlement}
 */
export function settleEdit(record, result, createId) {
  if (result.status === "applied") return settleApplied(record, result);
  if (result.status === "conflict")
    return settleConflict(record, result, createId);
  return settleRejected(record, result);
}

/**
 * Turns every pending edit of `record` into a notice with the reason `code`.
 *
 * @returns {EditNotice[]}
 */
export function rejectPendingEdits(record, code) {
  if (record.edits.length === 0) return [];

  const settlement = settleRejected(record, { code });
  return [
    ...settlement.notices,
    ...rejectPendingEdits(settlement.record, code),
  ];
}
