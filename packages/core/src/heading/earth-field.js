import geomagnetism from "geomagnetism";

// The package throws outside the life of its newest model, WMM2025. Later dates use its last day.
const MODEL_START_MS = Date.UTC(2025, 0, 1);
const MODEL_END_MS = Date.UTC(2029, 10, 12);
const NANOTESLA_PER_MICROTESLA = 1000;

/**
 * Returns the Earth's field from the World Magnetic Model. A true bearing is the magnetic bearing
 * plus `declinationDeg`.
 *
 * @returns {{ declinationDeg: number, inclinationDeg: number, strengthMicrotesla: number }}
 */
export function computeEarthField({ lat, lon }, timeMs) {
  const date = new Date(
    Math.min(Math.max(timeMs, MODEL_START_MS), MODEL_END_MS),
  );
  const { decl, incl, f } = geomagnetism.model(date).point([lat, lon]);
  return {
    declinationDeg: decl,
    inclinationDeg: incl,
    strengthMicrotesla: f / NANOTESLA_PER_MICROTESLA,
  };
}
