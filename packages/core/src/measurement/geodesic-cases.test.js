import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import {
  measureBearingDeg,
  measureDistanceM,
  measureGeometry,
  wrapLongitude,
} from "./index.js";

// The expected values are on the WGS 84 ellipsoid, and Turf measures on a sphere.
const MAX_RELATIVE_ERROR = 0.006;
const MAX_BEARING_ERROR_DEG = 0.2;

const CASES = JSON.parse(
  readFileSync(new URL("fixtures/geodesic-cases.json", import.meta.url)),
);

function testCases(title, category, checkCase) {
  test(title, () => {
    const cases = CASES.filter((testCase) => testCase.category === category);
    assert.ok(cases.length > 0, `no case has category "${category}"`);
    cases.forEach(checkCase);
  });
}

function assertWithinTolerance(actual, expected, caseId) {
  assert.ok(
    Math.abs(actual / expected - 1) <= MAX_RELATIVE_ERROR,
    `${caseId}: expected ${expected}, got ${actual}`,
  );
}

testCases(
  "a distance is within 0.6% of the geodesic",
  "distance-bearing",
  ({ id, from, to, expected }) => {
    assertWithinTolerance(measureDistanceM(from, to), expected.distanceM, id);
  },
);

testCases(
  "a bearing is within 0.2° of the geodesic",
  "distance-bearing",
  ({ id, from, to, expected }) => {
    const errorDeg = wrapLongitude(
      measureBearingDeg(from, to) - expected.initialBearingDeg,
    );
    assert.ok(
      Math.abs(errorDeg) <= MAX_BEARING_ERROR_DEG,
      `${id}: errorDeg is ${errorDeg}`,
    );
  },
);

testCases(
  "a line's length is within 0.6% of the geodesic",
  "line-length",
  ({ id, geometry, expected }) => {
    assertWithinTolerance(
      measureGeometry({ geometry }).lengthM,
      expected.lengthM,
      id,
    );
  },
);

for (const category of ["area", "area-with-hole", "area-antimeridian"]) {
  testCases(
    `${category}: the area is within 0.6% of the ellipsoid's`,
    category,
    ({ id, geometry, expected }) => {
      assertWithinTolerance(
        measureGeometry({ geometry }).areaM2,
        expected.areaM2,
        id,
      );
    },
  );

  testCases(
    `${category}: the perimeter is within 0.6% of the geodesic`,
    category,
    ({ id, geometry, expected }) => {
      assertWithinTolerance(
        measureGeometry({ geometry }).perimeterM,
        expected.outerPerimeterM,
        id,
      );
    },
  );
}
