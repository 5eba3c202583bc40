import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildSquare,
  buildSquareRing,
  buildView,
  convertToCoordinate,
} from "./fixtures/scene-items.js";
import { buildScene, createSceneIndex } from "./index.js";

const COLUMN_COUNT = 20;

/** Draws an area with `holeCount` holes of 6 pt on a grid, all in view. */
function drawArea(symbolCode, holeCount) {
  const item = buildSquare("fire", [170], { symbolCode });
  for (let index = 0; index < holeCount; index++) {
    const centreX = 16 * (index % COLUMN_COUNT) - 150;
    const centreY = 16 * Math.floor(index / COLUMN_COUNT) - 150;
    item.geometry.coordinates.push(
      buildSquareRing(3).map(([x, y]) =>
        convertToCoordinate([centreX + x, centreY + y]),
      ),
    );
  }
  return buildScene(createSceneIndex([item]), buildView());
}

const listGapTexts = ({ labels }) =>
  labels.map(({ text }) => text).filter((text) => text.includes("gap"));

test("200 holes are all cut out of an area's fill", () => {
  assert.equal(drawArea("aahs-burnt-area", 200).polygons[0].rings.length, 201);
});

test("a filled area counts the holes beyond its 288 largest", () => {
  assert.deepEqual(listGapTexts(drawArea("aahs-burnt-area", 300)), [
    "Zoom in for 12 more gaps",
  ]);
});

test("an unfilled area with 100 holes omits none", () => {
  assert.deepEqual(listGapTexts(drawArea("nwcg-ir-heat-perimeter", 100)), []);
});

test("an unfilled area counts the holes that get no outline", () => {
  assert.deepEqual(listGapTexts(drawArea("nwcg-ir-heat-perimeter", 200)), [
    "Zoom in for 70 more gaps",
  ]);
});
