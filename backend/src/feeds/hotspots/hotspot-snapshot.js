import { MAX_HOTSPOT_AGE_HOURS } from "./hotspot.js";

const HOUR_MS = 3_600_000;
// A polar satellite's detections can be published hours after its pass.
const PUBLICATION_DELAY_HOURS = 12;

/** Positions are stored as integers of this many per degree, which is about a metre. */
export const UNITS_PER_DEGREE = 1e5;

/**
 * Detections, newest first, as one typed array per field: small to store and fast to scan.
 *
 * @typedef {object} HotspotSnapshot
 * @property {Int32Array} lats
 * @property {Int32Array} lons
 * @property {Uint32Array} epochSeconds
 * @property {Float32Array} powersMw NaN where unknown.
 * @property {Uint16Array} labelIndexes Indexes into `labels`.
 * @property {{ satellite: string, sensor: string, confidence: string }[]} labels
 */

/** Returns how many hours a refresh must download. Older detections are kept from the last one. */
export function getRefreshWindowHours(previousFetchedAt, nowMs) {
  if (previousFetchedAt === null) return MAX_HOTSPOT_AGE_HOURS;

  const elapsedHours = Math.floor((nowMs - previousFetchedAt) / HOUR_MS);
  return Math.min(
    MAX_HOTSPOT_AGE_HOURS,
    elapsedHours + PUBLICATION_DELAY_HOURS,
  );
}

/** Returns the detection at `index` of a snapshot. */
export function getHotspot(snapshot, index) {
  const powerMw = snapshot.powersMw[index];
  return {
    lat: snapshot.lats[index] / UNITS_PER_DEGREE,
    lon: snapshot.lons[index] / UNITS_PER_DEGREE,
    detectedAt: snapshot.epochSeconds[index] * 1000,
    powerMw: Number.isNaN(powerMw) ? null : Math.round(powerMw * 10) / 10,
    ...snapshot.labels[snapshot.labelIndexes[index]],
  };
}

function packHotspots(hotspots) {
  const labels = [];
  const labelIndexesByKey = new Map();

  function getLabelIndex({ satellite, sensor, confidence }) {
    const key = `${satellite}|${sensor}|${confidence}`;
    if (!labelIndexesByKey.has(key)) {
      labelIndexesByKey.set(key, labels.length);
      labels.push({ satellite, sensor, confidence });
    }
    return labelIndexesByKey.get(key);
  }

  return {
    lats: Int32Array.from(hotspots, ({ lat }) =>
      Math.round(lat * UNITS_PER_DEGREE),
    ),
    lons: Int32Array.from(hotspots, ({ lon }) =>
      Math.round(lon * UNITS_PER_DEGREE),
    ),
    epochSeconds: Uint32Array.from(
      hotspots,
      ({ detectedAt }) => detectedAt / 1000,
    ),
    powersMw: Float32Array.from(hotspots, ({ powerMw }) => powerMw ?? NaN),
    labelIndexes: Uint16Array.from(hotspots, getLabelIndex),
    labels,
  };
}

/**
 * Combines the downloaded `hotspots` of the last `windowHours` with the older detections of
 * `previousSnapshot`.
 *
 * @returns {HotspotSnapshot}
 */
export function buildHotspotSnapshot(
  hotspots,
  { previousSnapshot, windowHours, nowMs },
) {
  const windowStartMs = nowMs - windowHours * HOUR_MS;
  const retentionStartMs = nowMs - MAX_HOTSPOT_AGE_HOURS * HOUR_MS;

  const previousHotspots = Array.from(
    previousSnapshot?.lats ?? [],
    (_, index) => getHotspot(previousSnapshot, index),
  );
  const retainedHotspots = previousHotspots.filter(
    ({ detectedAt }) =>
      detectedAt >= retentionStartMs && detectedAt < windowStartMs,
  );

  return packHotspots(
    hotspots
      .filter(({ detectedAt }) => detectedAt >= windowStartMs)
      .sort((first, second) => second.detectedAt - first.detectedAt)
      .concat(retainedHotspots),
  );
}
