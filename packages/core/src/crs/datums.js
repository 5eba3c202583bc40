import { DATUM_ROWS } from "./epsg-table.generated.js";
import { normalizeName } from "./normalize-name.js";

/**
 * @typedef {object} Datum
 * @property {string} name
 * @property {string} parameters The ellipsoid and prime meridian, as PROJ parameters.
 * @property {number[] | null} shift The 3 or 7 Helmert parameters to WGS 84, or null if unknown.
 */

/** Shifts that suit the whole area of a datum, where the table has a grid or a regional fit. */
const SHIFTS_BY_DATUM_NAME = {
  NAD27: [-8, 160, 176], // EPSG:1173
  AGD66: [-127.8, -52.3, 152.9], // EPSG:15788
  OSGB36: [446.448, -125.157, 542.06, 0.15, 0.247, 0.842, -20.489], // EPSG:1314
  "MGI (Ferro)": [577.326, 90.129, 463.919, 5.137, 1.474, 5.297, 2.4232], // EPSG:3896
};

const NAD27_ALASKA_SHIFT = [-5, 135, 172]; // EPSG:1176
const NAD27_WESTERN_ALEUTIANS_SHIFT = [2, 204, 105]; // EPSG:1250
const NAD27_CANADA_SHIFT = [-10, 158, 187]; // EPSG:1172

function parseDatumRow(row) {
  const [code, name, parameters, shiftText, keys] = row.split("|");
  const tableShift = shiftText ? shiftText.split(",").map(Number) : null;

  return {
    code: Number(code),
    name,
    parameters,
    shift: SHIFTS_BY_DATUM_NAME[name] ?? tableShift,
    keys: keys.split(" "),
  };
}

function listDatumsContaining(text) {
  return DATUM_ROWS.split("\n")
    .filter((row) => row.includes(text))
    .map(parseDatumRow);
}

/** @returns {Datum | undefined} The datum of the geographic CRS with this EPSG code. */
export function findDatumByCode(code) {
  return listDatumsContaining(`${code}|`).find((datum) => datum.code === code);
}

/** @returns {Datum | undefined} The datum with this EPSG, OGC or Esri name. */
export function findDatumByName(datumName) {
  const key = normalizeName(datumName);
  const matches = listDatumsContaining(key).filter((datum) =>
    datum.keys.includes(key),
  );
  return matches.find((datum) => datum.shift) ?? matches[0];
}

/**
 * Returns `crs` with the datum shift that fits the region of a `[lon, lat]`.
 * Only NAD27 has regional shifts.
 */
export function applyRegionalShift(crs, [lon, lat]) {
  if (crs.datumName !== "NAD27") return crs;
  if (lon > 0) return { ...crs, datumShift: NAD27_WESTERN_ALEUTIANS_SHIFT };
  if (lon < -141) return { ...crs, datumShift: NAD27_ALASKA_SHIFT };
  if (lat > 49) return { ...crs, datumShift: NAD27_CANADA_SHIFT };
  return crs;
}
