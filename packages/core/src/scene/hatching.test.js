import assert from "node:assert/strict";
import { test } from "node:test";
import { buildSquareRing } from "./fixtures/scene-items.js";
import { traceHatching } from "./hatching.js";

const ONE_HORIZONTAL_ROW = { angleDeg: 0, spacingPt: 100 };

function listRowPositions(rings) {
  return traceHatching(rings, ONE_HORIZONTAL_ROW).map((trace) =>
    trace.filter(([, y]) => y === 0).map(([x]) => x),
  );
}

test("a hatch line runs across the polygon and back", () => {
  assert.deepEqual(listRowPositions([buildSquareRing(20)]), [
    [20, -20, 20, -20],
  ]);
});

test("one path stops at a hole, goes around it and resumes after it", () => {
  assert.deepEqual(
    listRowPositions([buildSquareRing(20), buildSquareRing(5)]),
    [[20, -20, -5, 5, 20, 5, -5, -20]],
  );
});
