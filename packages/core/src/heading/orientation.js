import { normalizeBearingDeg } from "../measurement/index.js";
import {
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
} from "./vectors.js";

const DEGREES_PER_RADIAN = 180 / Math.PI;
const TOP_EDGE = { x: 0, y: 1, z: 0 };
const BACK_LENS = { x: 0, y: 0, z: -1 };

// The top edge gives the heading until it is 60° above the horizon, and the lens after that.
const MIN_TOP_EDGE_HORIZONTAL_LENGTH = 0.5;
// Within about 12° of vertical, a small wobble swings the lens's bearing through any angle.
const MIN_LENS_HORIZONTAL_LENGTH = 0.2;

/**
 * Returns tilt-compensated bearings from magnetic north. Either is null when it has no direction.
 *
 * @param {{ up: import("./vectors.js").Vector, magneticField: import("./vectors.js").Vector }} sample
 * @returns {{ headingDeg: number | null, lensHeadingDeg: number | null }}
 */
export function computeMagneticHeadings({ up, magneticField }) {
  const east = normalizeVector(computeCrossProduct(magneticField, up));
  const north = computeCrossProduct(normalizeVector(up), east);

  function computeBearingDeg(axis, minHorizontalLength) {
    const eastward = computeDotProduct(axis, east);
    const northward = computeDotProduct(axis, north);
    if (Math.hypot(eastward, northward) < minHorizontalLength) return null;
    return normalizeBearingDeg(
      Math.atan2(eastward, northward) * DEGREES_PER_RADIAN,
    );
  }

  const lensHeadingDeg = computeBearingDeg(
    BACK_LENS,
    MIN_LENS_HORIZONTAL_LENGTH,
  );
  return {
    headingDeg:
      computeBearingDeg(TOP_EDGE, MIN_TOP_EDGE_HORIZONTAL_LENGTH) ??
      lensHeadingDeg,
    lensHeadingDeg,
  };
}

/** Returns the angle of the measured field below the horizon. */
export function computeInclinationDeg({ up, magneticField }) {
  const upwardFraction = computeDotProduct(
    normalizeVector(up),
    normalizeVector(magneticField),
  );
  return (
    -Math.asin(Math.max(-1, Math.min(1, upwardFraction))) * DEGREES_PER_RADIAN
  );
}

/** Returns the shorter turn from `headingDeg` to `bearingDeg`: -180 to 180, positive to the right. */
export function computeTurnDeg(headingDeg, bearingDeg) {
  return normalizeBearingDeg(bearingDeg - headingDeg + 180) - 180;
}
