import assert from "node:assert/strict";
import { test } from "node:test";
import {
  applyRegionalShift,
  classifyDatumCoverage,
  resolveCrs,
} from "./index.js";

const NAD27 = 4267;
const AGD66 = 4202;
const NZGD49 = 4272;
const OSGB36 = 4277;

test("an island beyond Alaska's published area gets Alaska's shift", () => {
  const crs = applyRegionalShift(resolveCrs({ epsg: NAD27 }), [-170.4, 63.4]);

  assert.deepEqual(crs.datumShift, [-5, 135, 172]);
});

const COVERAGE_CASES = [
  ["OSGB36 on Guernsey", OSGB36, [-2.7, 49.4, -2.5, 49.5], "covered"],
  ["NAD27 on a world map", NAD27, [-180, -80, 180, 80], "covered"],
  ["GDA94 in Antarctica", 4283, [77.9, -68.6, 78, -68.5], "covered"],
  [
    "NZGD49 on the Chathams",
    NZGD49,
    [-176.9, -44.1, -176.2, -43.7],
    "outlying",
  ],
  ["NAD27 in Hawaii", NAD27, [-156, 19, -155, 20], "unrelated"],
  ["AGD66 in Oregon", AGD66, [-122, 44, -121, 45], "unrelated"],
];

for (const [title, epsg, bounds, expected] of COVERAGE_CASES) {
  test(`${title} is ${expected}`, () => {
    assert.equal(classifyDatumCoverage(resolveCrs({ epsg }), bounds), expected);
  });
}

test("a file's custom shift holds anywhere", () => {
  const crs = { ...resolveCrs({ epsg: NAD27 }), datumShift: [89, -279, -183] };

  assert.equal(classifyDatumCoverage(crs, [-156, 19, -155, 20]), "covered");
});
