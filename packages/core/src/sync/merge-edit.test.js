import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { mergeEdit } from "./merge-edit.js";

const buildPoint = (lon) => ({ type: "Point", coordinates: [lon, -33] });
const buildUpdate = (payload, updatedAt) => ({
  id: "edit-1",
  op: "update",
  baseVersion: 1,
  payload,
  updatedAt,
});
const buildEntity = (fields, fieldUpdatedAt) => ({
  version: 5,
  deleted: false,
  ...fields,
  fieldUpdatedAt,
});

test("a newer change is rebased on the server's version, without its id", () => {
  const { edit } = mergeEdit({
    edit: buildUpdate({ name: "Mine" }, 200),
    serverEntity: buildEntity({ name: "Theirs" }, { name: 100 }),
  });

  assert.deepEqual(edit, {
    op: "update",
    baseVersion: 5,
    payload: { name: "Mine" },
    updatedAt: 200,
  });
});

test("each field is decided by its own time", () => {
  const { edit, lostFields } = mergeEdit({
    edit: buildUpdate({ name: "Mine", notes: "Mine" }, 200),
    serverEntity: buildEntity(
      { name: "Theirs", notes: "Theirs" },
      { name: 100, notes: 300 },
    ),
  });

  assert.deepEqual([edit.payload, lostFields], [{ name: "Mine" }, ["notes"]]);
});

test("a coalesced edit's older field keeps its older time", () => {
  const { lostFields } = mergeEdit({
    edit: {
      ...buildUpdate({ name: "Mine", notes: "Mine" }, 300),
      fieldUpdatedAt: { name: 100 },
    },
    serverEntity: buildEntity({ name: "Theirs", notes: "" }, { name: 200 }),
  });

  assert.deepEqual(lostFields, ["name"]);
});

test("the server wins a tie", () => {
  const merge = mergeEdit({
    edit: buildUpdate({ name: "Mine" }, 100),
    serverEntity: buildEntity({ name: "Theirs" }, { name: 100 }),
  });

  assert.deepEqual(merge, {
    edit: null,
    lostFields: ["name"],
    reason: "superseded",
  });
});

test("a circle's centre is never combined with another edit's radius", () => {
  const { lostFields } = mergeEdit({
    edit: buildUpdate({ geometry: buildPoint(151), radiusM: 50 }, 200),
    serverEntity: buildEntity(
      { geometry: buildPoint(150), radiusM: 900 },
      { geometry: 100, radiusM: 300 },
    ),
  });

  assert.deepEqual(lostFields, ["geometry", "radiusM"]);
});

test("a change that the server already has is dropped without a notice", () => {
  const merge = mergeEdit({
    edit: buildUpdate({ geometry: buildPoint(150) }, 100),
    serverEntity: buildEntity({ geometry: buildPoint(150) }, { geometry: 200 }),
  });

  assert.deepEqual(merge, { edit: null, lostFields: [], reason: null });
});

test("the server's deletion wins over a newer change", () => {
  const merge = mergeEdit({
    edit: buildUpdate({ notes: "Mine" }, 900),
    serverEntity: buildEntity({ deleted: true }, { deleted: 100 }),
  });

  assert.deepEqual(merge, {
    edit: null,
    lostFields: ["notes"],
    reason: "deleted",
  });
});

test("the client's deletion wins over a newer change", () => {
  const { edit, reason } = mergeEdit({
    edit: { op: "delete", payload: {}, updatedAt: 100 },
    serverEntity: buildEntity({}, { name: 900 }),
  });

  assert.deepEqual(
    [edit.op, edit.baseVersion, reason],
    ["delete", 5, "deletion_kept"],
  );
});

test("an undo does not reverse a later deletion", () => {
  const merge = mergeEdit({
    edit: { op: "restore", payload: {}, updatedAt: 100 },
    serverEntity: buildEntity({ deleted: true }, { deleted: 200 }),
  });

  assert.deepEqual([merge.edit, merge.reason], [null, "deleted"]);
});

test("every field ends with its newest value, in any order of arrival", () => {
  const fields = ["name", "notes", "colour"];
  const changeArbitrary = fc.record({
    time: fc.integer({ min: 1, max: 50 }),
    fields: fc.subarray(fields),
  });

  function assertNewestWins(changes) {
    const serverEntity = buildEntity({ name: 0, notes: 0, colour: 0 }, {});
    for (const change of changes) {
      const payload = Object.fromEntries(
        change.fields.map((field) => [field, change.time]),
      );
      const { edit } = mergeEdit({
        edit: buildUpdate(payload, change.time),
        serverEntity,
      });
      Object.assign(serverEntity, edit?.payload);
      Object.assign(serverEntity.fieldUpdatedAt, edit?.payload);
    }

    for (const field of fields) {
      const times = changes
        .filter((change) => change.fields.includes(field))
        .map(({ time }) => time);
      assert.equal(serverEntity[field], Math.max(0, ...times));
    }
  }

  fc.assert(fc.property(fc.array(changeArbitrary), assertNewestWins), {
    seed: 1,
  });
});
