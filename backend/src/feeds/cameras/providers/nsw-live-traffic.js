import { convertRecords } from "../../upstream/convert-records.js";
import { readFeatures } from "../../upstream/feature-pages.js";
import { readPointPosition } from "../../upstream/position.js";
import { readText } from "../../upstream/record-fields.js";
import { buildCamera } from "../camera.js";

const REGION_NAMES = {
  SYD_MET: "Sydney inner",
  SYD_NORTH: "Sydney north",
  SYD_SOUTH: "Sydney south",
  SYD_WEST: "Sydney west",
  REG_NORTH: "Regional north",
  REG_SOUTH: "Regional south",
  REG_WEST: "Regional west",
};

function convertFeature({ id, geometry, properties }) {
  return buildCamera({
    id: readText(id),
    name: readText(properties.title),
    region:
      REGION_NAMES[properties.region] ??
      readText(properties.region) ??
      "New South Wales",
    direction: properties.direction,
    imageUrl: properties.href,
    ...readPointPosition(geometry),
  });
}

/** @type {import("../../providers.js").Provider} */
export const nswLiveTraffic = {
  id: "nsw-live-traffic",
  kind: "cameras",
  name: "Live Traffic NSW",
  attribution: "© State of New South Wales (Transport for NSW)",
  bounds: [140.9, -37.6, 153.7, -28.1],
  refreshIntervalMinutes: 360,
  async fetchRecords({ client, settings, reportSkippedRecord }) {
    const features = readFeatures(await client.getJson(settings.url));
    return convertRecords(features, convertFeature, reportSkippedRecord);
  },
};
