import { CrsError, findDatumByCode, findDatumByName } from "../crs/index.js";
import { readNumbers, readText } from "./pdf-values.js";

/** The EPSG geographic CRS of each OGC datum code. A regional suffix, as in `NAS-C`, is dropped. */
const EPSG_CODES_BY_DATUM_CODE = {
  WE: 4326, // WGS 84
  WGE: 4326,
  WD: 4322, // WGS 72
  NAR: 4269, // NAD83
  NAS: 4267, // NAD27
  OHA: 4135, // Old Hawaiian
  PUR: 4139, // Puerto Rico
  GDS: 4283, // GDA94
  AUA: 4202, // AGD66
  AUG: 4203, // AGD84
  GEO: 4272, // NZGD49
  EUR: 4230, // ED50
  OGB: 4277, // OSGB36
  IRL: 4299, // TM65
  TOY: 4301, // Tokyo
  SAN: 4618, // SAD69
  PRP: 4248, // PSAD56
  CAP: 4222, // Cape
  ARF: 4209, // Arc 1950
  ARS: 4210, // Arc 1960
  HEN: 4255, // Herat North
};

function findNamedDatum(datumName) {
  const [datumCode] = datumName.toUpperCase().split("-");
  return (
    findDatumByCode(EPSG_CODES_BY_DATUM_CODE[datumCode]) ??
    findDatumByName(datumName)
  );
}

function readEllipsoid({ SemiMajorAxis, SemiMinorAxis, InvFlattening } = {}) {
  const [a, b, rf] = [SemiMajorAxis, SemiMinorAxis, InvFlattening].map(Number);
  if (!(a > 0)) return null;
  return rf > 0 ? `+a=${a} +rf=${rf}` : `+a=${a} +b=${b || a}`;
}

function readShift({ dx, dy, dz, rx = 0, ry = 0, rz = 0, sf = 0 } = {}) {
  const shift = readNumbers([dx, dy, dz, rx, ry, rz, sf]);
  return shift.some(Boolean) ? shift : null;
}

/**
 * Reads an OGC `/Datum`, which is a code or a dictionary.
 *
 * @returns {import("../crs/datums.js").Datum}
 * @throws {CrsError}
 */
export function readOgcDatum(entry) {
  const datumName =
    readText(entry) ?? readText(entry?.Description) ?? "unnamed";
  const knownDatum = findNamedDatum(datumName);
  const parameters = knownDatum?.parameters ?? readEllipsoid(entry?.Ellipsoid);
  const shift = readShift(entry?.ToWGS84) ?? knownDatum?.shift;
  if (!parameters || !shift) throw new CrsError("unknown_datum", datumName);

  return { name: knownDatum?.name ?? datumName, parameters, shift };
}
