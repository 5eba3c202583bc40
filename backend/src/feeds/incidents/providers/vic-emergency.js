import { convertRecords } from "../../upstream/convert-records.js";
import { readFeatures } from "../../upstream/feature-pages.js";
import {
  readQuantity,
  readSentenceCase,
  readText,
  readTimestamp,
} from "../../upstream/record-fields.js";
import { readIncidentGeometry } from "../incident-geometry.js";
import { buildIncident } from "../incident.js";

const FIRE_CATEGORIES = new Set(["Fire", "Planned Burn"]);
// These are published as incidents of category Fire.
const NON_FIRE_SUBCATEGORIES = new Set([
  "Total Fire Ban",
  "Fire Danger Rating",
  "False Alarm",
]);
const ORIGIN_PROVIDER_IDS = { "NSW/RFS": "nsw-rfs", "SA/CFS": "sa-cfs" };

function readWarningFields({ category1, category2, location, name, action }) {
  if (!/fire$/i.test(category2)) return null;
  return {
    kind: "warning",
    name: readText(location) ?? readText(name),
    category: "Fire warning",
    alertLabel: category1,
    action: readText(action),
  };
}

function readIncidentFields(properties) {
  const { category1, category2, location, sourceTitle } = properties;
  if (!FIRE_CATEGORIES.has(category1)) return null;
  if (NON_FIRE_SUBCATEGORIES.has(category2)) return null;

  const hasTitle = readText(sourceTitle) && sourceTitle !== "Undefined";
  return {
    name: readText(hasTitle ? sourceTitle : location) ?? category2,
    category: category2 === "Other" ? category1 : readSentenceCase(category2),
    status: readSentenceCase(properties.status),
    location: readText(location),
    sizeHa: readQuantity(properties.size ?? properties.sizeFmt),
    originProviderId: ORIGIN_PROVIDER_IDS[properties.sourceOrg],
  };
}

function convertFeature({ geometry, properties }) {
  if (!properties.category1) throw new TypeError("category1 is missing");

  const fields =
    properties.feedType === "warning"
      ? readWarningFields(properties)
      : readIncidentFields(properties);
  if (!fields) return null;

  return buildIncident({
    ...fields,
    id: `${properties.feedType}-${properties.sourceId ?? properties.id}`,
    updatedAt: readTimestamp(properties.updated ?? properties.created),
    ...readIncidentGeometry(geometry),
  });
}

/** Converts a record of the `getIncidentJSON` endpoint, which has no warnings or areas. */
function convertPointRecord(record) {
  return convertFeature({
    geometry: {
      type: "Point",
      coordinates: [record.longitude, record.latitude],
    },
    properties: {
      id: record.incidentNo,
      feedType: record.feedType,
      category1: record.category1,
      category2: record.category2,
      sourceTitle: record.name,
      location: record.incidentLocation,
      status: record.incidentStatus,
      size: record.incidentSize,
      // The text dates are Melbourne time and name no zone.
      updated: new Date(record.lastUpdatedDt ?? NaN).toJSON(),
    },
  });
}

/** @type {import("../../providers.js").Provider} */
export const vicEmergency = {
  id: "vic-emergency",
  kind: "incidents",
  name: "VicEmergency",
  attribution: "© State of Victoria (Emergency Management Victoria)",
  bounds: [140.9, -39.3, 150.1, -33.9],
  requirement: "permission",
  refreshIntervalMinutes: 2,
  async fetchRecords({ client, settings, reportSkippedRecord }) {
    const body = await client.getJson(settings.url);
    return Array.isArray(body?.results)
      ? convertRecords(body.results, convertPointRecord, reportSkippedRecord)
      : convertRecords(readFeatures(body), convertFeature, reportSkippedRecord);
  },
};
