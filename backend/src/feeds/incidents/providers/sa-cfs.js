import { convertRecords } from "../../upstream/convert-records.js";
import { fetchArcGisFeatures } from "../../upstream/feature-pages.js";
import { readPosition } from "../../upstream/position.js";
import {
  readSentenceCase,
  readText,
  readTimestamp,
} from "../../upstream/record-fields.js";
import { buildIncident } from "../incident.js";

function convertEntry(entry) {
  const { identifier, sent, status, msgType, info } = entry.content.alert;
  if (!status || !info.category) {
    throw new TypeError(`alert ${identifier} has no status or category`);
  }
  const isCurrent = status === "Actual" && msgType !== "Cancel";
  if (!isCurrent || !info.category.includes("Fire")) return null;

  const parameters = Object.fromEntries(
    info.parameter.map(({ valueName, value }) => [valueName, readText(value)]),
  );
  const [lat, lon] = info.area.circle.split(/[, ]/);

  return buildIncident({
    // The rest of the identifier is a timestamp that changes with each update.
    id: identifier.split("-")[0],
    name: parameters.IncidentName ?? readText(info.headline),
    category: readSentenceCase(parameters.SubCategory ?? info.event),
    alertLabel: parameters.WarningLevel,
    action: parameters.CallToAction,
    status: parameters.Status,
    location: parameters.Location,
    updatedAt: readTimestamp(sent),
    ...readPosition(lat, lon),
  });
}

function convertArcGisFeature({ attributes }) {
  const category = readSentenceCase(attributes.sub_cat ?? attributes.event);
  if (!category) throw new TypeError("sub_cat and event are missing");
  if (!/fire|burn/i.test(`${attributes.event} ${attributes.cat} ${category}`))
    return null;

  return buildIncident({
    id: readText(attributes.ident),
    name: readText(attributes.inc_name) ?? readText(attributes.headline),
    category,
    alertLabel: readText(attributes.warn_level),
    action: readText(attributes.cta),
    status: readText(attributes.inc_status),
    location: readText(attributes.location),
    updatedAt: attributes.updated,
    ...readPosition(attributes.lat, attributes.long),
  });
}

/** @type {import("../../providers.js").Provider} */
export const saCfs = {
  id: "sa-cfs",
  kind: "incidents",
  name: "SA Country Fire Service",
  attribution: "© Government of South Australia (Country Fire Service)",
  bounds: [128.9, -38.2, 141.1, -25.9],
  requirement: "permission",
  refreshIntervalMinutes: 5,
  async fetchRecords({ client, settings, reportSkippedRecord }) {
    if (settings.url.includes("/FeatureServer/")) {
      const features = await fetchArcGisFeatures(client, settings.url, {
        f: "json",
        outFields: "*",
      });
      return convertRecords(
        features,
        convertArcGisFeature,
        reportSkippedRecord,
      );
    }

    const { feed } = await client.getXml(settings.url);
    if (!feed) throw new TypeError("response body has no Atom feed");
    return convertRecords(feed.entry ?? [], convertEntry, reportSkippedRecord);
  },
};
