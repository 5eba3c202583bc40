import { parse } from "csv-parse/sync";
import { convertRecords } from "../../upstream/convert-records.js";
import { readTimestamp } from "../../upstream/record-fields.js";
import { buildHotspot } from "../hotspot.js";

/** The keyless file of each area API source. Operators can drop one when its satellite retires. */
export const FIRMS_FILE_PATHS = {
  VIIRS_NOAA20_NRT: "noaa-20-viirs-c2/csv/J1_VIIRS_C2",
  VIIRS_NOAA21_NRT: "noaa-21-viirs-c2/csv/J2_VIIRS_C2",
  MODIS_NRT: "modis-c6.1/csv/MODIS_C6_1",
};

const SATELLITE_NAMES = {
  N: "Suomi NPP",
  N20: "NOAA-20",
  N21: "NOAA-21",
  T: "Terra",
  A: "Aqua",
};
const REQUIRED_COLUMNS = ["latitude", "longitude", "acq_date", "acq_time"];

function buildProductUrl({ url, apiKey }, product, windowHours) {
  if (!apiKey) {
    const period = windowHours <= 24 ? "24h" : "7d";
    return `${url}/data/active_fire/${FIRMS_FILE_PATHS[product]}_Global_${period}.csv`;
  }
  // The area API counts UTC calendar days, of which the current one is incomplete.
  const dayCount = Math.ceil(windowHours / 24) + 1;
  return `${url}/api/area/csv/${apiKey}/${product}/world/${dayCount}`;
}

function readRows(text) {
  const [columns = []] = parse(text, { to: 1 });
  const missingColumn = REQUIRED_COLUMNS.find(
    (name) => !columns.includes(name),
  );
  if (missingColumn) {
    throw new TypeError(`response body has no ${missingColumn} column`);
  }
  return parse(text, { columns: true, skipEmptyLines: true });
}

function convertRow(row) {
  // The area API does not zero-pad HHMM.
  const time = row.acq_time.padStart(4, "0");
  return buildHotspot({
    lat: row.latitude,
    lon: row.longitude,
    detectedAt: readTimestamp(
      `${row.acq_date}T${time.slice(0, 2)}:${time.slice(2)}Z`,
    ),
    satellite: SATELLITE_NAMES[row.satellite] ?? row.satellite,
    sensor: "bright_ti4" in row ? "VIIRS" : "MODIS",
    confidence: row.confidence,
    powerMw: row.frp,
  });
}

/** @type {import("../../providers.js").Provider} */
export const nasaFirms = {
  id: "nasa-firms",
  kind: "hotspots",
  region: "world",
  name: "NASA FIRMS",
  attribution: "NASA FIRMS",
  bounds: [-180, -90, 180, 90],
  refreshIntervalMinutes: 30,
  async fetchRecords({ client, settings, windowHours, reportSkippedRecord }) {
    const productHotspots = [];
    for (const product of settings.products ?? Object.keys(FIRMS_FILE_PATHS)) {
      const text = await client.getText(
        buildProductUrl(settings, product, windowHours),
      );
      productHotspots.push(
        convertRecords(readRows(text), convertRow, reportSkippedRecord),
      );
    }
    return productHotspots.flat();
  },
};
