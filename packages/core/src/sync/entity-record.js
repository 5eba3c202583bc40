import { applyEdit, getFieldTime } from "./apply-edit.js";
import { joinFieldLists, omitDefaultFields } from "./entity-fields.js";

/**
 * What a client stores for one entity. Records are immutable.
 *
 * @typedef {object} EntityRecord
 * @property {string} id
 * @property {import("./entity-fields.js").EntityType} entity
 * @property {object | null} base The last server copy; on a private map, the entity itself.
 * @property {import("./apply-edit.js").Edit[]} edits The pending edits, oldest first.
 */

/** Returns the entity that the user sees: the base with the pending edits applied, or null. */
export function resolveRecord({ base, edits }) {
  return edits.reduce(applyEdit, base);
}

/**
 * Returns `record` with `serverEntity` as its base, unless it has a newer one. The pending edits
 * keep their `baseVersion`, so that the server still detects their conflicts.
 */
export function receiveServerEntity(record, serverEntity) {
  const { version = 0, sequence = 0 } = record.base ?? {};
  const isOutdated =
    serverEntity.version < version || serverEntity.sequence < sequence;
  return isOutdated ? record : { ...record, base: serverEntity };
}

function combineEdits(previousEdit, edit) {
  const retainedFields = Object.keys(previousEdit.payload).filter(
    (field) => !(field in edit.payload),
  );
  return {
    ...previousEdit,
    payload: { ...previousEdit.payload, ...edit.payload },
    seenFields: { ...edit.seenFields, ...previousEdit.seenFields },
    replacedFields: joinFieldLists(
      previousEdit.replacedFields,
      edit.replacedFields,
    ),
    updatedAt: edit.updatedAt,
    fieldUpdatedAt: Object.fromEntries(
      retainedFields.map((field) => [field, getFieldTime(previousEdit, field)]),
    ),
  };
}

function coalesceEdits(previousEdit, edit) {
  if (previousEdit.attempts > 0) return [previousEdit, edit];
  if (previousEdit.op === "delete" && edit.op === "restore") return [];

  // An edit that names a parent item must stay behind that item's create.
  const isCombinable =
    ["create", "update"].includes(previousEdit.op) &&
    edit.op === "update" &&
    !("itemId" in edit.payload);
  return isCombinable
    ? [combineEdits(previousEdit, edit)]
    : [previousEdit, edit];
}

/** The server cannot restore an entity whose create it refused. */
function queueAsCreate(record, edit) {
  const { authorId, authorName } = record.base;
  const createEdit = {
    ...edit,
    op: "create",
    payload: omitDefaultFields(record.entity, record.base),
    author: { authorId, authorName },
  };
  return { ...record, base: null, edits: [createEdit] };
}

/** Returns `record` with `edit` queued, coalesced with the previous edit if that was never sent. */
export function queueEdit(record, edit) {
  if (edit.op === "restore" && record.base?.version === 0)
    return queueAsCreate(record, edit);

  const previousEdit = record.edits.at(-1);
  if (!previousEdit) return { ...record, edits: [edit] };
  return {
    ...record,
    edits: [...record.edits.slice(0, -1), ...coalesceEdits(previousEdit, edit)],
  };
}
