import assert from "node:assert/strict";
import { test } from "node:test";
import { computeBackoffMs } from "./backoff.js";

test("the delay doubles up to five minutes", () => {
  const delaysMs = [1, 2, 3, 10, 5000].map((attemptCount) =>
    computeBackoffMs(attemptCount, () => 1),
  );

  assert.deepEqual(delaysMs, [1_000, 2_000, 4_000, 300_000, 300_000]);
});

test("jitter takes off at most half of the delay", () => {
  assert.equal(
    computeBackoffMs(3, () => 0),
    2_000,
  );
});
