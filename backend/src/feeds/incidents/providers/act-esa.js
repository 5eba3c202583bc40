import { convertRecords } from "../../upstream/convert-records.js";
import { readPosition } from "../../upstream/position.js";
import {
  readLabelledLines,
  readRssItems,
  readSentenceCase,
  readText,
  readZonedTime,
} from "../../upstream/record-fields.js";
import { buildIncident } from "../incident.js";

const FIRE_TYPES = new Set(["GRASS AND BUSH FIRE", "HAZARD REDUCTION BURN"]);

function convertItem(item) {
  const details = readLabelledLines(item.description);
  if (!details.Type) throw new TypeError("description has no Type");
  if (!FIRE_TYPES.has(details.Type)) return null;

  const [lat, lon] = item["georss:point"].split(" ");
  // pubDate is when the feed was generated, and its zone label can be wrong.
  const updatedText = details.Updated?.replace(/\.\d+$/, "");

  return buildIncident({
    id: readText(item.guid),
    name: readText(details.Suburb) ?? readText(item.title),
    category: readSentenceCase(details.Type),
    status: readText(item.controlStatus) ?? readText(details.Status),
    location: readText(details.Location),
    updatedAt: readZonedTime(
      updatedText,
      "d MMM yyyy HH:mm:ss",
      "Australia/Sydney",
    ),
    ...readPosition(lat, lon),
  });
}

/** @type {import("../../providers.js").Provider} */
export const actEsa = {
  id: "act-esa",
  kind: "incidents",
  name: "ACT Emergency Services Agency",
  attribution: "© ACT Emergency Services Agency",
  bounds: [148.7, -36, 149.5, -35.1],
  requirement: "permission",
  refreshIntervalMinutes: 5,
  async fetchRecords({ client, settings, reportSkippedRecord }) {
    const items = readRssItems(await client.getXml(settings.url));
    return convertRecords(items, convertItem, reportSkippedRecord);
  },
};
