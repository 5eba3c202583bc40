import assert from "node:assert/strict";
import { test } from "node:test";
import { createItemEditor } from "./item-edits.js";

const ITEM = {
  id: "item-1",
  version: 1,
  type: "point",
  geometry: { type: "Point", coordinates: [150, -33] },
  name: "Dam",
  notes: "",
};

/** An editor at time 1000, whose server gives `firstResults` and then applies everything. */
function createEditor(...firstResults) {
  const batches = [];
  async function pushEdits(mapId, edits) {
    batches.push(edits);
    return {
      results: edits.map(() => firstResults.shift() ?? { status: "applied" }),
    };
  }
  return {
    batches,
    ...createItemEditor({
      apiClient: { pushEdits },
      mapId: "map-1",
      getServerTime: () => 1000,
    }),
  };
}

function buildConflict(fields) {
  return {
    status: "conflict",
    entity: { ...ITEM, version: 2, updatedByName: "Ridge 2", ...fields },
  };
}

test("an update that conflicts on another field is resent on the new version", async () => {
  const { batches, updateItem } = createEditor(
    buildConflict({ name: "Big dam", fieldUpdatedAt: { name: 2000 } }),
  );

  await updateItem(ITEM, { name: "Dam", notes: "Dry" });

  const [{ baseVersion, payload }] = batches[1];
  assert.deepEqual(
    { baseVersion, payload },
    { baseVersion: 2, payload: { notes: "Dry" } },
  );
});

test("an update of a deleted item returns the deleted copy", async () => {
  const { updateItem } = createEditor(buildConflict({ deleted: true }));

  const conflict = await updateItem(ITEM, { notes: "Dry" });

  assert.equal(conflict.serverItem.deleted, true);
});

test("an update is not saved over a note that a crew wrote meanwhile", async () => {
  const { batches, updateItem } = createEditor(
    buildConflict({ notes: "Full" }),
  );

  const conflict = await updateItem(ITEM, { name: "Big dam", notes: "Dry" });

  assert.deepEqual([conflict.fields, batches.length], [["notes"], 1]);
});

test("an update that the server already has is no conflict", async () => {
  const { updateItem } = createEditor(buildConflict({ notes: "Dry" }));

  assert.equal(await updateItem(ITEM, { notes: "Dry" }), null);
});

test("an import is sent in batches of 1000", async () => {
  const { batches, createItems } = createEditor();

  await createItems(Array(1500).fill({ ...ITEM, id: undefined }));

  assert.deepEqual(
    batches.map((batch) => batch.length),
    [1000, 500],
  );
});

test("an import reports a refused item by its own index, whatever track chunks came before", async () => {
  const { createItems } = createEditor(
    { status: "applied" },
    { status: "applied" },
    { status: "rejected", code: "item_limit" },
  );

  const result = await createItems([
    { ...ITEM, trackSegments: [[{ lat: -33, lon: 150, t: 1 }]] },
    { ...ITEM, id: "item-2" },
  ]);

  assert.deepEqual(result, {
    itemIds: ["item-1"],
    failures: [{ index: 1, code: "item_limit" }],
    error: null,
  });
});

test("undoing an import deletes its track chunks too", async () => {
  const { batches, createItems, deleteCreatedItems } = createEditor();
  const { itemIds } = await createItems([
    { ...ITEM, trackSegments: [[{ lat: -33, lon: 150, t: 1 }]] },
  ]);

  await deleteCreatedItems(itemIds);

  assert.deepEqual(
    batches[1].map(({ op, entity }) => `${op} ${entity}`),
    ["delete item", "delete trackChunk"],
  );
});
