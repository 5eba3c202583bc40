import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { formatTimestamp } from "./format-timestamp.js";

test("formats any time as toISOString does", () =>
  fc.assert(
    fc.property(fc.date({ noInvalidDate: true }), (date) => {
      assert.equal(formatTimestamp(date.getTime()), date.toISOString());
    }),
    { seed: 1, numRuns: 2000 },
  ));

test("the date changes at midnight UTC", () => {
  const midnightMs = Date.UTC(2027, 0, 1);

  assert.deepEqual([midnightMs - 1, midnightMs].map(formatTimestamp), [
    "2026-12-31T23:59:59.999Z",
    "2027-01-01T00:00:00.000Z",
  ]);
});

test("drops the fraction of a millisecond that iOS gives a fix", () => {
  assert.equal(
    formatTimestamp(1_792_207_920_123.9),
    "2026-10-17T03:32:00.123Z",
  );
});
