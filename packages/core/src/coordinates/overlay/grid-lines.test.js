import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildGridLines,
  buildLineLabels,
  buildSquareLabels,
  formatCoordinate,
  getGridIntervalM,
} from "../index.js";

const RIDGE_BOUNDS = [150.33, -33.67, 150.37, -33.63];
const ZONE_BOUNDARY_BOUNDS = [149.97, -33.52, 150.03, -33.48];

const listAxisLines = (options, axis) =>
  buildGridLines(options).filter((line) => line.axis === axis);

test("the interval coarsens from 100 m to 100 km as the map zooms out", () => {
  assert.deepEqual([1, 8, 128, 1024, 8192].map(getGridIntervalM), [
    100,
    1000,
    10_000,
    100_000,
    null,
  ]);
});

test("kilometre lines are labelled with their two principal figures", () => {
  const lines = listAxisLines(
    { bounds: RIDGE_BOUNDS, intervalM: 1000 },
    "easting",
  );

  assert.deepEqual(
    lines.map(({ label }) => label),
    ["53", "54", "55", "56"],
  );
});

test("an AMG66 line lies on its own datum's easting", () => {
  const [line] = listAxisLines(
    { bounds: RIDGE_BOUNDS, gridSystem: "amg66", intervalM: 1000 },
    "easting",
  );
  const [lon, lat] = line.coordinates[0];

  assert.match(
    formatCoordinate({ lat, lon }, "utm", { gridSystem: "amg66" }),
    /^AMG66 56H (252999|253000) /,
  );
});

test("each side of a zone boundary has its own zone's eastings", () => {
  const lines = listAxisLines(
    { bounds: ZONE_BOUNDARY_BOUNDS, intervalM: 1000 },
    "easting",
  );

  assert.deepEqual(
    lines.map(({ valueM }) => valueM / 1000),
    [776, 777, 778, 222, 223, 224],
  );
});

test("no line crosses a zone boundary", () => {
  for (const { coordinates } of buildGridLines({
    bounds: ZONE_BOUNDARY_BOUNDS,
    intervalM: 1000,
  })) {
    const longitudes = coordinates.map(([lon]) => lon);

    assert.ok(Math.max(...longitudes) <= 150 || Math.min(...longitudes) >= 150);
  }
});

test("the zone boundary off Norway is at 3° east, not 6°", () => {
  const boundaries = listAxisLines(
    { bounds: [2, 60, 7, 61], intervalM: 100_000 },
    "zone",
  );

  assert.deepEqual(
    boundaries.map(({ coordinates }) => coordinates[0][0]),
    [3],
  );
});

test("longitudes stay continuous across the antimeridian", () => {
  const lines = buildGridLines({
    bounds: [179.9, -16.9, -179.9, -16.7],
    intervalM: 10_000,
  });
  const longitudes = lines.flatMap(({ coordinates }) =>
    coordinates.map(([lon]) => lon),
  );

  assert.deepEqual(
    [Math.min(...longitudes).toFixed(1), Math.max(...longitudes).toFixed(1)],
    ["179.9", "180.1"],
  );
});

test("an interval far too fine for the bounds throws", () => {
  assert.throws(
    () => buildGridLines({ bounds: [144, -38, 150, -32], intervalM: 100 }),
    RangeError,
  );
});

test("line labels sit where the lines cross the given parallel and meridian", () => {
  const lines = buildGridLines({ bounds: RIDGE_BOUNDS, intervalM: 1000 });

  const labels = buildLineLabels(lines, { lat: -33.635, lons: [150.335] });

  assert.deepEqual(
    labels.map(({ text }) => text),
    ["53", "54", "55", "56", "72", "73", "74", "75"],
  );
});

test("100 km squares are named on both sides of a zone boundary", () => {
  const labels = buildSquareLabels({ bounds: [149.3, -34.2, 150.7, -33.5] });

  assert.deepEqual(
    labels.map(({ text }) => text),
    ["55H GC", "56H KH"],
  );
});
