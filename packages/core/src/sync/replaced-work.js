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
