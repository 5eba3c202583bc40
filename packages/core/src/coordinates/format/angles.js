const THOUSANDTHS_PER_MINUTE = 1000;
const TENTHS_PER_SECOND = 10;

const padNumber = (value, decimalCount, length) =>
  value.toFixed(decimalCount).padStart(length, "0");

// Each angle is rounded once, to its smallest unit, so that a carry never leaves 60 behind.
function formatMinutesAngle(angleDeg) {
  const unitsPerDegree = 60 * THOUSANDTHS_PER_MINUTE;
  const unitCount = Math.round(angleDeg * unitsPerDegree);
  const minutes = (unitCount % unitsPerDegree) / THOUSANDTHS_PER_MINUTE;
  return `${Math.floor(unitCount / unitsPerDegree)}°${padNumber(minutes, 3, 6)}′`;
}

function formatSecondsAngle(angleDeg) {
  const unitsPerMinute = 60 * TENTHS_PER_SECOND;
  const unitCount = Math.round(angleDeg * 60 * unitsPerMinute);
  const totalMinutes = Math.floor(unitCount / unitsPerMinute);
  const seconds = (unitCount % unitsPerMinute) / TENTHS_PER_SECOND;
  return `${Math.floor(totalMinutes / 60)}°${padNumber(totalMinutes % 60, 0, 2)}′${padNumber(seconds, 1, 4)}″`;
}

function formatWithHemispheres({ lat, lon }, formatAngle) {
  const latitudeText = formatAngle(Math.abs(lat)) + (lat < 0 ? "S" : "N");
  const longitudeText = formatAngle(Math.abs(lon)) + (lon < 0 ? "W" : "E");
  return `${latitudeText} ${longitudeText}`;
}

/** Formats "-33.65701, 150.36170", with an ASCII minus sign so that other apps can read it. */
export function formatDecimalDegrees({ lat, lon }) {
  // The first rounding turns -0.000001 into zero, which then prints without a sign.
  return [lat, lon]
    .map((angleDeg) => Number(angleDeg.toFixed(5)).toFixed(5))
    .join(", ");
}

/** Formats "33°39.421′S 150°21.702′E". */
export function formatDegreesMinutes(position) {
  return formatWithHemispheres(position, formatMinutesAngle);
}

/** Formats "33°39′25.2″S 150°21′42.1″E". */
export function formatDegreesMinutesSeconds(position) {
  return formatWithHemispheres(position, formatSecondsAngle);
}
