import { listExtrapolatedInputs, validateInputs } from "./inputs.js";
import { getLegacyForestRating, getRating } from "./ratings.js";
import { calculateSlopeFactor } from "./slope.js";

const METER_MAX_INDEX = 100;

/**
 * The McArthur Mk5 forest meter, as fitted by Noble, Bary and Gill (1980). Wind is the mean at 10 m
 * in the open, and slope is positive uphill. Flame height and spotting are for flat ground.
 *
 * @throws {RangeError} If an input is outside `INPUT_RANGES`.
 */
export function calculateForestFireBehaviour({
  droughtFactor,
  relativeHumidityPercent,
  temperatureC,
  windSpeedKmh,
  fuelLoadTonnesPerHa,
  slopeDeg = 0,
}) {
  const inputs = {
    droughtFactor,
    relativeHumidityPercent,
    temperatureC,
    windSpeedKmh,
    fuelLoadTonnesPerHa,
    slopeDeg,
  };
  validateInputs(inputs);

  const weatherTerm =
    -0.0345 * relativeHumidityPercent +
    0.0338 * temperatureC +
    0.0234 * windSpeedKmh;
  const dangerIndex =
    2 * Math.exp(-0.45 + 0.987 * Math.log(droughtFactor) + weatherTerm);
  const flatRateKmh = 0.0012 * dangerIndex * fuelLoadTonnesPerHa;

  const extrapolatedNames = listExtrapolatedInputs(inputs);
  if (dangerIndex > METER_MAX_INDEX) extrapolatedNames.push("dangerIndex");

  return {
    dangerIndex,
    rating: getRating(dangerIndex),
    legacyRating: getLegacyForestRating(dangerIndex),
    rateOfSpreadKmh: flatRateKmh * calculateSlopeFactor(slopeDeg),
    flameHeightM: Math.max(
      0,
      13 * flatRateKmh + 0.24 * fuelLoadTonnesPerHa - 2,
    ),
    spottingDistanceKm: Math.max(
      0,
      flatRateKmh * (4.17 - 0.033 * fuelLoadTonnesPerHa) - 0.36,
    ),
    extrapolatedNames,
  };
}
