import {
  calculateForestFireBehaviour,
  calculateGrassFireBehaviour,
  estimateGrassMoisturePercent,
  INPUT_RANGES,
  isValidInput,
} from "@flankline/core/fire-behaviour";

export const WEATHER_INPUT_NAMES = [
  "temperatureC",
  "relativeHumidityPercent",
  "windSpeedKmh",
];

/** The form at first use. Numbers are held as the text in their fields. */
export const DEFAULT_FORM_VALUES = {
  model: "mk5",
  temperatureC: "30",
  relativeHumidityPercent: "25",
  windSpeedKmh: "20",
  droughtFactor: "8",
  fuelLoadTonnesPerHa: "12",
  curingPercent: "90",
  isMoistureEstimated: true,
  fuelMoisturePercent: "7",
  pasture: "natural",
  slopeDeg: "0",
};

const MODEL_FUNCTIONS = {
  mk5: calculateForestFireBehaviour,
  grass: calculateGrassFireBehaviour,
};

/** Reads a number with a decimal point or comma. Anything else gives NaN. */
export function parseDecimal(text) {
  const numberText = text.trim().replace(",", ".").replace(/^[−–]/, "-");
  return /^[-+]?(?:\d+\.?\d*|\.\d+)$/.test(numberText)
    ? Number(numberText)
    : NaN;
}

/** Returns the text after one press of a stepper, in the input's range. */
export function stepInputText(inputName, text, direction) {
  const { min, max } = INPUT_RANGES[inputName];
  const value = parseDecimal(text) || 0;
  const steppedValue =
    direction > 0 ? Math.floor(value) + 1 : Math.ceil(value) - 1;
  return String(Math.min(max, Math.max(min, steppedValue)));
}

/** Formats a rate of spread with enough decimals that a creeping fire does not read as zero. */
export function formatRateOfSpread(rateKmh) {
  if (rateKmh === 0) return "0";
  if (rateKmh < 0.0005) return "<0.001";
  if (rateKmh < 0.0995) return rateKmh.toFixed(3);
  return rateKmh.toFixed(rateKmh < 9.995 ? 2 : 1);
}

/** Lists the numeric inputs that the form's model uses, in display order. */
export function listInputNames({ model, isMoistureEstimated }) {
  if (model === "mk5")
    return [
      ...WEATHER_INPUT_NAMES,
      "droughtFactor",
      "fuelLoadTonnesPerHa",
      "slopeDeg",
    ];
  return [
    ...WEATHER_INPUT_NAMES,
    "curingPercent",
    ...(isMoistureEstimated ? [] : ["fuelMoisturePercent"]),
    "slopeDeg",
  ];
}

function readInputs(values) {
  const inputs = Object.fromEntries(
    listInputNames(values).map((inputName) => [
      inputName,
      parseDecimal(values[inputName]),
    ]),
  );
  // Slope is optional.
  return values.slopeDeg.trim() === "" ? { ...inputs, slopeDeg: 0 } : inputs;
}

/**
 * Calculates from the form's `values`. `outputs` is null while any of `invalidNames` blocks it.
 *
 * @returns {{ model: string, inputs: object, outputs: object | null, invalidNames: string[] }}
 */
export function evaluateForm(values) {
  const { model, pasture, isMoistureEstimated } = values;
  const inputs = readInputs(values);
  const isValid = (inputName) => isValidInput(inputName, inputs[inputName]);

  if (
    model === "grass" &&
    isMoistureEstimated &&
    isValid("temperatureC") &&
    isValid("relativeHumidityPercent")
  ) {
    inputs.fuelMoisturePercent = estimateGrassMoisturePercent(inputs);
  }

  const invalidNames = Object.keys(inputs).filter(
    (inputName) => !isValid(inputName),
  );
  const outputs =
    invalidNames.length === 0
      ? MODEL_FUNCTIONS[model]({ ...inputs, pasture })
      : null;
  return { model, inputs, outputs, invalidNames };
}
