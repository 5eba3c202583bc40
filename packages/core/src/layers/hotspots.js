import { formatDateTime } from "../units/index.js";
import { describeAge } from "./feed-freshness.js";

const HOUR_MS = 3_600_000;

/** Age is shown by size as well as by colour. */
export const HOTSPOT_AGE_CLASSES = [
  { id: "2", maxHours: 2, colour: "#D8261D", sizePt: 14 },
  { id: "6", maxHours: 6, colour: "#F58A1F", sizePt: 12 },
  { id: "12", maxHours: 12, colour: "#FFD23E", sizePt: 10 },
  { id: "24", maxHours: 24, colour: "#FFF6D6", sizePt: 8.5 },
  { id: "older", maxHours: Infinity, colour: "#A9B6AE", sizePt: 7 },
];

const getAgeClassIndex = (ageHours) =>
  HOTSPOT_AGE_CLASSES.findIndex(({ maxHours }) => ageHours <= maxHours);

/** Returns the hotspots of whichever hotspot feed is on. */
export function listHotspots(feeds) {
  return (
    (feeds["hotspots-australia"]?.body ?? feeds["hotspots-world"]?.body)
      ?.hotspots ?? []
  );
}

/** Returns the id of the marker image of a hotspot, or of a group of `count` of them. */
export function getHotspotMarkerId({ detectedAt, count }, nowMs) {
  const { id } =
    HOTSPOT_AGE_CLASSES[getAgeClassIndex((nowMs - detectedAt) / HOUR_MS)];
  return count > 1 ? `hotspot-group-${id}` : `hotspot-${id}`;
}

/** Returns `{ markerId, label }` for the ages in a time window, and for older saved `hotspots`. */
export function listHotspotLegend(
  { hotspots = [], hours = Infinity },
  { t, nowMs },
) {
  const maxAgeHours = Math.max(
    hours,
    ...hotspots.map(({ detectedAt }) => (nowMs - detectedAt) / HOUR_MS),
  );
  return HOTSPOT_AGE_CLASSES.slice(0, getAgeClassIndex(maxAgeHours) + 1).map(
    ({ id }) => ({
      markerId: `hotspot-${id}`,
      label: t(`hotspots.ageClasses.${id}`),
    }),
  );
}

/** Returns the `{ label, value }` rows that describe a hotspot, or the newest of a group. */
export function listHotspotDetails(
  { detectedAt, satellite, sensor, confidence, powerMw, count },
  context,
) {
  const { t, nowMs } = context;
  const values = {
    detected: `${formatDateTime(detectedAt, nowMs)} · ${describeAge(detectedAt, context)}`,
    satellite: [satellite, sensor].filter(Boolean).join(" · "),
    confidence: confidence && t(`hotspots.confidences.${confidence}`),
    power: powerMw !== null && `${powerMw} MW`,
  };
  return Object.entries(values)
    .filter(([, value]) => value)
    .map(([key, value]) => ({ label: t(`hotspots.${key}`, { count }), value }));
}
