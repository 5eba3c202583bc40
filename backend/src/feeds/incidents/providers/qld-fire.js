import { convertRecords } from "../../upstream/convert-records.js";
import { readFeatures } from "../../upstream/feature-pages.js";
import { readPosition } from "../../upstream/position.js";
import {
  readSentenceCase,
  readText,
  readTimestamp,
} from "../../upstream/record-fields.js";
import { readPolygons } from "../incident-geometry.js";
import { buildIncident } from "../incident.js";

const CATEGORIES = {
  "FIRE VEGETATION": "Vegetation fire",
  "FIRE PERMITTED BURN": "Permitted burn",
};

// ItemExpiryDateTimeLocal_ISO is ignored: it is in the past for many fires that are still going.
function convertFeature({ geometry, properties }) {
  const { GroupedType, WarningLevel } = properties;
  const isWarning = WarningLevel !== "Information";

  return buildIncident({
    id: readText(properties.UniqueID),
    name: readText(properties.WarningArea) ?? readText(properties.WarningTitle),
    category: CATEGORIES[GroupedType] ?? readSentenceCase(GroupedType),
    alertLabel: readText(WarningLevel),
    ...(isWarning && {
      kind: "warning",
      action: readText(properties.CallToAction),
    }),
    status: readText(properties.CurrentStatus),
    location: readText(properties.Location),
    updatedAt: readTimestamp(properties.ItemDateTimeLocal_ISO),
    ...readPosition(properties.Latitude, properties.Longitude),
    polygons: readPolygons(geometry),
  });
}

/** @type {import("../../providers.js").Provider} */
export const qldFire = {
  id: "qld-fire",
  kind: "incidents",
  name: "Queensland Fire Department",
  attribution: "© State of Queensland (Queensland Fire Department)",
  bounds: [137.9, -29.2, 153.6, -9.1],
  refreshIntervalMinutes: 5,
  async fetchRecords({ client, settings, reportSkippedRecord }) {
    const features = readFeatures(await client.getJson(settings.url));
    return convertRecords(features, convertFeature, reportSkippedRecord);
  },
};
