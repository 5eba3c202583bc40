import { ENTITY_KINDS } from "./entity-kinds.js";
import { listReplacedVersions } from "./replaced-versions.js";

/** Whether `edit` was made without knowing the server's `current` copy. */
export function isStaleEdit(edit, current) {
  if (edit.op === "create" || edit.baseVersion !== current.version) return true;
  return edit.op === "update" && current.deleted;
}

function buildEmptyEntity(edit, { mapId, userId, editTime }) {
  return {
    entity: edit.entity,
    id: edit.entityId,
    mapId,
    version: 0,
    deleted: false,
    sequence: 0,
    authorId: userId,
    updatedById: userId,
    createdAt: editTime,
    updatedAt: editTime,
    fieldUpdatedAt: {},
    ...ENTITY_KINDS[edit.entity].defaults,
  };
}

/**
 * Returns the entity that results from an edit. Times are clamped to `now`,
 * so that a phone whose clock is ahead does not win every later merge.
 *
 * @param {object} edit
 * @param {object | undefined} current Undefined for a create.
 * @param {{ mapId: string, userId: string, now: number, sequence: number }} context
 */
export function applyEdit(edit, current, { mapId, userId, now, sequence }) {
  const editTime = Math.min(edit.updatedAt, now);
  const entity = current
    ? { ...current, fieldUpdatedAt: { ...current.fieldUpdatedAt } }
    : buildEmptyEntity(edit, { mapId, userId, editTime });

  const changedFields = Object.keys(edit.payload);
  if (edit.op === "delete" || edit.op === "restore")
    changedFields.push("deleted");
  for (const field of changedFields) {
    entity.fieldUpdatedAt[field] = Math.min(
      edit.fieldUpdatedAt?.[field] ?? editTime,
      now,
    );
  }

  if (edit.op === "update") {
    entity.fieldUpdatedById = { ...current.fieldUpdatedById };
    for (const field of changedFields) entity.fieldUpdatedById[field] = userId;
    if (edit.replacedFields?.length > 0)
      entity.replacedVersions = listReplacedVersions(edit, current, userId);
  }

  return Object.assign(entity, edit.payload, {
    version: entity.version + 1,
    deleted: edit.op === "delete",
    sequence,
    updatedById: userId,
    updatedAt: Math.max(entity.updatedAt, editTime),
  });
}
