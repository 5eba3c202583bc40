import { convertRecords } from "../../upstream/convert-records.js";
import { readPosition } from "../../upstream/position.js";
import {
  readRssItems,
  readSentenceCase,
  readText,
  readTimestamp,
} from "../../upstream/record-fields.js";
import { buildIncident } from "../incident.js";

// "Bushfire (DROME, CITY OF ALBANY, GREAT SOUTHERN, CAD-ID: 822112)"
const INCIDENT_TITLE_PATTERN = /^(.+?) \((.+?)(?:, CAD-ID: \d+)?\)$/;
// "Bushfire Advice MONITOR CONDITIONS - GIBB" or "Smoke Alert FOR MUNDARING"
const WARNING_TITLE_PATTERN =
  /(Emergency Warning|Watch and Act|Advice|All Clear|Smoke Alert) (?:FOR |(.+?) - )?(.+)$/i;
const FIRE_WARNING_PATTERN = /^(\w+ ?)?(fire|smoke)/i;

function readSharedFields(item) {
  return {
    id: readText(item.guid),
    updatedAt: readTimestamp(item.pubDate),
    ...readPosition(item["geo:lat"], item["geo:long"]),
  };
}

/** Unlike standard GeoRSS, each vertex is "lat,lon" with a comma. */
function readWarningPolygons(item) {
  const ringTexts = [item["georss:polygon"]].flat().filter(Boolean);
  return ringTexts.map((text) => [
    text.split(/\s+/).map((vertex) => vertex.split(",").map(Number).reverse()),
  ]);
}

function convertIncident(item) {
  const match = item.title.match(INCIDENT_TITLE_PATTERN);
  if (!match) throw new TypeError(`unexpected incident title: ${item.title}`);

  const [, type, location] = match;
  if (!/fire|burn/i.test(type)) return null;

  return buildIncident({
    ...readSharedFields(item),
    name: location.split(",")[0],
    category: readSentenceCase(type),
    location,
  });
}

function convertWarning(item) {
  if (!FIRE_WARNING_PATTERN.test(item.title)) return null;

  const [, alertLabel, action, name = item.title] =
    item.title.match(WARNING_TITLE_PATTERN) ?? [];
  return buildIncident({
    ...readSharedFields(item),
    kind: "warning",
    name,
    category: "Fire warning",
    alertLabel,
    action: readSentenceCase(action),
    polygons: readWarningPolygons(item),
  });
}

/** @type {import("../../providers.js").Provider} */
export const emergencyWa = {
  id: "emergency-wa",
  kind: "incidents",
  name: "Emergency WA",
  attribution:
    "© Government of Western Australia (Department of Fire and Emergency Services)",
  bounds: [112.8, -35.3, 129.1, -13.6],
  requirement: "permission",
  refreshIntervalMinutes: 2,
  async fetchRecords({ client, settings, reportSkippedRecord }) {
    const incidentItems = readRssItems(
      await client.getXml(`${settings.url}/incidents`),
    );
    const warningItems = readRssItems(
      await client.getXml(`${settings.url}/warnings`),
    );
    return [
      ...convertRecords(incidentItems, convertIncident, reportSkippedRecord),
      ...convertRecords(warningItems, convertWarning, reportSkippedRecord),
    ];
  },
};
