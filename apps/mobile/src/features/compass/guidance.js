import { computeTurnDeg } from "@flankline/core/heading";
import {
  measureBearingDeg,
  measureDistanceM,
} from "@flankline/core/measurement";

const MIN_ARRIVAL_RADIUS_M = 10;
const MAX_ARRIVAL_RADIUS_M = 25;

// An error of a third of the distance can turn the bearing by about 20°.
const MIN_DISTANCE_TO_ACCURACY_RATIO = 3;

function getSensorNotice({ status, isCourse }) {
  return !isCourse && ["interference", "unavailable"].includes(status)
    ? status
    : null;
}

/**
 * Returns what the compass shows. A value that is not known is null, and is never guessed.
 *
 * @param {object} state
 * @param {{ lat: number, lon: number } | null} state.target
 * @param {{ status: string, fix: object | null }} state.position
 * @param {{ status: string, headingDeg: number | null, isCourse: boolean }} state.heading
 * @returns {{ distanceM: number | null, bearingDeg: number | null, turnDeg: number | null, notice: string | null }}
 */
export function computeGuidance({
  target,
  position: { status, fix },
  heading,
}) {
  const guidance = {
    distanceM: null,
    bearingDeg: null,
    turnDeg: null,
    notice: getSensorNotice(heading),
  };
  if (!target) return guidance;
  if (!fix) return { ...guidance, notice: status };

  const distanceM = measureDistanceM(fix, target);
  const hasArrived =
    fix.acc <= MAX_ARRIVAL_RADIUS_M &&
    distanceM <= Math.max(MIN_ARRIVAL_RADIUS_M, fix.acc);
  if (hasArrived) return { ...guidance, distanceM, notice: "arrived" };

  const bearingDeg = measureBearingDeg(fix, target);
  const isInaccurate =
    fix.acc > MAX_ARRIVAL_RADIUS_M &&
    distanceM < fix.acc * MIN_DISTANCE_TO_ACCURACY_RATIO;
  return {
    distanceM,
    bearingDeg,
    turnDeg:
      heading.headingDeg === null
        ? null
        : computeTurnDeg(heading.headingDeg, bearingDeg),
    notice: isInaccurate ? "inaccurate" : guidance.notice,
  };
}
