import { computeEarthField } from "@flankline/core/heading";

const SAMPLE_INTERVAL_MS = 200;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAGNET_STRENGTH_MICROTESLA = 90;

// Held as for reading, so that both the top edge and the lens have a direction.
const PITCH_RAD = 45 * RADIANS_PER_DEGREE;

function convertToPhoneAxes({ right, forward, up }) {
  return {
    x: right,
    y: forward * Math.cos(PITCH_RAD) + up * Math.sin(PITCH_RAD),
    z: up * Math.cos(PITCH_RAD) - forward * Math.sin(PITCH_RAD),
  };
}

function buildSample({ position, headingDeg, compass }, timeMs) {
  const { declinationDeg, inclinationDeg, strengthMicrotesla } =
    computeEarthField(position, timeMs);
  const magneticHeadingRad = (headingDeg - declinationDeg) * RADIANS_PER_DEGREE;
  const horizontalStrength =
    strengthMicrotesla * Math.cos(inclinationDeg * RADIANS_PER_DEGREE);
  const magnetStrength =
    compass === "interference" ? MAGNET_STRENGTH_MICROTESLA : 0;

  return {
    timeMs,
    up: convertToPhoneAxes({ right: 0, forward: 0, up: 1 }),
    magneticField: convertToPhoneAxes({
      right: magnetStrength - horizontalStrength * Math.sin(magneticHeadingRad),
      forward: horizontalStrength * Math.cos(magneticHeadingRad),
      up: -strengthMicrotesla * Math.sin(inclinationDeg * RADIANS_PER_DEGREE),
    }),
  };
}

/**
 * Reports the raw vectors of a tilted phone that faces the simulator's true `headingDeg`. The
 * simulator's `compass` is "working", "interference" or "missing".
 */
export function createFakeSensors({ simulator, clock }) {
  const isPresent = () => simulator.getState().compass !== "missing";

  return {
    hasCompass: async () => isPresent(),
    subscribeToOrientation(listener) {
      const timer = setInterval(() => {
        if (isPresent())
          listener(buildSample(simulator.getState(), clock.now()));
      }, SAMPLE_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
