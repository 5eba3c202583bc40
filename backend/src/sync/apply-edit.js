import { ENTITY_KINDS } from "./entity-kinds.js";

/** Whether `edit` was made without knowing the server's `current` copy. */
export function isStaleEdit(edit, current) {
  if (edit.op === "create" || edit.baseVersion !== current.version) return true;
  return edit.op === "update" && current.deleted;
}

function buildEmptyEntity(edit, { userId, editTime }) {
  return {
    id: edit.entityId,
    kind: edit.entity,
    version: 0,
    authorId: userId,
    createdAt: editTime,
    updatedAt: editTime,
    fields: ENTITY_KINDS[edit.entity].defaults,
    fieldUpdatedAt: {},
  };
}

/**
 * Returns the entity that results from an edit. Times are clamped to `now`,
 * so that a phone whose clock is ahead does not win every later merge.
 *
 * @param {object} edit
 * @param {object | undefined} current Undefined for a create.
 * @param {{ userId: string, now: number, sequence: number }} context
 */
export function applyEdit(edit, current, { userId, now, sequence }) {
  const editTime = Math.min(edit.updatedAt, now);
  const previous = current ?? buildEmptyEntity(edit, { userId, editTime });

  const changedFields = Object.keys(edit.payload);
  if (edit.op === "delete" || edit.op === "restore")
    changedFields.push("deleted");

  const fieldUpdatedAt = { ...previous.fieldUpdatedAt };
  for (const field of changedFields) {
    fieldUpdatedAt[field] = Math.min(
      edit.fieldUpdatedAt?.[field] ?? editTime,
      now,
    );
  }

  return {
    id: previous.id,
    kind: previous.kind,
    version: previous.version + 1,
    deleted: edit.op === "delete",
    sequence,
    authorId: previous.authorId,
    updatedById: userId,
    createdAt: previous.createdAt,
    updatedAt: Math.max(previous.updatedAt, editTime),
    fields: { ...previous.fields, ...edit.payload },
    fieldUpdatedAt,
  };
}
