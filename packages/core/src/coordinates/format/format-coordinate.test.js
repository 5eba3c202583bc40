import assert from "node:assert/strict";
import { test } from "node:test";
import {
  formatCoordinate,
  formatCoordinateParts,
  parseCoordinateQuery,
  preventFigureWrapping,
} from "../index.js";

const RIDGE = { lat: -33.6526516, lon: 150.3510619 };
const ALMOST_WHOLE_DEGREES = { lat: -33.9999999, lon: 150.9999999 };

test("the readout emphasises the six radio figures of a grid reference", () => {
  const emphasisedParts = formatCoordinateParts(RIDGE, "grid").filter(
    ({ emphasis }) => emphasis,
  );

  assert.deepEqual(
    emphasisedParts.map(({ text }) => text),
    ["543", "732"],
  );
});

test("the readout emphasises the same figures of a full easting and northing", () => {
  const emphasisedParts = formatCoordinateParts(RIDGE, "utm").filter(
    ({ emphasis }) => emphasis,
  );

  assert.deepEqual(
    emphasisedParts.map(({ text }) => text),
    ["543", "732"],
  );
});

test("grid figures are truncated, not rounded", () => {
  assert.equal(
    formatCoordinate(RIDGE, "grid", { figureCount: 8 }),
    "56H KH 5435 7320",
  );
});

test("a whole easting and northing survives projecting there and back", () => {
  const [candidate] = parseCoordinateQuery(
    "AMG66 56H 255350 6272750",
  ).candidates;

  assert.equal(
    formatCoordinate(candidate, "utm", { gridSystem: "amg66" }),
    "AMG66 56H 255350 6272750",
  );
});

test("rounding carries into the degrees instead of giving 60 minutes", () => {
  assert.equal(
    formatCoordinate(ALMOST_WHOLE_DEGREES, "ddm"),
    "34°00.000′S 151°00.000′E",
  );
});

test("rounding carries into the degrees instead of giving 60 seconds", () => {
  assert.equal(
    formatCoordinate(ALMOST_WHOLE_DEGREES, "dms"),
    "34°00′00.0″S 151°00′00.0″E",
  );
});

test("a reference on an older datum names it", () => {
  assert.equal(
    formatCoordinate(RIDGE, "grid", { gridSystem: "amg66" }),
    "AMG66 56H KH 54246 73017",
  );
});

test("a regional grid system gives way to WGS 84 outside its region", () => {
  assert.equal(
    formatCoordinate(RIDGE, "grid", { gridSystem: "bng" }),
    "56H KH 54351 73208",
  );
});

test("a latitude that is not a number throws", () => {
  assert.throws(
    () => formatCoordinate({ lat: NaN, lon: 150 }, "grid"),
    /got NaN, 150/,
  );
});

test("a displayed grid reference cannot wrap between easting and northing", () => {
  assert.equal(
    preventFigureWrapping("56H KH 54351 73208"),
    "56H KH 54351\u00A073208",
  );
});
