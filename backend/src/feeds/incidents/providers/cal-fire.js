import { convertRecords } from "../../upstream/convert-records.js";
import { readFeatures } from "../../upstream/feature-pages.js";
import {
  readQuantity,
  readText,
  readTimestamp,
} from "../../upstream/record-fields.js";
import { readIncidentGeometry } from "../incident-geometry.js";
import { buildIncident, readAcresAsHectares } from "../incident.js";

function convertFeature({ geometry, properties }) {
  if (properties.Type === "Hazmat") return null;

  return buildIncident({
    id: readText(properties.UniqueId),
    name: readText(properties.Name),
    category: readText(properties.Type),
    status: properties.IsActive === false ? "Inactive" : "Active",
    location: readText(properties.Location),
    sizeHa: readAcresAsHectares(properties.AcresBurned),
    containedPercent: readQuantity(properties.PercentContained),
    updatedAt:
      readTimestamp(properties.Updated) ?? readTimestamp(properties.Started),
    ...readIncidentGeometry(geometry),
  });
}

/** @type {import("../../providers.js").Provider} */
export const calFire = {
  id: "cal-fire",
  kind: "incidents",
  name: "CAL FIRE",
  attribution: "California Department of Forestry and Fire Protection",
  bounds: [-124.5, 32.5, -114.1, 42.1],
  requirement: "permission",
  refreshIntervalMinutes: 5,
  async fetchRecords({ client, settings, reportSkippedRecord }) {
    const features = readFeatures(await client.getJson(settings.url));
    return convertRecords(features, convertFeature, reportSkippedRecord);
  },
};
