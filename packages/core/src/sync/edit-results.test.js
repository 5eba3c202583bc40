import assert from "node:assert/strict";
import { test } from "node:test";
import { rejectPendingEdits, settleEdit } from "./edit-results.js";
import { queueEdit } from "./entity-record.js";

const createId = () => "new-id";
const buildEdit = (payload, fields) => ({
  id: "old-id",
  entity: "item",
  op: "update",
  payload,
  baseVersion: 1,
  updatedAt: 200,
  ...fields,
});
const buildRecord = (edits, base = { name: "Dam", version: 1 }) => ({
  id: "item-1",
  entity: "item",
  base,
  edits,
});

test("an acknowledgement rebases the next edit on the confirmed version", () => {
  const record = buildRecord([
    buildEdit({ name: "A" }),
    buildEdit({ name: "B" }),
  ]);

  const { base, edits } = settleEdit(record, {
    status: "applied",
    version: 2,
  }).record;

  assert.deepEqual([base.name, edits[0].baseVersion], ["A", 2]);
});

test("a late acknowledgement does not undo a newer pulled copy", () => {
  const record = buildRecord([buildEdit({ name: "Mine" })], {
    name: "Theirs",
    version: 3,
  });

  assert.equal(
    settleEdit(record, { status: "applied", version: 2 }).record.base.name,
    "Theirs",
  );
});

test("a merged edit gets a new id", () => {
  const entity = { name: "Dam", version: 2, fieldUpdatedAt: {} };

  const { record } = settleEdit(
    buildRecord([buildEdit({ name: "A" })]),
    { status: "conflict", entity },
    createId,
  );

  assert.equal(record.edits[0].id, "new-id");
});

test("a conflict also merges the edits queued behind the stale one", () => {
  const record = buildRecord([
    buildEdit({ name: "A" }),
    buildEdit({ notes: "Older" }),
  ]);
  const entity = {
    name: "Dam",
    notes: "Newer",
    version: 2,
    fieldUpdatedAt: { notes: 300 },
  };

  const { notices } = settleEdit(
    record,
    { status: "conflict", entity },
    createId,
  );

  assert.deepEqual(
    notices.map(({ unsentEdit }) => unsentEdit.payload),
    [{ notes: "Older" }],
  );
});

test("a rejected update does not remove the edits behind it", () => {
  const record = buildRecord([
    buildEdit({ name: "A" }),
    buildEdit({ notes: "B" }),
  ]);

  const { edits } = settleEdit(record, {
    status: "rejected",
    code: "invalid_edit",
  }).record;

  assert.deepEqual(
    edits.map(({ payload }) => payload),
    [{ notes: "B" }],
  );
});

test("a rejected create is kept with the changes made to it since", () => {
  const record = buildRecord(
    [buildEdit({ name: "A" }, { op: "create" }), buildEdit({ notes: "B" })],
    null,
  );

  const notices = rejectPendingEdits(record, "item_limit");

  assert.deepEqual(
    notices.map(({ unsentEdit }) => unsentEdit),
    [{ op: "create", payload: { name: "A", notes: "B" } }],
  );
});

function listKeptEdits(edits, serverFields) {
  const entity = { version: 2, fieldUpdatedAt: {}, ...serverFields };
  const { notices } = settleEdit(
    buildRecord(edits),
    { status: "conflict", entity },
    createId,
  );
  return notices.map(({ unsentEdit }) => unsentEdit);
}

const NOTE_EDIT = buildEdit(
  { notes: "Mine" },
  { seenFields: { notes: "Seen" } },
);

test("a note that a newer edit replaces unseen is kept", () => {
  assert.deepEqual(listKeptEdits([NOTE_EDIT], { notes: "Theirs" }), [
    { op: "update", payload: { notes: "Theirs" } },
  ]);
});

test("a note that its replacement's author saw is not kept", () => {
  assert.deepEqual(listKeptEdits([NOTE_EDIT], { notes: "Seen" }), []);
});

test("a change that loses to the user's deletion can be restored", () => {
  assert.deepEqual(listKeptEdits([buildEdit({}, { op: "delete" })]), [
    { op: "restore", payload: {} },
  ]);
});

test("a stale deletion that the user undid gives no notice", () => {
  const edits = ["delete", "restore"].map((op) => buildEdit({}, { op }));

  assert.deepEqual(listKeptEdits(edits), []);
});

test("undoing the deletion of an item that the server refused creates it again", () => {
  const { record } = settleEdit(
    buildRecord(
      [
        buildEdit({ name: "A" }, { op: "create" }),
        buildEdit({}, { op: "delete" }),
      ],
      null,
    ),
    { status: "rejected", code: "item_limit" },
  );

  const [{ op, payload }] = queueEdit(record, { op: "restore" }).edits;

  assert.deepEqual([op, payload], ["create", { name: "A" }]);
});
