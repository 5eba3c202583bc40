import { DATUM_ROWS } from "./epsg-table.generated.js";
import { normalizeName } from "./normalize-name.js";

/**
 * @typedef {object} Datum
 * @property {string} name
 * @property {string} parameters The ellipsoid and prime meridian, as PROJ parameters.
 * @property {number[] | null} shift The 3 or 7 Helmert parameters to WGS 84, or null if unknown.
 * @property {RegionalShift[]} [regionalShifts] In order of preference. None if it counts as WGS 84.
 */

/** @typedef {{ bounds: import("../measurement/bounds.js").Bounds, shift: number[] }} RegionalShift */

/** The grid overlay asks for every point that it converts, and a search of the table is slow. */
const datumsByName = new Map();

const parseNumbers = (text) => text.split(",").map(Number);

function parseRegionalShift(text) {
  const [bounds, shift] = text.split(":").map(parseNumbers);
  return { bounds, shift };
}

function parseDatumRow(row) {
  const [code, name, parameters, shiftText, keys, regionsText] = row.split("|");

  return {
    code: Number(code),
    name,
    parameters,
    shift: shiftText ? parseNumbers(shiftText) : null,
    regionalShifts: regionsText
      ? regionsText.split(" ").map(parseRegionalShift)
      : [],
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

function searchDatums(key) {
  const matches = listDatumsContaining(key).filter((datum) =>
    datum.keys.includes(key),
  );
  return matches.find((datum) => datum.shift) ?? matches[0];
}

/** @returns {Datum | undefined} The datum with this EPSG, OGC or Esri name. */
export function findDatumByName(datumName) {
  if (!datumsByName.has(datumName))
    datumsByName.set(datumName, searchDatums(normalizeName(datumName)));
  return datumsByName.get(datumName);
}
