import assert from "node:assert/strict";
import { test } from "node:test";
import { findWindChanges } from "./weather.js";

const HOUR_MS = 3_600_000;

function listChangeHours(directionsDeg, windSpeedKmh = 30) {
  const steps = directionsDeg.map((windFromDeg, hour) => ({
    time: hour * HOUR_MS,
    windFromDeg,
    windSpeedKmh,
  }));
  return findWindChanges(steps).map(({ after }) => after.time / HOUR_MS);
}

test("a north-westerly turning south-westerly is one wind change", () => {
  assert.deepEqual(listChangeHours([315, 315, 225, 225, 220]), [2]);
});

test("a turn spread over three hours is a wind change", () => {
  assert.deepEqual(listChangeHours([315, 298, 281, 264]), [3]);
});

test("a small turn across north is not a wind change", () => {
  assert.deepEqual(listChangeHours([350, 10, 355]), []);
});

test("a light, variable wind has no wind change", () => {
  assert.deepEqual(listChangeHours([0, 90, 180], 4), []);
});
