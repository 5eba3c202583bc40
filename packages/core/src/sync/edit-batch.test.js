import assert from "node:assert/strict";
import { test } from "node:test";
import { selectEditBatch } from "./edit-batch.js";

function selectEntityIds(entityIds, limits) {
  const edits = entityIds
    .map((entityId, queueIndex) => ({ entityId, queueIndex, payload: {} }))
    .reverse();
  return selectEditBatch(edits, {
    maxEditCount: 10,
    maxBytes: 100_000,
    ...limits,
  }).map(({ entityId }) => entityId);
}

test("a batch is the start of the queue, in order", () => {
  assert.deepEqual(selectEntityIds(["a", "b", "c"], { maxEditCount: 2 }), [
    "a",
    "b",
  ]);
});

test("a batch ends before an entity's second edit", () => {
  assert.deepEqual(selectEntityIds(["a", "b", "a", "c"]), ["a", "b"]);
});

test("an edit larger than maxBytes is sent alone", () => {
  assert.deepEqual(selectEntityIds(["a", "b"], { maxBytes: 1 }), ["a"]);
});
