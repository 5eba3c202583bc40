import { convertRecords } from "../../upstream/convert-records.js";
import { fetchWfsFeatures } from "../../upstream/feature-pages.js";
import { readPosition } from "../../upstream/position.js";
import {
  readQuantity,
  readText,
  readTimestamp,
} from "../../upstream/record-fields.js";
import { buildIncident } from "../incident.js";

const STATUSES = {
  OC: "Out of control",
  BH: "Being held",
  UC: "Under control",
  EX: "Out",
};

function convertFeature({ properties }) {
  return buildIncident({
    id: readText(properties.national_fire_id),
    name: `${properties.agency_code} ${properties.agency_fire_id}`,
    category:
      properties.fire_was_prescribed === 1 ? "Prescribed fire" : "Wildfire",
    status: STATUSES[properties.stage_of_control_status],
    sizeHa: readQuantity(properties.fire_size),
    containedPercent: readQuantity(properties.percent_contained),
    updatedAt: readTimestamp(properties.status_date),
    // The geometry is in EPSG:3978 metres.
    ...readPosition(properties.latitude, properties.longitude),
  });
}

const getVersionTime = (feature) =>
  readTimestamp(feature.properties?.record_start);

/** @type {import("../../providers.js").Provider} */
export const cwfis = {
  id: "cwfis",
  kind: "incidents",
  name: "Canadian Wildland Fire Information System",
  attribution:
    "Natural Resources Canada. Contains information licensed under the Open Government Licence – Canada",
  bounds: [-141.1, 41.6, -52.5, 83.2],
  refreshIntervalMinutes: 15,
  async fetchRecords({ client, settings, reportSkippedRecord }) {
    const features = await fetchWfsFeatures(client, settings.url, {
      typeNames: "public:cwfif_national_activefires",
      CQL_FILTER: "now()>=record_start AND now()<=record_end",
      sortBy: "id",
    });

    // Rows are versions of a fire, so a later one replaces an earlier one.
    features.sort(
      (first, second) => getVersionTime(first) - getVersionTime(second),
    );
    const versions = convertRecords(
      features,
      convertFeature,
      reportSkippedRecord,
    );
    return [...new Map(versions.map((fire) => [fire.id, fire])).values()];
  },
};
