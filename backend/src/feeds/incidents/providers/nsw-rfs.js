import { convertRecords } from "../../upstream/convert-records.js";
import { readFeatures } from "../../upstream/feature-pages.js";
import {
  readLabelledLines,
  readQuantity,
  readSentenceCase,
  readText,
  readZonedTime,
} from "../../upstream/record-fields.js";
import { readIncidentGeometry } from "../incident-geometry.js";
import { buildIncident } from "../incident.js";

function convertFeature({ geometry, properties }) {
  const details = readLabelledLines(properties.description);
  if (details.FIRE === "No") return null;

  return buildIncident({
    id: properties.guid.split("/").at(-1),
    name: readText(properties.title),
    category: readSentenceCase(details.TYPE),
    alertLabel: readText(properties.category),
    status: readText(details.STATUS),
    location: readText(details.LOCATION),
    sizeHa: readQuantity(details.SIZE),
    // pubDate names no zone. It is UTC, unlike UPDATED, which is Sydney time.
    updatedAt: readZonedTime(properties.pubDate, "d/M/yyyy h:mm:ss a", "UTC"),
    ...readIncidentGeometry(geometry),
  });
}

/** @type {import("../../providers.js").Provider} */
export const nswRfs = {
  id: "nsw-rfs",
  kind: "incidents",
  name: "NSW Rural Fire Service",
  attribution:
    "© State of New South Wales (NSW Rural Fire Service). For current information go to www.rfs.nsw.gov.au",
  bounds: [140.9, -37.6, 159.3, -28.1],
  refreshIntervalMinutes: 5,
  async fetchRecords({ client, settings, reportSkippedRecord }) {
    const features = readFeatures(await client.getJson(settings.url));
    return convertRecords(features, convertFeature, reportSkippedRecord);
  },
};
