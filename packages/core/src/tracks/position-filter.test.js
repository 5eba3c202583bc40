import assert from "node:assert/strict";
import { test } from "node:test";
import { createSimulatedWalk } from "@flankline/dev/fakes/simulated-walk.js";
import { measureDistanceM } from "../measurement/index.js";
import { startFilter, updateFilter } from "./position-filter.js";

const START = { lat: -33.65, lon: 150.35 };
const POOR_GPS = { start: START, accuracyM: 20, correlation: 0.98 };
const SEEDS = Array.from({ length: 20 }, (_, index) => 7001 + index);

const removeSpeed = (fix) => ({ ...fix, speed: null });

function filterPosition([firstFix, ...fixes]) {
  return fixes.reduce(updateFilter, startFilter(firstFix)).position;
}

function measureDriftM(earlierFixes, laterFixes) {
  return measureDistanceM(
    filterPosition(earlierFixes),
    filterPosition([...earlierFixes, ...laterFixes]),
  );
}

test("the position is held from the first fix that reports a stop", () => {
  for (const seed of SEEDS) {
    const walk = createSimulatedWalk({ ...POOR_GPS, seed });
    const walkFixes = walk.generateWalkFixes({ distanceM: 200 });

    assert.equal(
      measureDriftM(
        walkFixes,
        walk.generateStationaryFixes({ durationS: 600 }),
      ),
      0,
    );
  }
});

for (const [speedKind, speed] of [
  ["no reported speed", null],
  ["a false speed of 0.6 m/s", 0.6],
]) {
  test(`with ${speedKind}, the median error after a long stop is under 10 m`, () => {
    const errorsM = SEEDS.map((seed) => {
      const fixes = createSimulatedWalk({ ...POOR_GPS, seed })
        .generateStationaryFixes({ durationS: 600 })
        .map((fix) => ({ ...fix, speed }));
      return measureDistanceM(START, filterPosition(fixes));
    }).sort((first, second) => first - second);

    assert.ok(errorsM[SEEDS.length / 2] < 10);
  });
}

test("with no reported speed, a walk at 0.3 m/s is not a stop", () => {
  const fixes = createSimulatedWalk({
    ...POOR_GPS,
    errorScale: 0,
  }).generateWalkFixes({
    distanceM: 300,
    speedMps: 0.3,
  });

  const position = filterPosition(fixes.map(removeSpeed));

  assert.equal(Math.round(measureDistanceM(START, position)), 299);
});
