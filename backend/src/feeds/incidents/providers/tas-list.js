import { DateTime } from "luxon";
import { convertRecords } from "../../upstream/convert-records.js";
import { fetchArcGisFeatures } from "../../upstream/feature-pages.js";
import { readPosition } from "../../upstream/position.js";
import { readText } from "../../upstream/record-fields.js";
import { buildIncident } from "../incident.js";

/** The layer's epoch values encode Hobart local time as if it were UTC. */
function readHobartTime(epochMs) {
  if (!epochMs) return null;
  return DateTime.fromMillis(epochMs, { zone: "UTC" })
    .setZone("Australia/Hobart", { keepLocalTime: true })
    .toMillis();
}

function convertFeature({ attributes, geometry }) {
  const { ALERT_TYPE, ALERT_SUMMARY } = attributes;
  if (!ALERT_TYPE) throw new TypeError("ALERT_TYPE is missing");
  if (!/fire|smoke|burn/i.test(`${ALERT_TYPE} ${ALERT_SUMMARY}`)) return null;

  return buildIncident({
    id: readText(attributes.IDENTIFIER),
    kind: "warning",
    name: readText(ALERT_SUMMARY) ?? ALERT_TYPE,
    category: "Fire warning",
    alertLabel: ALERT_TYPE,
    location: readText(attributes.AREA_DESCRIPTION),
    updatedAt: readHobartTime(attributes.EFFECTIVE_FROM_DATE),
    ...readPosition(geometry.y, geometry.x),
  });
}

/** @type {import("../../providers.js").Provider} */
export const tasList = {
  id: "tas-list",
  kind: "incidents",
  name: "Tasmania LIST",
  attribution: "© State of Tasmania (theLIST)",
  bounds: [143.7, -43.8, 148.6, -39.4],
  requirement: "permission",
  refreshIntervalMinutes: 5,
  async fetchRecords({ client, settings, reportSkippedRecord }) {
    const features = await fetchArcGisFeatures(client, settings.url, {
      f: "json",
      outFields:
        "IDENTIFIER,ALERT_TYPE,ALERT_SUMMARY,AREA_DESCRIPTION,EFFECTIVE_FROM_DATE",
    });
    return convertRecords(features, convertFeature, reportSkippedRecord);
  },
};
