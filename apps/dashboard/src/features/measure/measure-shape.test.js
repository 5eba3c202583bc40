import assert from "node:assert/strict";
import { test } from "node:test";
import { measureShape } from "./measure-shape.js";

const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = [
  { lat: 0, lon: 0 },
  { lat: 0, lon: 0.01 },
  { lat: 0.01, lon: 0.01 },
  { lat: 0.01, lon: 0 },
];

test("a line has its length and the bearing of its last leg", () => {
  const { values } = measureShape("line", [NORTH_WEST, SOUTH_WEST, SOUTH_EAST]);

  assert.deepEqual([Math.round(values.lengthM), values.bearingDeg], [2224, 90]);
});

test("a square of 0.01° at the equator is 124 ha", () => {
  const { values } = measureShape("polygon", [
    SOUTH_WEST,
    SOUTH_EAST,
    NORTH_EAST,
    NORTH_WEST,
  ]);

  assert.equal(Math.round(values.areaM2 / 10_000), 124);
});

test("an outline that crosses itself has no area", () => {
  const { values } = measureShape("polygon", [
    SOUTH_WEST,
    NORTH_EAST,
    SOUTH_EAST,
    NORTH_WEST,
  ]);

  assert.deepEqual(Object.keys(values), ["perimeterM"]);
});
