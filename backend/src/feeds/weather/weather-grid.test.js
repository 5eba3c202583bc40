import assert from "node:assert/strict";
import { test } from "node:test";
import { listWeatherGridPositions } from "./weather-grid.js";

test("a small view uses every hundredth of a degree", () => {
  assert.deepEqual(
    listWeatherGridPositions([150.335, -33.645, 150.355, -33.635]),
    [
      { lat: -33.64, lon: 150.34 },
      { lat: -33.64, lon: 150.35 },
    ],
  );
});

test("the whole world needs at most 24 forecasts", () => {
  assert.ok(listWeatherGridPositions([-180, -90, 180, 90]).length <= 24);
});

test("longitudes wrap across the antimeridian", () => {
  const positions = listWeatherGridPositions([
    179.985, -17.005, -179.985, -16.995,
  ]);

  assert.deepEqual(
    positions.map(({ lon }) => lon),
    [179.99, 180, -179.99],
  );
});
