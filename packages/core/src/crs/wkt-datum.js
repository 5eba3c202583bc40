import { findDatumByCode, findDatumByName } from "./datums.js";
import { normalizeName } from "./normalize-name.js";

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const NO_SHIFT = [0, 0, 0];

/** Realisations of these families are all within about 2 m of WGS 84. */
const GEOCENTRIC_NAME_PATTERN =
  /^(wgs(19)?84|nad(19)?83|northamerican(datum)?(of)?1983|gda(19)?94|gda2020|etr[sf]|itrf|sirgas|popularvisuali[sz]ation)/;
const UNSPECIFIED_NAME_PATTERN =
  /^(unknown|unnamed|notspecified|sphere|grs(19)?80|$)/;

function findKnownDatum(geographicNode, datumName) {
  const authorityCode =
    geographicNode.AUTHORITY?.EPSG ?? datumName.match(/^EPSG_(\d+)$/)?.[1];
  return findDatumByName(datumName) ?? findDatumByCode(Number(authorityCode));
}

function formatGeodeticParameters({ a, rf, from_greenwich: primeMeridianRad }) {
  const ellipsoid = rf ? `+a=${a} +rf=${rf}` : `+a=${a} +b=${a}`;
  if (!primeMeridianRad) return ellipsoid;

  // WKT gives the Paris meridian as 2.337 degrees or as 2.597 grads, without saying which.
  const primeMeridian = (primeMeridianRad * 180) / Math.PI;
  const isParis = primeMeridian > 2.3 && primeMeridian < 2.6;
  return `${ellipsoid} +pm=${isParis ? "paris" : primeMeridian}`;
}

/**
 * Identifies the datum of a parsed WKT. Its `shift` is null when nothing establishes one.
 *
 * @returns {import("./datums.js").Datum & { isAssumed: boolean }}
 */
export function readWktDatum(node) {
  const geographicNode = node.GEOGCS ?? node;
  const datumName = String(geographicNode.DATUM?.name ?? node.datumCode ?? "");
  const knownDatum = findKnownDatum(geographicNode, datumName);
  const key = normalizeName(datumName);

  // Some producers write TOWGS84[0,0,0] on any datum, so zeros count only for an unlisted one on the WGS 84 ellipsoid.
  const hasWgs84Axis = node.a === WGS84_SEMI_MAJOR_AXIS_M;
  const declaredShift = node.datum_params?.some(Number)
    ? node.datum_params.map(Number)
    : null;
  const isGeocentric =
    GEOCENTRIC_NAME_PATTERN.test(key) ||
    (hasWgs84Axis && !knownDatum && Boolean(node.datum_params));
  const shift =
    declaredShift ?? knownDatum?.shift ?? (isGeocentric ? NO_SHIFT : null);

  const isAssumed =
    !shift && UNSPECIFIED_NAME_PATTERN.test(key) && (hasWgs84Axis || !node.rf);
  return {
    name: knownDatum?.name ?? datumName.replace(/^D_/, "").replaceAll("_", " "),
    parameters: formatGeodeticParameters(node),
    shift: isAssumed ? NO_SHIFT : shift,
    isAssumed,
  };
}
