import assert from "node:assert/strict";
import { test } from "node:test";
import { listOverwriteNotices } from "./replaced-work.js";

const SERVER_ITEM = {
  name: "Dam",
  notes: "Full",
  version: 3,
  updatedById: "replacer",
  updatedByName: "Ridge 2",
  replacedVersions: [
    {
      version: 2,
      authorId: "author",
      replacedById: "replacer",
      payload: { notes: "Dry" },
    },
  ],
};

const listNotices = (base, userId = "author") =>
  listOverwriteNotices({ entity: "item", base }, SERVER_ITEM, userId);

test("the author of a replaced note gets a notice that holds it", () => {
  assert.deepEqual(listNotices({ version: 2 }), [
    {
      reason: "overwritten",
      actorName: "Ridge 2",
      fields: { name: "Dam", notes: "Dry" },
      unsentEdit: { op: "update", payload: { notes: "Dry" } },
    },
  ]);
});

test("another member gets no notice of a replaced note", () => {
  assert.deepEqual(listNotices({ version: 2 }, "other"), []);
});

test("a replacement that the phone has already received is not reported again", () => {
  assert.deepEqual(listNotices({ version: 3 }), []);
});

test("a first download reports no past replacement", () => {
  assert.deepEqual(listNotices(null), []);
});
