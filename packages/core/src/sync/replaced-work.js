import isEqual from "fast-deep-equal";
import {
  getFieldGroup,
  omitDefaultFields,
  pickFields,
} from "./entity-fields.js";

/** Positions and notes, which their author may be unable to reproduce. */
const PRESERVED_FIELDS = ["geometry", "radiusM", "notes", "lat", "lon", "note"];

/** Returns an update's `seenFields`: the positions and notes of `entity` that `payload` replaces. */
export function pickSeenFields(entity, payload) {
  return pickFields(
    entity,
    PRESERVED_FIELDS.filter((field) => field in payload),
  );
}

/**
 * Returns the notice that keeps the positions and notes of `currentEntity` which `edit` replaces
 * although its author never saw them, or null if there are none.
 *
 * @param {Pick<import("./apply-edit.js").Edit, "entity" | "payload" | "seenFields">} edit
 * @returns {import("./edit-results.js").EditNotice | null}
 */
export function buildReplacementNotice(
  { entity, payload, seenFields = {} },
  currentEntity,
) {
  const fields = omitDefaultFields(entity, currentEntity);
  const unseenFields = Object.keys(seenFields).filter(
    (field) =>
      field in payload &&
      field in fields &&
      !isEqual(fields[field], seenFields[field]),
  );
  if (unseenFields.length === 0) return null;

  return {
    reason: "replaced",
    actorName: currentEntity.updatedByName,
    isActorsWork: true,
    fields,
    unsentEdit: {
      op: "update",
      payload: pickFields(currentEntity, unseenFields.flatMap(getFieldGroup)),
    },
  };
}

/** Returns an edit's `replacedFields`, given the result of `buildReplacementNotice` for it. */
export function listReplacedFields(notice) {
  return Object.keys(notice?.unsentEdit.payload ?? {});
}

/**
 * Returns a notice for each position or note by `userId` that a concurrent edit has replaced since
 * the phone got the base of `record`.
 *
 * @param {import("./entity-record.js").EntityRecord} record As it is before `serverEntity` is received.
 * @returns {import("./edit-results.js").EditNotice[]}
 */
export function listOverwriteNotices(record, serverEntity, userId) {
  const { replacedVersions = [], updatedById, updatedByName } = serverEntity;
  if (!record.base) return [];

  return replacedVersions
    .filter(
      ({ authorId, version }) =>
        authorId === userId && version >= record.base.version,
    )
    .map(({ replacedById, payload }) => ({
      reason: "overwritten",
      actorName: replacedById === updatedById ? updatedByName : null,
      fields: omitDefaultFields(record.entity, { ...serverEntity, ...payload }),
      unsentEdit: { op: "update", payload },
    }));
}
