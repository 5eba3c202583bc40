import isEqual from "fast-deep-equal";
import { getFieldTime } from "./apply-edit.js";
import { getFieldGroup, pickFields } from "./entity-fields.js";

/**
 * @typedef {object} MergeResult
 * @property {Omit<import("./apply-edit.js").Edit, "id"> | null} edit What is still to be sent.
 * @property {string[]} lostFields The fields of the payload that the server's values replace.
 * @property {"deleted" | "superseded" | "deletion_kept" | null} reason What to tell the user.
 */

const NO_CHANGE = { edit: null, lostFields: [], reason: null };

function rebaseEdit({ id, ...edit }, serverEntity) {
  return { ...edit, baseVersion: serverEntity.version };
}

function mergeDeletion(edit, serverEntity) {
  if (serverEntity.deleted) return NO_CHANGE;
  return {
    edit: rebaseEdit(edit, serverEntity),
    lostFields: [],
    reason: "deletion_kept",
  };
}

function mergeRestore(edit, serverEntity) {
  if (!serverEntity.deleted) return NO_CHANGE;
  if (edit.updatedAt <= serverEntity.fieldUpdatedAt.deleted)
    return { ...NO_CHANGE, reason: "deleted" };
  return { ...NO_CHANGE, edit: rebaseEdit(edit, serverEntity) };
}

function mergeFields(edit, serverEntity) {
  const differsFromServer = (field) =>
    field in edit.payload && !isEqual(edit.payload[field], serverEntity[field]);
  const isNewerThanServer = (field) =>
    getFieldGroup(field).every(
      (groupField) =>
        getFieldTime(edit, field) >
        (serverEntity.fieldUpdatedAt[groupField] ?? 0),
    );

  const changedFields = Object.keys(edit.payload).filter((field) =>
    getFieldGroup(field).some(differsFromServer),
  );
  if (changedFields.length === 0) return NO_CHANGE;
  if (serverEntity.deleted)
    return { edit: null, lostFields: changedFields, reason: "deleted" };

  const keptFields = changedFields.filter(isNewerThanServer);
  const lostFields = changedFields.filter(
    (field) => !keptFields.includes(field),
  );
  const remainingEdit = {
    ...edit,
    op: "update",
    payload: pickFields(edit.payload, keptFields),
  };
  return {
    edit:
      keptFields.length > 0 ? rebaseEdit(remainingEdit, serverEntity) : null,
    lostFields,
    reason: lostFields.length > 0 ? "superseded" : null,
  };
}

/**
 * Merges a stale edit with the server's entity. For each field group the newer time wins, and the
 * server wins a tie. A deletion wins over a change, whichever side made it. The caller sends the
 * resulting edit under a new id.
 *
 * @param {{ edit: import("./apply-edit.js").Edit, serverEntity: object }} conflict
 * @returns {MergeResult}
 */
export function mergeEdit({ edit, serverEntity }) {
  if (edit.op === "delete") return mergeDeletion(edit, serverEntity);
  if (edit.op === "restore") return mergeRestore(edit, serverEntity);
  return mergeFields(edit, serverEntity);
}
