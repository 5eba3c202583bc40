import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";

/**
 * Something that a user did and their phone confirmed: `op`, or a `value`, unique in the run,
 * written to `field` in place of `seenValue`.
 *
 * @typedef {{ phoneIndex: number, itemId: string, op?: "delete" | "restore", field?: string, value?: unknown, seenValue?: unknown }} Action
 */

/** The fields that the simulation writes. */
export const EDITED_FIELDS = ["name", "notes", "geometry"];

const getFieldTime = (edit, field) =>
  edit.fieldUpdatedAt?.[field] ?? edit.updatedAt;

function carriesAction(edit, { op, field, value }) {
  return op ? edit.op === op : isDeepStrictEqual(edit.payload[field], value);
}

function summarizeItems(items) {
  return Object.fromEntries(
    items.map((item) => [item.id, EDITED_FIELDS.map((field) => item[field])]),
  );
}

/** Returns the edits that the server applied, each once, with the `version` that it produced. */
function listAppliedEdits({ sentEdits, results }) {
  const editsById = new Map();
  for (const edit of sentEdits) {
    assert.deepEqual(
      edit,
      editsById.get(edit.id) ?? edit,
      `edit ${edit.id} changed after it was sent`,
    );
    editsById.set(edit.id, edit);
  }

  const versionsById = new Map();
  for (const { editId, version } of results.filter(
    ({ status }) => status === "applied",
  )) {
    assert.equal(
      version,
      versionsById.get(editId) ?? version,
      `edit ${editId} was applied twice`,
    );
    versionsById.set(editId, version);
  }
  return [...versionsById]
    .map(([id, version]) => ({ ...editsById.get(id), version }))
    .sort((first, second) => first.version - second.version);
}

/** Asserts that replaying the applied edits, once each, gives the server's entity. */
function assertHistoryMatches(entity, appliedEdits) {
  const history = appliedEdits.filter(({ entityId }) => entityId === entity.id);
  assert.equal(
    history.length,
    entity.version,
    `item ${entity.id} has a version that no edit produced`,
  );

  const replayedFields = Object.assign(
    {},
    ...history.map(({ payload }) => payload),
  );
  assert.deepEqual(
    summarizeItems([{ ...replayedFields, id: entity.id }]),
    summarizeItems([entity]),
  );
  assert.equal(history.at(-1).op === "delete", entity.deleted);
}

/** Asserts that whoever overwrote an applied note or geometry wrote it, saw it or has it under "Not sent". */
function assertNoUnseenOverwrite(
  entity,
  field,
  { actions, appliedEdits, phoneStates },
) {
  const values = appliedEdits
    .filter(
      ({ entityId, payload }) => entityId === entity.id && field in payload,
    )
    .map(({ payload }) => payload[field]);

  values.slice(1).forEach((newValue, previousIndex) => {
    const { phoneIndex } = actions.find(({ value }) =>
      isDeepStrictEqual(value, newValue),
    );
    const knownValues = [
      ...actions
        .filter((action) => action.phoneIndex === phoneIndex)
        .flatMap(({ value, seenValue }) => [value, seenValue]),
      ...phoneStates[phoneIndex].notices.map(
        ({ unsentEdit }) => unsentEdit?.payload[field],
      ),
    ];
    assert.ok(
      knownValues.some((value) =>
        isDeepStrictEqual(value, values[previousIndex]),
      ),
      `${field} ${JSON.stringify(values[previousIndex])} was overwritten unseen by phone ${phoneIndex}`,
    );
  });
}

function isSuperseded(action, { actions, sentEdits, appliedEdits }) {
  const laterOwnActions = actions
    .slice(actions.indexOf(action) + 1)
    .filter(({ phoneIndex }) => phoneIndex === action.phoneIndex);
  const isOverwritten = laterOwnActions.some(
    ({ field }) => field === action.field,
  );
  // An item that the server refused, and its author then deleted, rightly exists nowhere.
  const wasDeletedUnshared =
    appliedEdits.length === 0 &&
    (laterOwnActions.at(-1) ?? action).op === "delete";
  if (isOverwritten || wasDeletedUnshared) return true;

  // Only a name may lose to another phone without going under "Not sent".
  const sentEdit = sentEdits.find((edit) => carriesAction(edit, action));
  if (action.field !== "name" || !sentEdit) return false;
  return appliedEdits.some(
    (edit) =>
      "name" in edit.payload &&
      getFieldTime(edit, "name") >= getFieldTime(sentEdit, "name"),
  );
}

function classifyAction(action, itemHistory) {
  const { appliedEdits, notices, actions } = itemHistory;
  const appliedCount = appliedEdits.filter((edit) =>
    carriesAction(edit, action),
  ).length;
  assert.ok(
    action.op || appliedCount <= 1,
    `action was applied ${appliedCount} times: ${JSON.stringify(action)}`,
  );

  if (appliedCount > 0) return "applied once";
  if (
    notices.some(
      ({ unsentEdit }) => unsentEdit && carriesAction(unsentEdit, action),
    )
  )
    return "under Not sent";
  if (isSuperseded(action, itemHistory)) return "superseded";

  // An undo needs no request if the deletion never took effect. Any that did must be another's.
  const otherDeletions = actions.filter(
    ({ op, phoneIndex }) => op === "delete" && phoneIndex !== action.phoneIndex,
  );
  const appliedDeletions = appliedEdits.filter(({ op }) => op === "delete");
  if (
    action.op === "restore" &&
    appliedDeletions.length <= otherDeletions.length
  )
    return "superseded";

  return assert.fail(
    `action was lost: ${JSON.stringify({ action, ...itemHistory })}`,
  );
}

/**
 * Asserts that all phones equal the server and that no action was lost, judging only by network
 * traffic, the server's entities and what each phone shows. Returns each action's outcome.
 *
 * @param {{ actions: Action[], network: object, serverEntities: object[], phoneStates: { items: object[], notices: object[] }[] }} run
 */
export function verifyRun({ actions, network, serverEntities, phoneStates }) {
  const expectedItems = summarizeItems(
    serverEntities.filter(({ deleted }) => !deleted),
  );
  for (const { items } of phoneStates)
    assert.deepEqual(summarizeItems(items), expectedItems);

  const appliedEdits = listAppliedEdits(network);
  for (const entity of serverEntities) {
    assertHistoryMatches(entity, appliedEdits);
    for (const field of ["notes", "geometry"])
      assertNoUnseenOverwrite(entity, field, {
        actions,
        appliedEdits,
        phoneStates,
      });
  }

  return actions.map((action) => {
    const isForItem = ({ entityId }) => entityId === action.itemId;
    return classifyAction(action, {
      actions: actions.filter(({ itemId }) => itemId === action.itemId),
      sentEdits: network.sentEdits.filter(isForItem),
      appliedEdits: appliedEdits.filter(isForItem),
      notices: phoneStates[action.phoneIndex].notices.filter(
        (notice) => isForItem(notice) && !notice.isActorsWork,
      ),
    });
  });
}
