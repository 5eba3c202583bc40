import assert from "node:assert/strict";
import { test } from "node:test";
import { findEntityViolation } from "./entity-validation.js";

const buildPoint = (coordinates) => ({
  type: "point",
  geometry: { type: "Point", coordinates },
});
const buildLine = (length) => ({
  type: "line",
  geometry: { type: "LineString", coordinates: Array(length).fill([150, -33]) },
});

const CASES = [
  ["a line of 50,000 vertices", buildLine(50_000), null],
  ["a line of 50,001 vertices", buildLine(50_001), "too_many_vertices"],
  ["a line of one vertex", buildLine(1), "invalid_geometry"],
  [
    "a point with latitude and longitude swapped",
    buildPoint([-33, 150]),
    "invalid_position",
  ],
  ["a point with a NaN longitude", buildPoint([NaN, -33]), "invalid_position"],
  [
    "a circle with no radius",
    { ...buildPoint([150, -33]), type: "circle" },
    "invalid_geometry",
  ],
  [
    "a name of 201 characters",
    { ...buildPoint([150, -33]), name: "x".repeat(201) },
    "name_too_long",
  ],
];

for (const [description, fields, expected] of CASES) {
  test(`${description} gives ${expected}`, () => {
    assert.equal(findEntityViolation("item", fields), expected);
  });
}
