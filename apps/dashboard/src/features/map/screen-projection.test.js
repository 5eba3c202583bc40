import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createScreenProjection,
  findPrimitiveAt,
} from "./screen-projection.js";

// At this zoom the world is 3600 px wide, so a degree of longitude is 10 px.
const projection = createScreenProjection({
  centre: { lat: 0, lon: 179 },
  zoom: Math.log2(3600 / 256),
  widthPx: 800,
  heightPx: 600,
});

test("a position across the antimeridian is drawn beside the centre", () => {
  assert.deepEqual(
    projection.projectCoordinate([-179, 0]).map(Math.round),
    [420, 300],
  );
});

test("a path stays continuous across the antimeridian", () => {
  const xValues = [];
  const recordX = (x) => xValues.push(Math.round(x));

  projection.tracePath({ moveTo: recordX, lineTo: recordX }, [
    [178, 0],
    [-179, 0],
    [-178, 0],
  ]);

  assert.deepEqual(xValues, [390, 420, 430]);
});

test("north is up", () => {
  assert.deepEqual(
    projection.projectCoordinate([179, 1]).map(Math.round),
    [400, 290],
  );
});

test("a click finds the topmost marker and passes through decorations", () => {
  const marker = { coordinate: [179, 0], sizePt: 30 };
  const markers = [
    { ...marker, key: "lower" },
    { ...marker, key: "upper" },
    { ...marker, key: "cone", isDecoration: true },
  ];

  assert.equal(
    findPrimitiveAt({ markers }, projection, { x: 410, y: 310 }).key,
    "upper",
  );
});
