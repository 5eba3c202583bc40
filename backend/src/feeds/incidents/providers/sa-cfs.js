import { convertRecords } from "../../upstream/convert-records.js";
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
    const { feed } = await client.getXml(settings.url);
    if (!feed) throw new TypeError("response body has no Atom feed");
    return convertRecords(feed.entry ?? [], convertEntry, reportSkippedRecord);
  },
};
