import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { computeTurnDeg, createHeadingFilter } from "./index.js";

const EARTH_FIELD = { strengthMicrotesla: 57, inclinationDeg: -64 };

/** Returns `vector` in axes that are turned by `angleDeg` from `fromAxis` towards `toAxis`. */
function rotateAxes(vector, fromAxis, toAxis, angleDeg) {
  const [cos, sin] = [Math.cos, Math.sin].map((ratio) =>
    ratio((angleDeg * Math.PI) / 180),
  );
  return {
    ...vector,
    [fromAxis]: cos * vector[fromAxis] + sin * vector[toAxis],
    [toAxis]: cos * vector[toAxis] - sin * vector[fromAxis],
  };
}

/** Turns a flat phone from north, raises its top edge, tips it sideways, then spins it about its screen. */
function buildSample({
  headingDeg,
  pitchDeg = 0,
  rollDeg = 0,
  spinDeg = 0,
  strength = 57,
  timeMs = 0,
}) {
  const rotations = [
    ["y", "x", headingDeg],
    ["y", "z", pitchDeg],
    ["x", "z", rollDeg],
    ["x", "y", spinDeg],
  ];
  const convertToPhoneAxes = (vector) =>
    rotations.reduce(
      (result, rotation) => rotateAxes(result, ...rotation),
      vector,
    );
  const magneticField = { x: 0, y: 0.438 * strength, z: 0.899 * strength };
  return {
    up: convertToPhoneAxes({ x: 0, y: 0, z: 1 }),
    magneticField: convertToPhoneAxes(magneticField),
    timeMs,
  };
}

function filterPoses(poses) {
  const filter = createHeadingFilter();
  return poses.map((pose, index) =>
    filter.addSample(
      buildSample({ ...pose, timeMs: index * 100 }),
      EARTH_FIELD,
    ),
  );
}

const headings = fc.integer({ min: 0, max: 359 });
const tilts = fc.integer({ min: -55, max: 55 });

test("a flat phone with north at its left edge faces east", () => {
  const sample = {
    up: { x: 0, y: 0, z: 1 },
    magneticField: { x: -25, y: 0, z: 51 },
    timeMs: 0,
  };

  assert.equal(
    createHeadingFilter().addSample(sample, EARTH_FIELD).headingDeg,
    90,
  );
});

test("tilting the phone does not change its heading", () => {
  const property = fc.property(
    fc.record({ headingDeg: headings, pitchDeg: tilts, rollDeg: tilts }),
    (pose) => {
      assert.ok(
        Math.abs(
          computeTurnDeg(filterPoses([pose])[0].headingDeg, pose.headingDeg),
        ) < 1e-6,
      );
    },
  );
  fc.assert(property, { seed: 7 });
});

test("the lens faces the same way in portrait, landscape and between", () => {
  const poses = fc.record({
    headingDeg: headings,
    pitchDeg: tilts.map((tiltDeg) => 90 + tiltDeg),
    spinDeg: headings,
  });
  const property = fc.property(poses, (pose) => {
    assert.ok(
      Math.abs(
        computeTurnDeg(filterPoses([pose])[0].lensHeadingDeg, pose.headingDeg),
      ) < 1e-6,
    );
  });
  fc.assert(property, { seed: 7 });
});

test("an upright phone takes its heading from the lens", () => {
  assert.equal(
    Math.round(filterPoses([{ headingDeg: 125, pitchDeg: 95 }])[0].headingDeg),
    125,
  );
});

test("a lens that points at the ground has no heading", () => {
  assert.equal(filterPoses([{ headingDeg: 125 }])[0].lensHeadingDeg, null);
});

test("smoothing from 350° to 10° passes through north", () => {
  const results = filterPoses(
    [350, 10, 10, 10].map((headingDeg) => ({ headingDeg })),
  );

  assert.deepEqual(
    results.map(({ headingDeg }) => Math.round(headingDeg)),
    [350, 358, 3, 6],
  );
});

test("one disturbed sample is not interference", () => {
  assert.equal(
    filterPoses([{ headingDeg: 0 }, { headingDeg: 0, strength: 120 }]).at(-1)
      .hasInterference,
    false,
  );
});

test("a field that stays too strong is interference", () => {
  const poses = [
    { headingDeg: 0 },
    ...Array(15).fill({ headingDeg: 0, strength: 120 }),
  ];

  assert.equal(filterPoses(poses).at(-1).hasInterference, true);
});

test("the zero field of an uncalibrated sensor gives no heading", () => {
  assert.deepEqual(filterPoses([{ headingDeg: 0, strength: 0 }]), [
    { headingDeg: null, lensHeadingDeg: null, hasInterference: true },
  ]);
});
