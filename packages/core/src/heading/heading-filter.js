import {
  computeInclinationDeg,
  computeMagneticHeadings,
} from "./orientation.js";
import { interpolateVector, measureVector } from "./vectors.js";

const HEADING_TIME_CONSTANT_MS = 200;
const DISTURBANCE_TIME_CONSTANT_MS = 1000;

const MAX_STRENGTH_ERROR_FRACTION = 0.25;
const MAX_INCLINATION_ERROR_DEG = 15;
const WORLD_STRENGTH_RANGE_MICROTESLA = { min: 20, max: 70 };

// Two thresholds on the recent fraction of disturbed samples keep the warning from flickering.
const INTERFERENCE_START_FRACTION = 0.7;
const INTERFERENCE_END_FRACTION = 0.3;

function isDisturbed(sample, earthField) {
  const strength = measureVector(sample.magneticField);
  if (!earthField)
    return (
      strength < WORLD_STRENGTH_RANGE_MICROTESLA.min ||
      strength > WORLD_STRENGTH_RANGE_MICROTESLA.max
    );

  return (
    Math.abs(strength / earthField.strengthMicrotesla - 1) >
      MAX_STRENGTH_ERROR_FRACTION ||
    Math.abs(computeInclinationDeg(sample) - earthField.inclinationDeg) >
      MAX_INCLINATION_ERROR_DEG
  );
}

/**
 * Smooths sensor samples into magnetic headings, and detects a field that is not the Earth's.
 * It smooths the vectors and not the angles, so 359° to 1° passes through north.
 */
export function createHeadingFilter() {
  let smoothedSample = null;
  let disturbedFraction = 0;
  let hasInterference = false;

  /**
   * @param {{ up: object, magneticField: object, timeMs: number }} sample The field is in microtesla.
   * @param {object | null} earthField From `computeEarthField`, when the position is known.
   */
  function addSample(sample, earthField) {
    const previousSample = smoothedSample ?? sample;
    const elapsedMs = smoothedSample
      ? Math.abs(sample.timeMs - smoothedSample.timeMs)
      : Infinity;
    const computeWeight = (timeConstantMs) =>
      1 - Math.exp(-elapsedMs / timeConstantMs);

    const weight = computeWeight(HEADING_TIME_CONSTANT_MS);
    smoothedSample = {
      up: interpolateVector(previousSample.up, sample.up, weight),
      magneticField: interpolateVector(
        previousSample.magneticField,
        sample.magneticField,
        weight,
      ),
      timeMs: sample.timeMs,
    };

    disturbedFraction +=
      computeWeight(DISTURBANCE_TIME_CONSTANT_MS) *
      (Number(isDisturbed(sample, earthField)) - disturbedFraction);
    hasInterference =
      disturbedFraction >
      (hasInterference
        ? INTERFERENCE_END_FRACTION
        : INTERFERENCE_START_FRACTION);

    return { ...computeMagneticHeadings(smoothedSample), hasInterference };
  }

  return { addSample };
}
