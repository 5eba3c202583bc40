import { CrsError } from "./crs-error.js";
import { findProjectionName } from "./projections.js";

/**
 * @typedef {object} Crs Plain JSON.
 * @property {string} name
 * @property {number | null} epsg
 * @property {string} datumName
 * @property {number[]} datumShift Helmert parameters to WGS 84.
 * @property {boolean} isDatumAssumed The file names no datum, and WGS 84 was inferred from its ellipsoid.
 * @property {string} projectionName
 * @property {boolean} isGeographic
 * @property {{ zone: number, isSouth: boolean } | null} utmZone
 * @property {Record<string, string | number | boolean>} projection PROJ parameters, such as `{ proj: "utm", zone: 55 }`.
 * @property {string} geodeticParameters The ellipsoid and prime meridian, as PROJ parameters.
 */

function findUtmZone({
  proj,
  zone,
  south,
  lon_0 = 0,
  lat_0 = 0,
  k,
  x_0,
  y_0 = 0,
}) {
  if (proj === "utm") return { zone, isSouth: Boolean(south) };

  const meridianZone = (lon_0 + 183) / 6;
  const hasUtmOrigin =
    lat_0 === 0 && x_0 === 500_000 && [0, 10_000_000].includes(y_0);
  const isUtm =
    proj === "tmerc" &&
    k === 0.9996 &&
    hasUtmOrigin &&
    Number.isInteger(meridianZone);
  return isUtm ? { zone: meridianZone, isSouth: y_0 > 0 } : null;
}

const AUSTRALIAN_GRID_NAMES = {
  GDA94: "MGA",
  GDA2020: "MGA",
  AGD66: "AMG",
  AGD84: "AMG",
};

function describeProjection(projectionId, utmZone, datumName) {
  if (!utmZone) return findProjectionName(projectionId);
  if (Object.hasOwn(AUSTRALIAN_GRID_NAMES, datumName))
    return `${AUSTRALIAN_GRID_NAMES[datumName]} zone ${utmZone.zone}`;
  return `UTM zone ${utmZone.zone}${utmZone.isSouth ? "S" : "N"}`;
}

/** The datums on the Paris meridian measure angles in grads. */
export function usesParisMeridian(geodeticParameters) {
  return geodeticParameters.includes("+pm=paris");
}

/**
 * Combines a projection with a datum.
 *
 * @param {object} parts
 * @param {Crs["projection"]} parts.projection Undefined parameters are dropped.
 * @param {import("./datums.js").Datum & { isAssumed?: boolean }} parts.datum
 * @returns {Crs}
 * @throws {CrsError}
 */
export function buildCrs({ name, epsg = null, projection, datum }) {
  const utmZone = findUtmZone(projection);
  const projectionName = describeProjection(
    projection.proj,
    utmZone,
    datum.name,
  );
  if (!projectionName)
    throw new CrsError("unsupported_projection", name ?? projection.proj);
  if (projection.proj === "longlat" && usesParisMeridian(datum.parameters)) {
    throw new CrsError("unsupported_projection", `${datum.name} in grads`);
  }
  if (!datum.shift) throw new CrsError("unknown_datum", datum.name);

  const definedParameters = Object.entries(projection).filter(
    ([, value]) => value !== undefined,
  );
  return {
    name: name || `${datum.name} / ${projectionName}`,
    epsg,
    datumName: datum.name,
    datumShift: datum.shift,
    isDatumAssumed: Boolean(datum.isAssumed),
    projectionName,
    isGeographic: projection.proj === "longlat",
    utmZone,
    projection: Object.fromEntries(definedParameters),
    geodeticParameters: datum.parameters,
  };
}
