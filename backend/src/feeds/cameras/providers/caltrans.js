import { convertRecords } from "../../upstream/convert-records.js";
import { readPosition } from "../../upstream/position.js";
import { readText } from "../../upstream/record-fields.js";
import { buildCamera } from "../camera.js";

const DISTRICT_COUNT = 12;

function convertRecord({ cctv: { index, inService, location, imageData } }) {
  return buildCamera({
    id: `${location.district}-${index}`,
    name: readText(location.locationName),
    region: `Caltrans District ${location.district}`,
    direction: location.direction,
    isInService: inService === "true",
    imageUrl: imageData.static.currentImageURL,
    ...readPosition(location.latitude, location.longitude),
  });
}

/** @type {import("../../providers.js").Provider} */
export const caltrans = {
  id: "caltrans",
  kind: "cameras",
  name: "Caltrans",
  attribution: "California Department of Transportation",
  bounds: [-124.5, 32.5, -114.1, 42.1],
  refreshIntervalMinutes: 360,
  async fetchRecords({ client, settings, reportSkippedRecord }) {
    const records = [];
    for (let district = 1; district <= DISTRICT_COUNT; district++) {
      const fileName = `cctvStatusD${String(district).padStart(2, "0")}.json`;
      const body = await client.getJson(
        `${settings.url}/d${district}/cctv/${fileName}`,
      );
      if (!Array.isArray(body?.data)) {
        throw new TypeError(`${fileName} has no data array`);
      }
      records.push(...body.data);
    }
    return convertRecords(records, convertRecord, reportSkippedRecord);
  },
};
