import {
  INPUT_RANGES,
  listExtrapolatedInputs,
  validateInputs,
} from "./inputs.js";
import { getRating } from "./ratings.js";
import { calculateSlopeFactor } from "./slope.js";

const LIGHT_WIND_LIMIT_KMH = 5;
const STANDARD_FUEL_LOAD_TONNES_PER_HA = 4.5;

// `lightWind` and `wind` are the intercept and coefficient below and from the light wind limit.
const PASTURE_COEFFICIENTS = {
  natural: { lightWind: [0.054, 0.269], wind: [1.4, 0.838], flameHeight: 2.66 },
  grazed: { lightWind: [0.054, 0.209], wind: [1.1, 0.715], flameHeight: 1.12 },
  "eaten-out": {
    lightWind: [0.027, 0.1045],
    wind: [0.55, 0.357],
    flameHeight: 1.12,
  },
};

export const PASTURE_TYPES = Object.keys(PASTURE_COEFFICIENTS);

/** Estimates dead fuel moisture, no lower than the model's minimum. It can exceed the maximum. */
export function estimateGrassMoisturePercent({
  temperatureC,
  relativeHumidityPercent,
}) {
  validateInputs({ temperatureC, relativeHumidityPercent });
  return Math.max(
    INPUT_RANGES.fuelMoisturePercent.min,
    9.58 - 0.205 * temperatureC + 0.138 * relativeHumidityPercent,
  );
}

function calculateBaseRateKmh({ lightWind, wind }, windSpeedKmh) {
  if (windSpeedKmh < LIGHT_WIND_LIMIT_KMH)
    return lightWind[0] + lightWind[1] * windSpeedKmh;
  return wind[0] + wind[1] * (windSpeedKmh - LIGHT_WIND_LIMIT_KMH) ** 0.844;
}

function calculateMoistureFactor(moisturePercent, windSpeedKmh) {
  if (moisturePercent < 12) return Math.exp(-0.108 * moisturePercent);
  return Math.max(
    0,
    windSpeedKmh <= 10
      ? 0.684 - 0.0342 * moisturePercent
      : 0.547 - 0.0228 * moisturePercent,
  );
}

/** McArthur Mk4, as fitted by Purton (1982). The CSIRO model has no index of its own. */
function calculateDangerIndex({
  temperatureC,
  relativeHumidityPercent,
  windSpeedKmh,
  curingPercent,
}) {
  validateInputs({ temperatureC, relativeHumidityPercent });

  const fuelTerm =
    1.027 * Math.log(STANDARD_FUEL_LOAD_TONNES_PER_HA) -
    0.009432 * (100 - curingPercent) ** 1.536;
  const weatherTerm =
    0.02764 * temperatureC -
    0.2205 * Math.sqrt(relativeHumidityPercent) +
    0.6422 * Math.sqrt(windSpeedKmh);
  return Math.exp(-1.523 + fuelTerm + weatherTerm);
}

/**
 * The CSIRO grassland model (Cheney, Gould and Catchpole 1998), with the curing factor of Cruz et
 * al. (2015). Without `fuelMoisturePercent`, it is estimated from the temperature and humidity.
 * With it, those two may be omitted, and the index and rating are then null.
 *
 * @throws {RangeError} If an input or the estimated moisture is outside `INPUT_RANGES`.
 */
export function calculateGrassFireBehaviour({
  temperatureC,
  relativeHumidityPercent,
  windSpeedKmh,
  curingPercent,
  fuelMoisturePercent = estimateGrassMoisturePercent({
    temperatureC,
    relativeHumidityPercent,
  }),
  pasture = "natural",
  slopeDeg = 0,
}) {
  const inputs = { windSpeedKmh, curingPercent, fuelMoisturePercent, slopeDeg };
  validateInputs(inputs);
  if (!PASTURE_TYPES.includes(pasture)) {
    throw new RangeError(
      `pasture must be one of ${PASTURE_TYPES.join(", ")}, got ${pasture}`,
    );
  }

  const coefficients = PASTURE_COEFFICIENTS[pasture];
  const moistureFactor = calculateMoistureFactor(
    fuelMoisturePercent,
    windSpeedKmh,
  );
  const curingFactor =
    1.036 / (1 + 103.989 * Math.exp(-0.0996 * (curingPercent - 20)));
  const flatRateKmh =
    calculateBaseRateKmh(coefficients, windSpeedKmh) *
    moistureFactor *
    curingFactor;

  const hasWeather =
    temperatureC !== undefined || relativeHumidityPercent !== undefined;
  const dangerIndex = hasWeather
    ? calculateDangerIndex({ temperatureC, relativeHumidityPercent, ...inputs })
    : null;

  return {
    dangerIndex,
    rating: hasWeather ? getRating(dangerIndex) : null,
    rateOfSpreadKmh: flatRateKmh * calculateSlopeFactor(slopeDeg),
    flameHeightM: coefficients.flameHeight * (flatRateKmh / 3.6) ** 0.295,
    fuelMoisturePercent,
    moistureFactor,
    curingFactor,
    extrapolatedNames: listExtrapolatedInputs({ temperatureC, ...inputs }),
  };
}
