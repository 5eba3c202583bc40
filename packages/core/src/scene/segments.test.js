import assert from "node:assert/strict";
import { test } from "node:test";
import { buildSquareRing } from "./fixtures/scene-items.js";
import { findNearestSegment, findSelfCrossing } from "./segments.js";

const [A, B, C, D] = buildSquareRing(1);

test("a simple ring has no crossing", () => {
  assert.equal(findSelfCrossing([A, B, C, D, A]), null);
});

test("a repeated vertex is not a crossing", () => {
  assert.equal(findSelfCrossing([A, B, B, C, D, A]), null);
});

test("a ring with two vertices swapped crosses at its middle", () => {
  assert.deepEqual(findSelfCrossing([A, B, D, C, A]), [0, 0]);
});

test("a crossing is found across the antimeridian", () => {
  assert.deepEqual(
    findSelfCrossing([
      [179, 0],
      [-179, 0],
      [179, 2],
      [-179, 2],
      [179, 0],
    ]),
    [180, 1],
  );
});

test("findNearestSegment returns the index of the segment's first vertex", () => {
  assert.equal(findNearestSegment([A, B, C, D, A], [0, 1.2]).index, 2);
});
