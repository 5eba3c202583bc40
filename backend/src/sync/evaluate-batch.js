import { applyEdit, isStaleEdit } from "./apply-edit.js";
import { ENTITY_KINDS } from "./entity-kinds.js";

function buildRejection(code, message) {
  return { status: "rejected", code, message };
}

/**
 * Decides every edit of a batch in order, in memory, so that the caller writes once.
 *
 * @param {ReturnType<import("./parse-edit.js").parseEdit>[]} parsedEdits
 * @param {object} state Read under the map's row lock.
 * @param {Map<string, object>} state.entities Server copies by id. Updated in place.
 * @param {Map<string, number>} state.appliedVersions Versions by id of applied edit. Updated in place.
 * @param {{ code: string, message: string }} [state.refusal] Why the user may not edit the map.
 */
export function evaluateBatch(parsedEdits, state) {
  const { entities, appliedVersions, refusal, quota, mapId, userId, now } =
    state;
  const changedEntities = new Map();
  const newEdits = [];

  function commitEdit(edit, current) {
    const sequence = state.sequence + newEdits.length + 1;
    const next = applyEdit(edit, current, { mapId, userId, now, sequence });

    const problem = ENTITY_KINDS[next.entity].findProblem?.(next);
    if (problem) return buildRejection("invalid_edit", problem);

    const excess = quota.reserve(current, next);
    if (excess) return buildRejection(excess.code, excess.message);

    entities.set(next.id, next);
    changedEntities.set(next.id, next);
    appliedVersions.set(edit.id, next.version);
    newEdits.push({ id: edit.id, version: next.version });
    return { status: "applied", version: next.version, isDuplicate: false };
  }

  function evaluateEdit({ edit, problem }) {
    if (problem) return buildRejection("invalid_edit", problem);

    // Before any refusal: a resend must succeed even if the map was archived in between.
    if (appliedVersions.has(edit.id)) {
      return {
        status: "applied",
        version: appliedVersions.get(edit.id),
        isDuplicate: true,
      };
    }
    if (refusal) return buildRejection(refusal.code, refusal.message);

    const current = entities.get(edit.entityId);
    if (!current && edit.op !== "create") {
      return buildRejection(
        "entity_not_found",
        `entityId ${edit.entityId} does not exist on this map`,
      );
    }
    if (current && current.entity !== edit.entity) {
      return buildRejection(
        "invalid_edit",
        `entity must be ${current.entity} for this entityId, got ${edit.entity}`,
      );
    }
    if (current && isStaleEdit(edit, current)) return { status: "conflict" };

    return commitEdit(edit, current);
  }

  const results = parsedEdits.map((parsedEdit) => ({
    editId: parsedEdit.editId,
    ...evaluateEdit(parsedEdit),
  }));
  return {
    results,
    newEdits,
    changedEntities: [...changedEntities.values()],
    sequence: state.sequence + newEdits.length,
  };
}
