import assert from "node:assert/strict";
import { test } from "node:test";
import { formatAge, formatDateTime, formatDuration } from "./time.js";

const NOW_MS = new Date(2026, 9, 17, 14, 32).getTime();

test("formatDateTime omits today's date", () => {
  assert.equal(formatDateTime(new Date(2026, 9, 17, 6, 5), NOW_MS), "06:05");
});

test("formatDateTime gives the year of an earlier year", () => {
  assert.equal(
    formatDateTime(new Date(2025, 9, 17, 6, 5), NOW_MS),
    "17 Oct 2025 06:05",
  );
});

test("formatDuration shows hours from one hour", () => {
  assert.equal(formatDuration(3_725_000), "1:02:05");
});

test("formatAge rounds down to whole minutes", () => {
  assert.equal(formatAge(779_000), "12 min");
});
