/**
 * @typedef {object} Heading
 * @property {"starting" | "ok" | "interference" | "unavailable"} status Of the magnetic sensor.
 * @property {number | null} headingDeg From true north. Null unless it is reliable.
 * @property {boolean} isCourse It is the GPS direction of travel.
 */

const WALKING_SPEED_MPS = 1;
const DRIVING_SPEED_MPS = 4;

/**
 * Chooses between the sensor and the GPS course. A vehicle's steel deflects the sensor without
 * always being detected, so the course wins at driving speed.
 *
 * @returns {Heading}
 */
export function chooseHeading({ status, headingDeg }, fix) {
  const minCourseSpeedMps =
    status === "ok" ? DRIVING_SPEED_MPS : WALKING_SPEED_MPS;
  if (Number.isFinite(fix?.headingDeg) && fix.speed >= minCourseSpeedMps) {
    return { status, headingDeg: fix.headingDeg, isCourse: true };
  }
  return {
    status,
    headingDeg: status === "ok" ? headingDeg : null,
    isCourse: false,
  };
}
