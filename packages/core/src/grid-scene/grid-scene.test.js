import assert from "node:assert/strict";
import { test } from "node:test";
import { buildGridScene } from "./index.js";

const VIEW = {
  centre: { lat: -33.65, lon: 150.35 },
  zoom: 14,
  headingDeg: 0,
  bounds: [150.3333, -33.6786, 150.3667, -33.6214],
  widthPt: 390,
  heightPt: 800,
  padding: { top: 100, bottom: 100 },
};

const buildScene = (viewChanges) =>
  buildGridScene({
    view: { ...VIEW, ...viewChanges },
    gridSystem: "mga2020",
    tone: "light",
  });
const findLabelLat = (scene, text) =>
  scene.labels.find((label) => label.text === text).coordinate[1].toFixed(3);

test("easting labels run along the top of a north-up map", () => {
  assert.equal(findLabelLat(buildScene(), "54"), "-33.633");
});

test("easting labels run through the centre of a rotated map", () => {
  assert.equal(findLabelLat(buildScene({ headingDeg: 40 }), "54"), "-33.650");
});

test("a view too wide to name its 100 km squares has no grid", () => {
  assert.deepEqual(buildScene({ zoom: 6 }), {});
});

test("of two labels that meet in a corner, only one is drawn", () => {
  const { labels } = buildScene({ centre: { lat: -33.6528, lon: 150.352 } });

  const cornerTexts = labels
    .map(({ text }) => text)
    .filter((text) => ["53", "75"].includes(text));

  assert.deepEqual(cornerTexts, ["53"]);
});
