import assert from "node:assert/strict";
import { test } from "node:test";
import {
  applyLayerChoices,
  DEFAULT_CHOICES,
  listImportLayers,
  listSymbolOptions,
} from "./import-layers.js";

const HUT = {
  type: "point",
  layerName: "Assets",
  name: "Hut",
  sourceAttributes: { NAME: "Hut", LOT: 12 },
};
const TRAIL = {
  type: "line",
  layerName: "Assets",
  name: "Trail",
  sourceAttributes: {},
};

test("a layer of mixed geometry is listed once for each kind", () => {
  assert.deepEqual(
    listImportLayers([HUT, TRAIL, HUT]).map(({ key, items }) => [
      key,
      items.length,
    ]),
    [
      ["point/Assets", 2],
      ["line/Assets", 1],
    ],
  );
});

test("a numeric field can give the names", () => {
  const [layer] = listImportLayers([HUT]);

  assert.equal(
    applyLayerChoices(layer, { ...DEFAULT_CHOICES, nameField: "LOT" })[0].name,
    "12",
  );
});

test("a symbol is offered in each of its statuses", () => {
  const labels = listSymbolOptions("AAHS", "line").map(({ label }) => label);

  assert.deepEqual(
    labels.filter((label) => label.startsWith("Fire Edge")),
    ["Fire Edge (active)", "Fire Edge (contained)", "Fire Edge (predicted)"],
  );
});
