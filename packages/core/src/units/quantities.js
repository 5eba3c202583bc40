/** @typedef {"metric" | "imperial" | "chains"} Units `chains` is imperial with distances in chains. */

const METRES_PER_FOOT = 0.3048;
const METRES_PER_CHAIN = 20.1168;
const METRES_PER_MILE = 1609.344;
const SQUARE_METRES_PER_HECTARE = 10_000;
const SQUARE_METRES_PER_ACRE = 4046.8564224;
const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];
const NO_BREAK_SPACE = "\u00A0";

/** Rounds a number and, from five digits, groups its thousands: "25 000". */
export function formatInteger(value) {
  const digits = String(Math.round(value));
  if (Math.abs(Math.round(value)) < 10_000) return digits;
  return digits.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

function formatThreeFigures(value) {
  if (value < 9.995) return value.toFixed(2);
  if (value < 99.95) return value.toFixed(1);
  return formatInteger(value);
}

/** Formats a distance: "574 m", "2.30 km", "820 ft", "1.43 mi" or "28.5 ch". */
export function formatDistance(distanceM, units = "metric") {
  if (units === "metric") {
    if (distanceM < 999.5) return `${Math.round(distanceM)} m`;
    return `${formatThreeFigures(distanceM / 1000)} km`;
  }
  if (
    units === "chains" &&
    distanceM >= METRES_PER_CHAIN &&
    distanceM < 10 * METRES_PER_MILE
  ) {
    return `${formatThreeFigures(distanceM / METRES_PER_CHAIN)} ch`;
  }

  const distanceFt = distanceM / METRES_PER_FOOT;
  if (distanceFt < 999.5) return `${Math.round(distanceFt)} ft`;
  return `${formatThreeFigures(distanceM / METRES_PER_MILE)} mi`;
}

/** Formats a height or an accuracy in whole metres or feet. */
export function formatElevation(elevationM, units = "metric") {
  if (units === "metric") return `${formatInteger(elevationM)} m`;
  return `${formatInteger(elevationM / METRES_PER_FOOT)} ft`;
}

/** Formats an area: "640 m²", "35.8 ha", "900 ft²" or "88.5 ac". */
export function formatArea(areaM2, units = "metric") {
  if (units === "metric") {
    if (areaM2 < SQUARE_METRES_PER_HECTARE / 10)
      return `${Math.round(areaM2)} m²`;
    return `${formatThreeFigures(areaM2 / SQUARE_METRES_PER_HECTARE)} ha`;
  }
  if (areaM2 < SQUARE_METRES_PER_ACRE / 10)
    return `${Math.round(areaM2 / METRES_PER_FOOT ** 2)} ft²`;
  return `${formatThreeFigures(areaM2 / SQUARE_METRES_PER_ACRE)} ac`;
}

/** Formats a bearing with three digits: "014°". */
export function formatBearing(bearingDeg) {
  const wholeDeg = ((Math.round(bearingDeg) % 360) + 360) % 360;
  return `${String(wholeDeg).padStart(3, "0")}°`;
}

/** Returns the nearest of the eight compass points. */
export function getCompassPoint(bearingDeg) {
  return COMPASS_POINTS.at(Math.round(bearingDeg / 45) % COMPASS_POINTS.length);
}

/** Formats a size in decimal units: "320 KB", "2.4 MB", "135 MB" or "1.2 GB". */
export function formatByteSize(byteCount) {
  if (byteCount <= 999_000) return `${Math.ceil(byteCount / 1e3)} KB`;
  if (byteCount < 9.95e6) return `${(byteCount / 1e6).toFixed(1)} MB`;
  if (byteCount < 999.5e6) return `${Math.round(byteCount / 1e6)} MB`;
  return `${(byteCount / 1e9).toFixed(1)} GB`;
}

/** Splits a formatted quantity at its first space, so that the unit can be set in smaller type. */
export function splitQuantity(text) {
  const [value, ...unitWords] = text.split(" ");
  return { value, unit: unitWords.join(" ") };
}

function getScaleUnit(maxDistanceM, units) {
  if (units === "metric") return maxDistanceM >= 1000 ? ["km", 1000] : ["m", 1];
  return maxDistanceM >= METRES_PER_MILE
    ? ["mi", METRES_PER_MILE]
    : ["ft", METRES_PER_FOOT];
}

/** Returns the longest scale bar of 1, 2 or 5 times a power of ten that fits `maxDistanceM`. */
export function getScaleBar(maxDistanceM, units = "metric") {
  const [unit, metresPerUnit] = getScaleUnit(maxDistanceM, units);
  const maxValue = maxDistanceM / metresPerUnit;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value =
    magnitude * ([5, 2].find((step) => step * magnitude <= maxValue) ?? 1);
  return { distanceM: value * metresPerUnit, label: `${value} ${unit}` };
}
