import assert from "node:assert/strict";
import { test } from "node:test";
import { applyEdit } from "./apply-edit.js";

/** Applies `[userId, payload, replacedFields]` updates to an item that "creator" made. */
function applyUpdates(...updates) {
  const createEdit = { entity: "item", op: "create", payload: { notes: "A" } };

  return updates.reduce(
    (item, [userId, payload, replacedFields]) =>
      applyEdit({ op: "update", payload, replacedFields }, item, { userId }),
    applyEdit(createEdit, undefined, { userId: "creator" }),
  );
}

test("a replaced note is kept for its own author, not the item's last editor", () => {
  const { replacedVersions } = applyUpdates(
    ["writer", { notes: "B" }],
    ["renamer", { name: "Dam" }],
    ["replacer", { notes: "C" }, ["notes"]],
  );

  assert.deepEqual(replacedVersions, [
    {
      version: 3,
      authorId: "writer",
      replacedById: "replacer",
      payload: { notes: "B" },
    },
  ]);
});

test("a note that was never updated belongs to the item's creator", () => {
  const item = applyUpdates(["replacer", { notes: "B" }, ["notes"]]);

  assert.equal(item.replacedVersions[0].authorId, "creator");
});

test("an update with no replacedFields keeps no version", () => {
  const item = applyUpdates(["writer", { notes: "B" }]);

  assert.equal(item.replacedVersions, undefined);
});

test("an entity keeps its 4 newest replaced versions", () => {
  const { replacedVersions } = applyUpdates(
    ...[..."BCDEF"].map((notes) => ["replacer", { notes }, ["notes"]]),
  );

  assert.deepEqual(
    replacedVersions.map(({ payload }) => payload.notes),
    ["B", "C", "D", "E"],
  );
});
