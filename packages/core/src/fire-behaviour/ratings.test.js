import assert from "node:assert/strict";
import { test } from "node:test";
import {
  formatDangerIndex,
  getLegacyForestRating,
  getRating,
} from "./ratings.js";

test("a rating starts exactly at its lower bound", () => {
  assert.deepEqual([12, 24, 50, 100].map(getRating), [
    "moderate",
    "high",
    "extreme",
    "catastrophic",
  ]);
});

test("the rating is of the unrounded index", () => {
  assert.equal(getRating(23.6), "moderate");
});

test("an index of 30 was very high on the older scale", () => {
  assert.equal(getLegacyForestRating(30), "very-high");
});

test("the displayed index is rounded to one decimal", () => {
  assert.equal(formatDangerIndex(86.38), "86.4");
});

test("the displayed index never rounds up into the next rating", () => {
  assert.equal(formatDangerIndex(99.97), "99.9");
});
