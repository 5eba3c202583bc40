import assert from "node:assert/strict";
import { test } from "node:test";
import { saveItems } from "./save-items.js";

const SUCCESS = { itemIds: [], failures: [], error: null };
const NETWORK_FAILURE = { ...SUCCESS, error: { code: "network_error" } };

async function saveTwoItems({
  creation,
  deletion = SUCCESS,
  signal = new AbortController().signal,
}) {
  const deletedIds = [];
  const itemEditor = {
    createItems: async () => ({ ...SUCCESS, ...creation }),
    async deleteCreatedItems(itemIds) {
      deletedIds.push(...itemIds);
      return deletion;
    },
  };
  const { status } = await saveItems(itemEditor, [{}, {}], { signal });
  return { status, deletedCount: deletedIds.length };
}

test("one refused item reverts the others", async () => {
  const creation = {
    itemIds: ["a"],
    failures: [{ index: 1, code: "item_limit" }],
  };

  assert.deepEqual(await saveTwoItems({ creation }), {
    status: "reverted",
    deletedCount: 1,
  });
});

test("cancelling reverts what was sent", async () => {
  assert.deepEqual(
    await saveTwoItems({
      creation: { itemIds: ["a"] },
      signal: AbortSignal.abort(),
    }),
    { status: "reverted", deletedCount: 1 },
  );
});

test("after a lost response, every item is deleted", async () => {
  assert.deepEqual(await saveTwoItems({ creation: NETWORK_FAILURE }), {
    status: "reverted",
    deletedCount: 2,
  });
});

test("a revert that fails is reported as interrupted", async () => {
  assert.equal(
    (
      await saveTwoItems({
        creation: NETWORK_FAILURE,
        deletion: NETWORK_FAILURE,
      })
    ).status,
    "interrupted",
  );
});
