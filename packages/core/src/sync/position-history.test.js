import assert from "node:assert/strict";
import { test } from "node:test";
import { splitHistoryAtGaps } from "./position-history.js";

const POINTS = [{ t: 0 }, { t: 15_000 }, { t: 615_000 }];

test("ten minutes without a fix start a new segment", () => {
  assert.deepEqual(splitHistoryAtGaps(POINTS, 1_000), [
    [{ t: 0 }, { t: 15_000 }],
    [{ t: 615_000 }],
  ]);
});

test("the server's thinning is not mistaken for a gap", () => {
  assert.equal(splitHistoryAtGaps(POINTS, 600_000).length, 1);
});
