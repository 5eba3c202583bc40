import { parse } from "csv-parse/sync";
import { convertRecords } from "../../upstream/convert-records.js";
import { readTimestamp } from "../../upstream/record-fields.js";
import { buildHotspot } from "../hotspot.js";

const PRODUCTS = [
  {
    filePath: "noaa-20-viirs-c2/csv/J1_VIIRS_C2",
    apiSource: "VIIRS_NOAA20_NRT",
  },
  {
    filePath: "noaa-21-viirs-c2/csv/J2_VIIRS_C2",
    apiSource: "VIIRS_NOAA21_NRT",
  },
  { filePath: "modis-c6.1/csv/MODIS_C6_1", apiSource: "MODIS_NRT" },
];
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
    return `${url}/data/active_fire/${product.filePath}_Global_${period}.csv`;
  }
  // The area API counts UTC calendar days, of which the current one is incomplete.
  const dayCount = Math.ceil(windowHours / 24) + 1;
  return `${url}/api/area/csv/${apiKey}/${product.apiSource}/world/${dayCount}`;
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
    for (const product of PRODUCTS) {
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
