import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildLine,
  buildPoint,
  buildSquare,
  convertToCoordinate,
  ZOOM,
} from "./fixtures/scene-items.js";
import { createSceneIndex, findItemsAt } from "./index.js";

function findIdsAt(point, items) {
  const [lon, lat] = convertToCoordinate(point);
  return findItemsAt(createSceneIndex(items), {
    position: { lat, lon },
    zoom: ZOOM,
  }).map(({ id }) => id);
}

test("overlapping items are listed nearest first", () => {
  assert.deepEqual(
    findIdsAt(
      [0, 0],
      [buildPoint("dam", [0, 20]), buildLine("trail", [-90, 5], [90, 5])],
    ),
    ["trail", "dam"],
  );
});

test("a tap more than 24 points from a line misses it", () => {
  assert.deepEqual(
    findIdsAt([0, 26], [buildLine("trail", [-90, 0], [90, 0])]),
    [],
  );
});

test("a point inside an area is found without the area", () => {
  assert.deepEqual(
    findIdsAt(
      [0, 0],
      [buildSquare("fire", [100]), buildPoint("origin", [0, 0])],
    ),
    ["origin"],
  );
});

test("nested areas are listed smallest first", () => {
  assert.deepEqual(
    findIdsAt(
      [0, 0],
      [buildSquare("sector", [300]), buildSquare("fire", [100])],
    ),
    ["fire", "sector"],
  );
});

test("a tap in a hole misses the area", () => {
  assert.deepEqual(findIdsAt([0, 0], [buildSquare("fire", [200, 60])]), []);
});

test("an area smaller than a point on screen can be tapped", () => {
  assert.deepEqual(findIdsAt([3, 3], [buildSquare("shed", [0.1])]), ["shed"]);
});

test("a label is hit along its whole text", () => {
  assert.deepEqual(
    findIdsAt(
      [60, 0],
      [buildPoint("Northern division boundary", [0, 0], { type: "label" })],
    ),
    ["Northern division boundary"],
  );
});
