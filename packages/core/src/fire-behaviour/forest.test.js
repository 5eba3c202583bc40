import assert from "node:assert/strict";
import { test } from "node:test";
import { calculateForestFireBehaviour } from "./index.js";

const buildInputs = ([
  droughtFactor,
  relativeHumidityPercent,
  temperatureC,
  windSpeedKmh,
  fuelLoadTonnesPerHa,
  slopeDeg,
]) => ({
  droughtFactor,
  relativeHumidityPercent,
  temperatureC,
  windSpeedKmh,
  fuelLoadTonnesPerHa,
  slopeDeg,
});

// Expected: index, rating, rate of spread, flame height and spotting distance.
const VECTORS = [
  [[10, 10, 40, 40, 12, 0], "86.38 extreme 1.244 17.05 4.33"],
  [[10, 10, 40, 40, 12, 10], "86.38 extreme 2.480 17.05 4.33"],
  [[10, 10, 40, 40, 12, -10], "86.38 extreme 0.829 17.05 4.33"],
  [[5, 60, 20, 10, 8, 0], "1.96 none 0.019 0.16 0.00"],
  [[8, 30, 28, 15, 15, 20], "12.91 moderate 0.924 4.62 0.49"],
  [[8, 25, 30, 19, 12, 0], "18.02 moderate 0.260 4.25 0.62"],
  [[9, 20, 35, 25, 20, 0], "32.78 high 0.787 13.03 2.40"],
  [[10, 6, 45, 60, 25, 0], "187.50 catastrophic 5.625 77.13 18.46"],
];

for (const [inputValues, expected] of VECTORS) {
  test(`DF, RH, T, V, W and slope of ${inputValues.join(", ")} give ${expected}`, () => {
    const result = calculateForestFireBehaviour(buildInputs(inputValues));

    const outputs = [
      result.dangerIndex.toFixed(2),
      result.rating,
      result.rateOfSpreadKmh.toFixed(3),
      result.flameHeightM.toFixed(2),
      result.spottingDistanceKm.toFixed(2),
    ];
    assert.equal(outputs.join(" "), expected);
  });
}

test("an index beyond the meter's scale is marked as extrapolated", () => {
  assert.deepEqual(
    calculateForestFireBehaviour(buildInputs([10, 6, 45, 60, 25]))
      .extrapolatedNames,
    ["dangerIndex"],
  );
});

test("an input outside its range throws with the range", () => {
  assert.throws(
    () => calculateForestFireBehaviour(buildInputs([11, 10, 40, 40, 12])),
    /droughtFactor must be from 1 to 10, got 11/,
  );
});
