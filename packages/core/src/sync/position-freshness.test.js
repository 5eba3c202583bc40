import assert from "node:assert/strict";
import { test } from "node:test";
import { getPositionFreshness } from "./position-freshness.js";

for (const [ageMs, expected] of [
  [300_000, "live"],
  [300_001, "stale"],
  [3_600_000, "stale"],
  [3_600_001, "expired"],
]) {
  test(`a fix that is ${ageMs} ms old is ${expected}`, () => {
    assert.equal(getPositionFreshness(0, ageMs), expected);
  });
}
