import { buildCrs } from "./build-crs.js";
import { CrsError } from "./crs-error.js";
import { findDatumByCode } from "./datums.js";
import { PROJECTION_ROWS } from "./epsg-table.generated.js";

const WEB_MERCATOR_CODE = 3857;
const WEB_MERCATOR_ALIASES = [3785, 102100, 102113, 900913];

function parseProjParameter(text) {
  const [key, value] = text.slice(1).split("=");
  if (value === undefined) return [key, true];
  return [key, Number.isNaN(Number(value)) ? value : Number(value)];
}

function findProjectedCrs(epsg) {
  const codePairPattern = new RegExp(`[| ]${epsg}:(\\d+)`);
  const row = PROJECTION_ROWS.split("\n").find((text) =>
    codePairPattern.test(text),
  );
  const datum = row && findDatumByCode(Number(row.match(codePairPattern)[1]));
  if (!datum) throw new CrsError("unsupported_projection", `EPSG:${epsg}`);

  const [nameTemplate, parameters] = row.split("|");
  const projection = Object.fromEntries(
    parameters.split(" ").map(parseProjParameter),
  );
  return buildCrs({
    name: nameTemplate.replace("*", datum.name),
    epsg,
    projection,
    datum,
  });
}

/**
 * @param {number} code The EPSG code of a geographic or projected CRS.
 * @returns {import("./build-crs.js").Crs}
 * @throws {CrsError}
 */
export function resolveEpsgCode(code) {
  if (!Number.isInteger(code))
    throw new CrsError("unsupported_projection", `EPSG:${code}`);

  const epsg = WEB_MERCATOR_ALIASES.includes(code) ? WEB_MERCATOR_CODE : code;
  const datum = findDatumByCode(epsg);
  if (!datum) return findProjectedCrs(epsg);
  return buildCrs({
    name: datum.name,
    epsg,
    projection: { proj: "longlat" },
    datum,
  });
}
