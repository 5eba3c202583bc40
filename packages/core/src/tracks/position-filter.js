import { measureDistanceM, wrapLongitude } from "../measurement/index.js";

/**
 * @typedef {{ lat: number, lon: number, acc: number }} Estimate
 *
 * @typedef {object} Dwell The time for which the average has stayed around one place.
 * @property {Estimate} mean Of the averages in that time.
 * @property {number} fixCount
 * @property {number} startMs
 *
 * @typedef {object} PositionFilter Separates movement from GPS error.
 * @property {object} lastFix
 * @property {Estimate} average The moving average of the fixes.
 * @property {Estimate} position The average, held in place while the phone is stationary.
 * @property {Dwell} [dwell] From the second fix.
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

const DWELL_ACCURACY_FACTOR = 2.5;
const SLOWEST_WALK_MPS = 0.25;

/** Faster than a road vehicle, so that a phone with no reported speed still follows one. */
const MAX_UNREPORTED_SPEED_MPS = 50;

function isImpossibleJump(lastFix, fix) {
  const elapsedS = Math.abs(fix.t - lastFix.t) / 1000;
  const maxSpeedMps = (fix.speed ?? 0) + MAX_UNREPORTED_SPEED_MPS;
  const maxDistanceM = maxSpeedMps * elapsedS + lastFix.acc + fix.acc;
  return measureDistanceM(lastFix, fix) > maxDistanceM;
}

function interpolateEstimate(from, to, weight) {
  return {
    lat: from.lat + weight * (to.lat - from.lat),
    lon: wrapLongitude(from.lon + weight * wrapLongitude(to.lon - from.lon)),
    acc: from.acc + weight * (to.acc - from.acc),
  };
}

/** The lag behind the fix is limited, or the average would cut a vehicle's corners. */
function updateAverage(average, fix) {
  const maxLagM = Math.max(1, MAX_LAG_ACCURACY_FACTOR * fix.acc);
  const weight = Math.max(
    AVERAGE_WEIGHT,
    1 - maxLagM / measureDistanceM(average, fix),
  );
  return interpolateEstimate(average, fix, weight);
}

function updateDwell(dwell, average, timeMs) {
  const radiusM = DWELL_ACCURACY_FACTOR * average.acc;
  if (!dwell || measureDistanceM(dwell.mean, average) > radiusM)
    return { mean: average, fixCount: 1, startMs: timeMs };

  const fixCount = dwell.fixCount + 1;
  const mean = interpolateEstimate(dwell.mean, average, 1 / fixCount);
  return { ...dwell, mean, fixCount };
}

/** Tests whether even the slowest walk would have crossed the dwell's circle by `timeMs`. */
function isLongDwell({ mean, startMs }, timeMs) {
  const diameterM = 2 * DWELL_ACCURACY_FACTOR * mean.acc;
  return ((timeMs - startMs) / 1000) * SLOWEST_WALK_MPS > diameterM;
}

/** Returns the distance beyond which a change of position is movement, and not GPS error. */
export function getMovementThresholdM({ average, isStationary }) {
  const factor = isStationary
    ? STATIONARY_ACCURACY_FACTOR
    : MOVING_ACCURACY_FACTOR;
  return Math.max(MIN_MOVEMENT_M, factor * average.acc);
}

function choosePosition(
  { position, reportsSpeed },
  { lastFix, average, dwell, isStationary },
) {
  // The average speed takes several fixes to fall, and the position would drift meanwhile.
  const isStopped =
    isStationary || (lastFix.speed ?? Infinity) <= STOPPING_SPEED_MPS;
  const isDrift =
    reportsSpeed &&
    isStopped &&
    measureDistanceM(position, average) <
      getMovementThresholdM({ average, isStationary: true });
  if (isDrift) return position;

  // Where the speed is missing or noisy, only a long dwell shows a stop.
  return isLongDwell(dwell, lastFix.t) ? dwell.mean : average;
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
  const dwell = updateDwell(filter.dwell, average, fix.t);
  const isStationary =
    speedMps <= (filter.isStationary ? STARTING_SPEED_MPS : STOPPING_SPEED_MPS);
  const state = { lastFix: fix, average, dwell, speedMps, isStationary };

  return {
    ...state,
    position: choosePosition(filter, state),
    reportsSpeed: filter.reportsSpeed || !isStationary,
  };
}
