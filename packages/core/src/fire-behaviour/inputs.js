/** The values that each input accepts. Outside `testedMin` to `testedMax` the models extrapolate. */
export const INPUT_RANGES = {
  temperatureC: { min: 0, max: 55, testedMax: 45 },
  relativeHumidityPercent: { min: 0, max: 100 },
  windSpeedKmh: { min: 0, max: 120, testedMax: 70 },
  droughtFactor: { min: 1, max: 10 },
  fuelLoadTonnesPerHa: { min: 1, max: 40, testedMax: 25 },
  curingPercent: { min: 0, max: 100, testedMin: 20 },
  fuelMoisturePercent: { min: 2, max: 20 },
  slopeDeg: { min: -40, max: 40, testedMin: -20, testedMax: 20 },
};

/** Tests whether `value` is a number in the range of the input `inputName`. */
export function isValidInput(inputName, value) {
  const { min, max } = INPUT_RANGES[inputName];
  return Number.isFinite(value) && value >= min && value <= max;
}

/** Throws a RangeError for the first of `inputs` that is outside its range. */
export function validateInputs(inputs) {
  for (const [inputName, value] of Object.entries(inputs)) {
    if (!isValidInput(inputName, value)) {
      const { min, max } = INPUT_RANGES[inputName];
      throw new RangeError(
        `${inputName} must be from ${min} to ${max}, got ${value}`,
      );
    }
  }
}

/** Lists the names of the `inputs` for which the models extrapolate. */
export function listExtrapolatedInputs(inputs) {
  return Object.keys(inputs).filter((inputName) => {
    const {
      min,
      max,
      testedMin = min,
      testedMax = max,
    } = INPUT_RANGES[inputName];
    return inputs[inputName] < testedMin || inputs[inputName] > testedMax;
  });
}
