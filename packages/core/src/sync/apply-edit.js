/**
 * @typedef {object} Edit
 * @property {string} id
 * @property {import("./entity-fields.js").EntityType} entity
 * @property {string} entityId
 * @property {"create" | "update" | "delete" | "restore"} op
 * @property {object} payload The changed fields.
 * @property {number} baseVersion A version that the server confirmed, or 0 for a new entity.
 * @property {number} updatedAt Epoch milliseconds on the server's clock.
 * @property {Record<string, number>} [fieldUpdatedAt] Overrides `updatedAt` for single fields.
 * @property {object} [seenFields] The positions and notes that an update's author meant to replace. Not sent.
 * @property {string[]} [replacedFields] The fields that replace another member's concurrent change.
 * @property {{ authorId: string, authorName: string }} [author] Of a create. The server ignores it.
 * @property {number} [queueIndex] The position in the map's queue.
 * @property {number} [attempts] Incremented before each request. Above 0 the edit is immutable.
 */

/** Returns the time at which `edit` changed `field`. */
export function getFieldTime(edit, field) {
  return edit.fieldUpdatedAt?.[field] ?? edit.updatedAt;
}

/**
 * Returns `entity` as it is after `edit`.
 *
 * @param {object | null} entity Null before the entity is created.
 * @param {Edit} edit
 */
export function applyEdit(entity, { op, payload, updatedAt, author }) {
  if (op === "delete") return { ...entity, deleted: true, updatedAt };
  if (op === "restore") return { ...entity, deleted: false, updatedAt };
  return {
    deleted: false,
    createdAt: updatedAt,
    ...author,
    ...entity,
    ...payload,
    updatedAt,
  };
}
