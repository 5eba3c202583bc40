import { convertRecords } from "../../upstream/convert-records.js";
import { readFeatures } from "../../upstream/feature-pages.js";
import { readPointPosition } from "../../upstream/position.js";
import { readText } from "../../upstream/record-fields.js";
import { buildCamera } from "../camera.js";

const LIST_NAMES = ["webcameras", "floodcameras"];

function convertFeature(listName, { geometry, properties }) {
  return buildCamera({
    id: properties.id && `${listName}-${properties.id}`,
    name: readText(properties.description),
    region: readText(properties.district) ?? "Queensland",
    direction: properties.direction,
    imageUrl: properties.image_url,
    ...readPointPosition(geometry),
  });
}

/** @type {import("../../providers.js").Provider} */
export const qldTraffic = {
  id: "qld-traffic",
  kind: "cameras",
  name: "QLDTraffic",
  attribution: "© State of Queensland (Department of Transport and Main Roads)",
  bounds: [137.9, -29.2, 153.6, -9.1],
  refreshIntervalMinutes: 360,
  async fetchRecords({ client, settings, reportSkippedRecord }) {
    const cameras = [];
    for (const listName of LIST_NAMES) {
      const body = await client.getJson(`${settings.url}/${listName}.geojson`);
      const convertListFeature = (feature) => convertFeature(listName, feature);
      cameras.push(
        ...convertRecords(
          readFeatures(body),
          convertListFeature,
          reportSkippedRecord,
        ),
      );
    }
    return cameras;
  },
};
