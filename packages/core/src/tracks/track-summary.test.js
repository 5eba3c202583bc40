import assert from "node:assert/strict";
import { test } from "node:test";
import { createSimulatedWalk } from "@flankline/dev/fakes/simulated-walk.js";
import fc from "fast-check";
import { computeDestination } from "../measurement/index.js";
import {
  appendFixes,
  closeSegment,
  EMPTY_TRACK_SUMMARY,
} from "./track-summary.js";

const START = { lat: -33.65, lon: 150.35 };

function buildFix({ atS, northM = 0, acc = 4 }) {
  return {
    ...computeDestination(START, northM, 0),
    alt: 900,
    t: atS * 1000,
    acc,
  };
}

function listRecordedSeconds(fixes) {
  return appendFixes(EMPTY_TRACK_SUMMARY, fixes.map(buildFix)).points.map(
    (point) => point.t / 1000,
  );
}

function measureTrackM(fixes) {
  return closeSegment(appendFixes(EMPTY_TRACK_SUMMARY, fixes).summary).summary
    .lengthM;
}

function assertBetween(value, min, max) {
  assert.ok(
    value >= min && value <= max,
    `expected ${min} to ${max}, got ${value}`,
  );
}

test("records a point every 5 s", () => {
  const fixes = [0, 2, 4.9, 5, 9, 10].map((atS) => ({ atS }));

  assert.deepEqual(listRecordedSeconds(fixes), [0, 5, 10]);
});

test("records a point after 10 m, before 5 s have passed", () => {
  const fixes = [{ atS: 0 }, { atS: 1, northM: 9.9 }, { atS: 2, northM: 10.1 }];

  assert.deepEqual(listRecordedSeconds(fixes), [0, 2]);
});

test("drops a fix whose accuracy is worse than 50 m", () => {
  assert.deepEqual(
    listRecordedSeconds([
      { atS: 0, acc: 50.1 },
      { atS: 5, acc: 50 },
    ]),
    [5],
  );
});

test("drops a fix whose accuracy is negative or missing", () => {
  assert.deepEqual(
    listRecordedSeconds([
      { atS: 0, acc: -1 },
      { atS: 5, acc: null },
    ]),
    [],
  );
});

test("drops a fix that is delivered again", () => {
  const fixes = [
    { atS: 0 },
    { atS: 5, northM: 30 },
    { atS: 0 },
    { atS: 5, northM: 30 },
  ];

  assert.deepEqual(listRecordedSeconds(fixes), [0, 5]);
});

test("keeps recording after the clock is set back", () => {
  assert.deepEqual(
    listRecordedSeconds([{ atS: 3600 }, { atS: 5 }, { atS: 10 }]),
    [3600, 5, 10],
  );
});

test("a gap of over two minutes starts a segment and adds no length", () => {
  const { summary } = appendFixes(EMPTY_TRACK_SUMMARY, [
    buildFix({ atS: 0 }),
    buildFix({ atS: 121, northM: 500 }),
  ]);

  assert.deepEqual([summary.segmentCount, summary.lengthM], [2, 0]);
});

test("a pause starts a segment and adds no length", () => {
  const paused = closeSegment(
    appendFixes(EMPTY_TRACK_SUMMARY, [buildFix({ atS: 0 })]).summary,
  ).summary;

  const { summary } = appendFixes(paused, [buildFix({ atS: 20, northM: 500 })]);

  assert.deepEqual([summary.segmentCount, summary.lengthM], [2, 0]);
});

test("a segment with no movement is not counted as moving", () => {
  const fixes = [
    { atS: 0 },
    { atS: 600 },
    { atS: 605, northM: 50 },
    { atS: 610, northM: 100 },
  ];

  assert.equal(
    appendFixes(EMPTY_TRACK_SUMMARY, fixes.map(buildFix)).summary
      .movingSegmentCount,
    1,
  );
});

test("a pause records the latest fix as the segment's end", () => {
  const { summary } = appendFixes(EMPTY_TRACK_SUMMARY, [
    buildFix({ atS: 0 }),
    buildFix({ atS: 3, northM: 4 }),
  ]);

  assert.deepEqual(
    closeSegment(summary).points.map((point) => point.t),
    [3000],
  );
});

for (const [errorKind, correlation] of [
  ["scattered", 0],
  ["drifting", 0.98],
]) {
  test(`a 200 m walk measures 180 to 220 m with ${errorKind} error`, () => {
    for (let seed = 1; seed <= 20; seed++) {
      const fixes = createSimulatedWalk({
        seed,
        correlation,
      }).generateWalkFixes({
        distanceM: 200,
      });

      assertBetween(measureTrackM(fixes), 180, 220);
    }
  });

  test(`ten minutes standing still measures under 20 m with ${errorKind} error`, () => {
    for (let seed = 1; seed <= 20; seed++) {
      const fixes = createSimulatedWalk({
        seed,
        correlation,
        accuracyM: 10,
      }).generateStationaryFixes({ durationS: 600 });

      assertBetween(measureTrackM(fixes), 0, 20);
    }
  });

  test(`ten minutes standing still after a walk adds under 20 m with ${errorKind} error`, () => {
    for (let seed = 1; seed <= 20; seed++) {
      const walk = createSimulatedWalk({ seed, correlation, accuracyM: 15 });
      const walkFixes = walk.generateWalkFixes({ distanceM: 200 });
      const allFixes = [
        ...walkFixes,
        ...walk.generateStationaryFixes({ durationS: 600 }),
      ];

      assertBetween(
        measureTrackM(allFixes) - measureTrackM(walkFixes),
        -20,
        20,
      );
    }
  });
}

test("noise in the speed of a phone that is standing still is not movement", () => {
  const walk = createSimulatedWalk({ correlation: 0.98, accuracyM: 10 });
  const walkFixes = [
    ...walk.generateWalkFixes({ distanceM: 200 }),
    ...walk.generateStationaryFixes({ durationS: 10 }),
  ];
  const noisyFixes = walk
    .generateStationaryFixes({ durationS: 600 })
    .map((fix, index) => ({ ...fix, speed: 0.6 * (index % 2) }));

  assert.equal(
    measureTrackM([...walkFixes, ...noisyFixes]),
    measureTrackM(walkFixes),
  );
});

test("one fix that jumps 300 m adds no length", () => {
  const fixes = createSimulatedWalk().generateWalkFixes({ distanceM: 200 });
  fixes[70] = { ...fixes[70], ...computeDestination(fixes[70], 300, 0) };

  assertBetween(measureTrackM(fixes), 180, 220);
});

test("a poor first fix is not the start of a movement", () => {
  const laterFixes = Array.from({ length: 60 }, (_, index) =>
    buildFix({ atS: index + 1 }),
  );

  assert.equal(
    measureTrackM([buildFix({ atS: 0, northM: 45, acc: 40 }), ...laterFixes]),
    0,
  );
});

test("a crew that slows to 0.2 m/s is still measured", () => {
  const walk = createSimulatedWalk();
  const fixes = [
    ...walk.generateWalkFixes({ distanceM: 100 }),
    ...walk.generateWalkFixes({ distanceM: 400, speedMps: 0.2 }),
  ];

  assertBetween(measureTrackM(fixes), 460, 540);
});

test("a flight at 120 m/s is followed", () => {
  const fixes = createSimulatedWalk().generateWalkFixes({
    distanceM: 12_000,
    speedMps: 120,
  });

  assertBetween(measureTrackM(fixes), 11_800, 12_000);
});

test("a phone that always reports a speed of 0 still measures a walk", () => {
  const fixes = createSimulatedWalk().generateWalkFixes({ distanceM: 200 });

  assertBetween(
    measureTrackM(fixes.map((fix) => ({ ...fix, speed: 0 }))),
    180,
    220,
  );
});

test("a 4 km drive with right-angle bends measures within 2%", () => {
  const drive = createSimulatedWalk();
  const fixes = [0, 90, 0, 90, 0, 90, 0, 90].flatMap((bearingDeg) =>
    drive.generateWalkFixes({ distanceM: 500, bearingDeg, speedMps: 15 }),
  );

  assertBetween(measureTrackM(fixes), 3920, 4080);
});

test("a walk across the antimeridian keeps its length", () => {
  const fixes = createSimulatedWalk({
    start: { lat: -16.8, lon: 179.999 },
  }).generateWalkFixes({ distanceM: 200, bearingDeg: 90 });

  assertBetween(measureTrackM(fixes), 180, 220);
});

test("storing the summary as JSON between any two fixes changes no point", () => {
  const fixes = createSimulatedWalk().generateWalkFixes({ distanceM: 100 });
  const expectedPoints = appendFixes(EMPTY_TRACK_SUMMARY, fixes).points;

  const property = fc.property(fc.nat(fixes.length), (splitIndex) => {
    const first = appendFixes(EMPTY_TRACK_SUMMARY, fixes.slice(0, splitIndex));
    const second = appendFixes(
      JSON.parse(JSON.stringify(first.summary)),
      fixes.slice(splitIndex),
    );

    assert.deepEqual([...first.points, ...second.points], expectedPoints);
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});
