import { computeDestination } from "@flankline/core/measurement";

// A reported accuracy is the radius that holds 68% of fixes: 1.51 standard deviations per axis.
const ACCURACY_IN_DEVIATIONS = 1.51;
const LEHMER_MODULUS = 2 ** 31 - 1;
const LEHMER_MULTIPLIER = 48_271;

/** Returns a seeded generator of standard normal values (Box-Muller over a Lehmer generator). */
function createNormalGenerator(seed) {
  let state = (seed * 2_654_435_761) % LEHMER_MODULUS;
  const getUniform = () => {
    state = (state * LEHMER_MULTIPLIER) % LEHMER_MODULUS;
    return state / LEHMER_MODULUS;
  };
  return () =>
    Math.sqrt(-2 * Math.log(getUniform())) *
    Math.cos(2 * Math.PI * getUniform());
}

/**
 * Generates one GPS fix per second for a walker, with as much error as each fix reports.
 *
 * @param {object} [options]
 * @param {number} [options.correlation] Of the error from one second to the next: 0 scatters, 0.98 drifts.
 * @param {number} [options.errorScale] 0 gives exact positions.
 */
export function createSimulatedWalk({
  start = { lat: -33.6526516, lon: 150.3510619 },
  startMs = Date.UTC(2026, 9, 17, 3, 32),
  accuracyM = 5,
  correlation = 0,
  errorScale = 1,
  seed = 1,
} = {}) {
  const getNormal = createNormalGenerator(seed);
  const deviationM = (errorScale * accuracyM) / ACCURACY_IN_DEVIATIONS;
  const updateError = (error) =>
    correlation * error + Math.sqrt(1 - correlation ** 2) * getNormal();
  let errors = [getNormal(), getNormal()];
  let position = start;
  let timeMs = startMs;

  function generateFixes(fixCount, stepM, bearingDeg) {
    return Array.from({ length: fixCount }, () => {
      position = computeDestination(position, stepM, bearingDeg);
      timeMs += 1_000;
      errors = errors.map(updateError);

      const shiftedNorth = computeDestination(
        position,
        errors[0] * deviationM,
        0,
      );
      const reported = computeDestination(
        shiftedNorth,
        errors[1] * deviationM,
        90,
      );
      return { ...reported, alt: 900, t: timeMs, acc: accuracyM, speed: stepM };
    });
  }

  return {
    generateWalkFixes({ distanceM, bearingDeg = 125, speedMps = 1.4 }) {
      const fixCount = Math.ceil(distanceM / speedMps);
      return generateFixes(fixCount, distanceM / fixCount, bearingDeg);
    },
    generateStationaryFixes: ({ durationS }) => generateFixes(durationS, 0, 0),
  };
}
