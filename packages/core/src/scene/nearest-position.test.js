import assert from "node:assert/strict";
import { test } from "node:test";
import { measureDistanceM } from "../measurement/index.js";
import {
  buildLine,
  buildPoint,
  buildSquare,
  convertToCoordinate,
  convertToPoint,
} from "./fixtures/scene-items.js";
import { findNearestItemPosition } from "./nearest-position.js";

function findNearestPoint(item, point) {
  const [lon, lat] = convertToCoordinate(point);
  const nearest = findNearestItemPosition(item, { lat, lon });
  return convertToPoint([nearest.lon, nearest.lat]);
}

function measureNearestM(item, position) {
  return Math.round(
    measureDistanceM(position, findNearestItemPosition(item, position)),
  );
}

const buildLineItem = (coordinates) => ({
  type: "line",
  geometry: { type: "LineString", coordinates },
});

test("the nearest position of a line can lie between its vertices", () => {
  assert.deepEqual(
    findNearestPoint(buildLine("edge", [0, 0], [400, 0]), [30, 20]),
    [30, 0],
  );
});

test("from outside an area, the nearest position is on its edge", () => {
  assert.deepEqual(
    findNearestPoint(buildSquare("fire", [100]), [130, 20]),
    [100, 20],
  );
});

test("a position inside an area is its own nearest", () => {
  assert.deepEqual(
    findNearestPoint(buildSquare("fire", [100]), [30, 20]),
    [30, 20],
  );
});

test("from a hole, the nearest position is on the hole's edge", () => {
  assert.deepEqual(
    findNearestPoint(buildSquare("fire", [100, 40]), [30, 20]),
    [40, 20],
  );
});

test("a circle is measured to its edge", () => {
  const circle = buildPoint("zone", [0, 0], { type: "circle", radiusM: 1000 });

  assert.equal(measureNearestM(circle, { lat: 0.01, lon: 0 }), 112);
});

test("a line across the antimeridian stays whole", () => {
  const line = buildLineItem([
    [179.9, 0],
    [-179.9, 0],
  ]);

  assert.equal(measureNearestM(line, { lat: 0.01, lon: -179.95 }), 1112);
});

test("a diagonal line at 60° north is met at a right angle", () => {
  const line = buildLineItem([
    [0, 60.01],
    [0.02, 60],
  ]);

  assert.equal(measureNearestM(line, { lat: 60, lon: 0 }), 786);
});
