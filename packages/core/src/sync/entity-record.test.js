import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { buildEntityFields } from "./entity-fields.js";
import {
  queueEdit,
  receiveServerEntity,
  resolveRecord,
} from "./entity-record.js";

const RECORD = {
  id: "item-1",
  entity: "item",
  base: { name: "Dam", deleted: false, version: 3, sequence: 9 },
  edits: [],
};

const buildEdit = (fields) => ({
  op: "update",
  payload: {},
  baseVersion: 3,
  updatedAt: 100,
  attempts: 0,
  ...fields,
});

test("two unsent updates become one that keeps each field's time", () => {
  const edits = [
    buildEdit({ payload: { name: "A" } }),
    buildEdit({ payload: { notes: "B" }, updatedAt: 200 }),
  ];

  assert.deepEqual(edits.reduce(queueEdit, RECORD).edits, [
    buildEdit({
      payload: { name: "A", notes: "B" },
      seenFields: {},
      replacedFields: [],
      updatedAt: 200,
      fieldUpdatedAt: { name: 100 },
    }),
  ]);
});

test("two unsent updates of a note remember the note before the first", () => {
  const edits = [
    buildEdit({ payload: { notes: "B" }, seenFields: { notes: "A" } }),
    buildEdit({ payload: { notes: "C" }, seenFields: { notes: "B" } }),
  ];

  const [{ seenFields }] = edits.reduce(queueEdit, RECORD).edits;

  assert.deepEqual(seenFields, { notes: "A" });
});

test("an edit that was sent is never changed", () => {
  const edits = [
    buildEdit({ payload: { name: "A" }, attempts: 1 }),
    buildEdit({ payload: { name: "B" } }),
  ];

  assert.deepEqual(edits.reduce(queueEdit, RECORD).edits, edits);
});

test("undoing an unsent deletion leaves nothing to send", () => {
  const edits = [buildEdit({ op: "delete" }), buildEdit({ op: "restore" })];

  assert.deepEqual(edits.reduce(queueEdit, RECORD).edits, []);
});

test("a pull keeps a pending edit on top, with its base version", () => {
  const record = queueEdit(RECORD, buildEdit({ payload: { name: "Mine" } }));

  const pulledRecord = receiveServerEntity(record, {
    name: "Theirs",
    version: 4,
    sequence: 10,
  });

  assert.deepEqual(
    [resolveRecord(pulledRecord).name, pulledRecord.edits[0].baseVersion],
    ["Mine", 3],
  );
});

test("an older server copy is ignored", () => {
  assert.equal(
    receiveServerEntity(RECORD, { name: "Old", version: 2, sequence: 4 }),
    RECORD,
  );
});

test("coalescing never changes what the user sees", () => {
  const editsArbitrary = fc.array(
    fc
      .record({
        payload: fc.record(
          { name: fc.string(), notes: fc.string() },
          { requiredKeys: [] },
        ),
        attempts: fc.constantFrom(0, 0, 1),
      })
      .map(buildEdit),
  );
  const getFields = (record) =>
    buildEntityFields("item", resolveRecord(record));

  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      assert.deepEqual(
        getFields(edits.reduce(queueEdit, RECORD)),
        getFields({ ...RECORD, edits }),
      );
    }),
    { seed: 1 },
  );
});
