import { measureDistanceM, wrapLongitude } from "../measurement/index.js";

/**
 * @typedef {{ lat: number, lon: number, acc: number }} Estimate
 *
 * @typedef {object} PositionFilter Separates movement from GPS error.
 * @property {object} lastFix
 * @property {Estimate} average The moving average of the fixes.
 * @property {Estimate} position The average, held in place while the phone is stationary.
 * @property {number} speedMps The moving average of the reported speed.
 * @property {boolean} isStationary
 * @property {boolean} reportsSpeed Android gives 0 when it has no speed, so 0 alone proves nothing.
 */

const AVERAGE_WEIGHT = 0.3;
const MAX_LAG_ACCURACY_FACTOR = 2;
const MIN_MOVEMENT_M = 10;
const MOVING_ACCURACY_FACTOR = 3;
const STATIONARY_ACCURACY_FACTOR = 6;

// The two differ, because the speed of a phone that is standing still is noisy too.
const STOPPING_SPEED_MPS = 0.3;
const STARTING_SPEED_MPS = 0.5;

/** Faster than a road vehicle, so that a phone with no reported speed still follows one. */
const MAX_UNREPORTED_SPEED_MPS = 50;

function isImpossibleJump(lastFix, fix) {
  const elapsedS = Math.abs(fix.t - lastFix.t) / 1000;
  const maxSpeedMps = (fix.speed ?? 0) + MAX_UNREPORTED_SPEED_MPS;
  const maxDistanceM = maxSpeedMps * elapsedS + lastFix.acc + fix.acc;
  return measureDistanceM(lastFix, fix) > maxDistanceM;
}

/** The lag behind the fix is limited, or the average would cut a vehicle's corners. */
function updateAverage(average, fix) {
  const maxLagM = Math.max(1, MAX_LAG_ACCURACY_FACTOR * fix.acc);
  const weight = Math.max(
    AVERAGE_WEIGHT,
    1 - maxLagM / measureDistanceM(average, fix),
  );
  return {
    lat: average.lat + weight * (fix.lat - average.lat),
    lon: wrapLongitude(
      average.lon + weight * wrapLongitude(fix.lon - average.lon),
    ),
    acc: average.acc + weight * (fix.acc - average.acc),
  };
}

/** Returns the distance beyond which a change of position is movement, and not GPS error. */
export function getMovementThresholdM({ average, isStationary }) {
  const factor = isStationary
    ? STATIONARY_ACCURACY_FACTOR
    : MOVING_ACCURACY_FACTOR;
  return Math.max(MIN_MOVEMENT_M, factor * average.acc);
}

/** @returns {PositionFilter} */
export function startFilter(fix) {
  return {
    lastFix: fix,
    average: fix,
    position: fix,
    speedMps: 0,
    isStationary: true,
    reportsSpeed: false,
  };
}

/**
 * @param {PositionFilter} filter
 * @returns {PositionFilter}
 */
export function updateFilter(filter, fix) {
  if (isImpossibleJump(filter.lastFix, fix)) return { ...filter, lastFix: fix };

  const average = updateAverage(filter.average, fix);
  const speedMps =
    filter.speedMps + AVERAGE_WEIGHT * ((fix.speed ?? 0) - filter.speedMps);
  const isStationary =
    speedMps <= (filter.isStationary ? STARTING_SPEED_MPS : STOPPING_SPEED_MPS);
  const isDrift =
    filter.reportsSpeed &&
    isStationary &&
    measureDistanceM(filter.position, average) <
      getMovementThresholdM({ average, isStationary });

  return {
    lastFix: fix,
    average,
    position: isDrift ? filter.position : average,
    speedMps,
    isStationary,
    reportsSpeed: filter.reportsSpeed || !isStationary,
  };
}
