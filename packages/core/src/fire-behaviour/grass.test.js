import assert from "node:assert/strict";
import { test } from "node:test";
import { calculateGrassFireBehaviour } from "./index.js";

// Expected: moisture, moisture factor, curing factor, rate of spread and index.
const WEATHER_VECTORS = [
  [["natural", 35, 15, 30, 100], "4.475 0.6167 1.0000 8.683 38.57"],
  [["grazed", 35, 15, 30, 100], "4.475 0.6167 1.0000 7.351 38.57"],
  [["eaten-out", 35, 15, 30, 100], "4.475 0.6167 1.0000 3.671 38.57"],
  [["natural", 25, 40, 4, 90], "9.975 0.3405 0.9439 0.363 1.32"],
  [["eaten-out", 25, 40, 4, 90], "9.975 0.3405 0.9439 0.143 1.32"],
  [["grazed", 25, 40, 5, 90], "9.975 0.3405 0.9439 0.354 1.54"],
  [["natural", 15, 70, 10, 80], "16.165 0.1312 0.8196 0.501 0.73"],
  [["natural", 15, 70, 11, 80], "16.165 0.1784 0.8196 0.761 0.80"],
  [["natural", 30, 25, 20, 50], "6.880 0.4757 0.1660 0.761 0.30"],
  [["grazed", 45, 5, 50, 100], "2.000 0.8057 1.0000 15.202 203.05"],
];

for (const [inputValues, expected] of WEATHER_VECTORS) {
  test(`pasture, T, RH, V and curing of ${inputValues.join(", ")} give ${expected}`, () => {
    const [
      pasture,
      temperatureC,
      relativeHumidityPercent,
      windSpeedKmh,
      curingPercent,
    ] = inputValues;

    const result = calculateGrassFireBehaviour({
      pasture,
      temperatureC,
      relativeHumidityPercent,
      windSpeedKmh,
      curingPercent,
    });

    const outputs = [
      result.fuelMoisturePercent.toFixed(3),
      result.moistureFactor.toFixed(4),
      result.curingFactor.toFixed(4),
      result.rateOfSpreadKmh.toFixed(3),
      result.dangerIndex.toFixed(2),
    ];
    assert.equal(outputs.join(" "), expected);
  });
}

// Expected: moisture factor and rate of spread.
const ENTERED_MOISTURE_VECTORS = [
  [12, 20, "0.2734 2.635"],
  [20, 8, "0.0000 0.000"],
  [20, 40, "0.0910 1.660"],
];

for (const [
  fuelMoisturePercent,
  windSpeedKmh,
  expected,
] of ENTERED_MOISTURE_VECTORS) {
  test(`entered moisture ${fuelMoisturePercent} and wind ${windSpeedKmh} give ${expected}`, () => {
    const result = calculateGrassFireBehaviour({
      fuelMoisturePercent,
      windSpeedKmh,
      curingPercent: 100,
    });

    assert.equal(
      `${result.moistureFactor.toFixed(4)} ${result.rateOfSpreadKmh.toFixed(3)}`,
      expected,
    );
  });
}

test("an estimated moisture above 20 is out of range, not a fire that does not spread", () => {
  const inputs = {
    temperatureC: 5,
    relativeHumidityPercent: 95,
    windSpeedKmh: 40,
    curingPercent: 100,
  };

  assert.throws(
    () => calculateGrassFireBehaviour(inputs),
    /fuelMoisturePercent must be from 2 to 20/,
  );
});
