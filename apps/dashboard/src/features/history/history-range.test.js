import assert from "node:assert/strict";
import { test } from "node:test";
import { listAxisTicks, resolveRange } from "./history-range.js";

process.env.TZ = "Australia/Adelaide";

test("a duration ends at the given time", () => {
  assert.deepEqual(resolveRange("12h", 50_000_000), {
    from: 6_800_000,
    to: 50_000_000,
  });
});

test("the day on which daylight saving starts has 23 hours", () => {
  const { from, to } = resolveRange("2026-10-04");

  assert.equal((to - from) / 3_600_000, 23);
});

test("an unknown range from the URL means two hours", () => {
  assert.deepEqual(resolveRange("2026-13-45", 7_200_000), {
    from: 0,
    to: 7_200_000,
  });
});

test("axis ticks fall on round local hours in a half-hour time zone", () => {
  const { times } = listAxisTicks(resolveRange("2026-10-17"));

  assert.deepEqual(
    times.slice(0, 3).map((time) => new Date(time).toTimeString().slice(0, 5)),
    ["00:00", "03:00", "06:00"],
  );
});
