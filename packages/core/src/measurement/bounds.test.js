import assert from "node:assert/strict";
import { test } from "node:test";
import {
  containsPosition,
  getBoundsCentre,
  getCoordinateBounds,
  intersectsBounds,
} from "./bounds.js";

const FIJI_BOUNDS = [177, -20, -179, -16];

test("getCoordinateBounds takes the short way across the antimeridian", () => {
  assert.deepEqual(
    getCoordinateBounds([
      [177, -20],
      [-179, -16],
    ]),
    FIJI_BOUNDS,
  );
});

test("getBoundsCentre lies inside bounds that cross the antimeridian", () => {
  assert.deepEqual(getBoundsCentre(FIJI_BOUNDS), { lat: -18, lon: 179 });
});

test("containsPosition accepts a position east of the antimeridian", () => {
  assert.equal(containsPosition(FIJI_BOUNDS, { lat: -18, lon: -179.5 }), true);
});

test("containsPosition rejects the far side of the globe", () => {
  assert.equal(containsPosition(FIJI_BOUNDS, { lat: -18, lon: 0 }), false);
});

test("intersectsBounds accepts bounds that enclose the other", () => {
  assert.equal(
    intersectsBounds([150, -34, 151, -33], [-180, -85, 180, 85]),
    true,
  );
});

test("intersectsBounds rejects bounds that share only longitudes", () => {
  assert.equal(
    intersectsBounds([150, -34, 151, -33], [150, -30, 151, -29]),
    false,
  );
});
