import {
  DEFAULT_FORM_VALUES,
  evaluateForm,
  formatRateOfSpread,
  parseDecimal,
  stepInputText,
} from "./calculation.js";

const evaluateChanges = (changes) =>
  evaluateForm({ ...DEFAULT_FORM_VALUES, ...changes });

test.each([
  ["12,5", 12.5],
  [" 12. ", 12],
  ["−10", -10],
  ["", NaN],
  ["1e2", NaN],
  ["1,2,3", NaN],
])("%j is read as %p", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test("an input out of range blocks the result", () => {
  expect(evaluateChanges({ droughtFactor: "11" })).toMatchObject({
    outputs: null,
    invalidNames: ["droughtFactor"],
  });
});

test("an input of the other model does not block the result", () => {
  expect(
    evaluateChanges({ model: "grass", droughtFactor: "11" }).invalidNames,
  ).toEqual([]);
});

test("an empty slope is flat ground", () => {
  expect(evaluateChanges({ slopeDeg: "" }).inputs.slopeDeg).toBe(0);
});

test("an estimated grass moisture above 20% blocks the result", () => {
  expect(
    evaluateChanges({
      model: "grass",
      temperatureC: "5",
      relativeHumidityPercent: "95",
    }).invalidNames,
  ).toEqual(["fuelMoisturePercent"]);
});

test("an entered grass moisture replaces the estimate", () => {
  expect(
    evaluateChanges({
      model: "grass",
      isMoistureEstimated: false,
      fuelMoisturePercent: "12",
    }).outputs.fuelMoisturePercent,
  ).toBe(12);
});

test("a stepper brings a value back into range", () => {
  expect(stepInputText("droughtFactor", "25", -1)).toBe("10");
});

test("a creeping fire does not read as zero", () => {
  expect([0.0188, 0.0002].map(formatRateOfSpread)).toEqual(["0.019", "<0.001"]);
});
