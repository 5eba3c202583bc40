import { convertRecords } from "../../upstream/convert-records.js";
import { readFeatures } from "../../upstream/feature-pages.js";
import { readTimestamp } from "../../upstream/record-fields.js";
import { appendQuery } from "../../upstream/upstream-client.js";
import { buildHotspot } from "../hotspot.js";

const MAX_FEATURE_COUNT = 50_000;
const AGE_RANGE_HOURS = 6;
const MIN_AGE_RANGE_HOURS = 0.1;

/** The service has no confirmed paging, so a truncated age range is requested again in halves. */
async function* fetchAgeRange({ client, settings }, minHours, maxHours) {
  const body = await client.getJson(
    appendQuery(settings.url, {
      service: "WFS",
      version: "1.1.0",
      request: "GetFeature",
      typeName: "public:hotspots_three_days",
      outputFormat: "application/json",
      maxFeatures: MAX_FEATURE_COUNT,
      CQL_FILTER: `hours_since_hotspot>=${minHours} AND hours_since_hotspot<${maxHours}`,
    }),
  );
  const features = readFeatures(body);
  const isTruncated = body.numberMatched > features.length;
  if (!isTruncated) return yield features;

  if (maxHours - minHours < MIN_AGE_RANGE_HOURS) {
    throw new RangeError(
      `response is truncated: ${features.length} of ${body.numberMatched} features`,
    );
  }
  const middleHours = (minHours + maxHours) / 2;
  yield* fetchAgeRange({ client, settings }, minHours, middleHours);
  yield* fetchAgeRange({ client, settings }, middleHours, maxHours);
}

function convertFeature({ properties }) {
  const hotspot = buildHotspot({
    lat: properties.latitude,
    lon: properties.longitude,
    detectedAt: readTimestamp(properties.datetime),
    satellite: properties.satellite,
    sensor: properties.sensor,
    confidence: properties.confidence,
    powerMw: properties.power,
  });
  if (!properties.id) throw new TypeError("id is missing");
  return { id: properties.id, hotspot };
}

/** @type {import("../../providers.js").Provider} */
export const deaHotspots = {
  id: "dea-hotspots",
  kind: "hotspots",
  region: "australia",
  name: "Digital Earth Australia Hotspots",
  attribution: "© Commonwealth of Australia (Geoscience Australia)",
  bounds: [108, -45, 160, -8],
  refreshIntervalMinutes: 10,
  async fetchRecords({ client, settings, windowHours, reportSkippedRecord }) {
    // Newest first: a row that ages between two requests is then repeated, never missed.
    const hotspotsById = new Map();
    for (let hours = 0; hours < windowHours; hours += AGE_RANGE_HOURS) {
      const pages = fetchAgeRange(
        { client, settings },
        hours,
        Math.min(hours + AGE_RANGE_HOURS, windowHours),
      );
      for await (const features of pages) {
        const rows = convertRecords(
          features,
          convertFeature,
          reportSkippedRecord,
        );
        for (const { id, hotspot } of rows) hotspotsById.set(id, hotspot);
      }
    }
    return [...hotspotsById.values()];
  },
};
