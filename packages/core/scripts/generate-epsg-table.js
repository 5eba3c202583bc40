// Writes src/crs/epsg-table.generated.js. Run it after updating epsg-index or proj4.
// Usage: node scripts/generate-epsg-table.js PROJ_DATABASE (proj.db, which GDAL installs)
import { readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import proj4 from "proj4";
import initSqlJs from "sql.js";
import { normalizeName } from "../src/crs/normalize-name.js";

const OUTPUT_URL = new URL(
  "../src/crs/epsg-table.generated.js",
  import.meta.url,
);
const ARC_SECONDS_PER_RADIAN = (180 * 3600) / Math.PI;
const GEODETIC_PARAMETER_PATTERN = /^\+(ellps|a|b|rf|R|pm)=/;
const IGNORED_PARAMETER_PATTERN =
  /^\+(datum=|towgs84=|nadgrids=|type=|no_defs|wktext|units=m$|(lat|lon|x|y)_0=0$)/;

const listParameters = (entry) => entry.proj4.match(/\+\w+(=("[^"]*"|\S+))?/g);

function listEntries(kind) {
  const index = createRequire(import.meta.url)("epsg-index/all.json");
  return Object.values(index).filter(
    (entry) => entry.kind === kind && entry.proj4,
  );
}

/** epsg-index has no Esri names, which most maps use. Returns `[geographicCode, datumName]` rows. */
async function readDatumNames(projDatabasePath) {
  const { Database } = await initSqlJs();
  const [{ values }] = new Database(readFileSync(projDatabasePath)).exec(`
    SELECT crs.code, datum.name FROM geodetic_crs crs
      JOIN geodetic_datum datum ON datum.auth_name = 'EPSG' AND datum.code = crs.datum_code
      WHERE crs.auth_name = 'EPSG'
    UNION
    SELECT crs.code, alias.alt_name FROM geodetic_crs crs
      JOIN alias_name alias ON alias.auth_name = 'EPSG' AND alias.code = crs.datum_code
      WHERE crs.auth_name = 'EPSG' AND alias.table_name = 'geodetic_datum' AND alias.source = 'ESRI'`);
  return values;
}

function findProj4Shift(entry) {
  const { datum } = new proj4.Proj(`+proj=longlat +datum=EPSG_${entry.code}`);
  if (!datum.datum_params) return null;

  const [dx, dy, dz, rx, ry, rz, scale] = datum.datum_params;
  if (!scale) return [dx, dy, dz];
  const rotations = [rx, ry, rz].map((angle) => angle * ARC_SECONDS_PER_RADIAN);
  return [dx, dy, dz, ...rotations, (scale - 1) * 1e6].map((value) =>
    Number(value.toFixed(6)),
  );
}

/** epsg-index mixes the signs and units of rotations, so only its pure translations are used. */
function findIndexShift(entry) {
  const indexShift = entry.proj4
    .match(/towgs84=(\S+)/)?.[1]
    .split(",")
    .map(Number);
  const isTranslation = indexShift?.slice(3).every((value) => value === 0);
  if (isTranslation) return indexShift.slice(0, 3);

  const isGeocentric =
    !indexShift && /=(GRS80|WGS84|NAD83)\b/.test(entry.proj4);
  return isGeocentric ? [0, 0, 0] : null;
}

/** Modern datums stay at zero, although proj4 has sub-metre shifts for some. */
function findShift(entry) {
  const indexShift = findIndexShift(entry);
  if (indexShift?.every((value) => value === 0)) return indexShift;
  return findProj4Shift(entry) ?? indexShift;
}

function buildDatumRow(entry, datumNames) {
  const parameters = listParameters(entry).filter((text) =>
    GEODETIC_PARAMETER_PATTERN.test(text),
  );
  const aliases = datumNames
    .filter(([code]) => String(code) === entry.code)
    .map(([, name]) => name);
  const keys = new Set([entry.name, ...aliases].map(normalizeName));

  return [
    entry.code,
    entry.name,
    parameters.join(" ") || "+ellps=WGS84",
    findShift(entry)?.join(","),
    [...keys].join(" "),
  ].join("|");
}

/** Many codes share a projection and differ only in datum, so each projection has one row. */
function buildProjectionRows(geographicEntries) {
  const codesByName = new Map(
    geographicEntries.map(({ name, code }) => [name, code]),
  );
  const codePairsByProjection = new Map();

  for (const entry of listEntries("CRS-PROJCRS")) {
    const [datumName] = entry.name.split(" / ");
    const wktCode = entry.wkt?.match(
      /AUTHORITY\["EPSG","(\d+)"\]\],PROJECTION/,
    )?.[1];
    const geographicCode = wktCode ?? codesByName.get(datumName);
    if (!geographicCode) continue;

    const isOnSphere = /\+nadgrids=@null/.test(entry.proj4);
    const parameters = listParameters(entry)
      .filter(
        (text) =>
          !GEODETIC_PARAMETER_PATTERN.test(text) &&
          !IGNORED_PARAMETER_PATTERN.test(text),
      )
      .join(" ");
    const nameTemplate = entry.name.replace(`${datumName} / `, "* / ");
    const key = `${nameTemplate}|${isOnSphere ? "+proj=webmerc" : parameters}`;
    const codePairs = codePairsByProjection.get(key) ?? [];
    codePairsByProjection.set(key, [
      ...codePairs,
      `${entry.code}:${geographicCode}`,
    ]);
  }
  return [...codePairsByProjection].map(
    ([key, codePairs]) => `${key}|${codePairs.join(" ")}`,
  );
}

const [projDatabasePath] = process.argv.slice(2);
if (!projDatabasePath)
  throw new Error("PROJ_DATABASE is required, such as /usr/share/proj/proj.db");

const datumNames = await readDatumNames(projDatabasePath);
const geographicEntries = listEntries("CRS-GEOGCRS");

writeFileSync(
  OUTPUT_URL,
  `// Generated by scripts/generate-epsg-table.js. Do not edit.
// Sources: the EPSG Dataset (© IOGP) through epsg-index, proj4's datum table and PROJ's datum aliases.

/** Columns: geographic CRS code, name, ellipsoid and prime meridian, shift to WGS 84, name keys. */
export const DATUM_ROWS = \`${geographicEntries.map((entry) => buildDatumRow(entry, datumNames)).join("\n")}\`;

/** Columns: name (with * for the datum), PROJ parameters, pairs of projected and geographic CRS codes. */
export const PROJECTION_ROWS = \`${buildProjectionRows(geographicEntries).join("\n")}\`;
`,
);
