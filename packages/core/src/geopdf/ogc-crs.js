import { buildCrs, CrsError } from "../crs/index.js";
import { readOgcDatum } from "./ogc-datum.js";

const PROJECTION_IDS_BY_CODE = {
  AC: "aea",
  AL: "aeqd",
  BF: "bonne",
  CS: "cass",
  GN: "gnom",
  LE: "lcc",
  MH: "mill",
  MP: "moll",
  OD: "ortho",
  PH: "poly",
  SA: "sinu",
  SD: "stere",
  TC: "tmerc",
};

/** For these, `OriginLatitude` is the latitude of true scale. */
const CYLINDRICAL_PROJECTION_IDS_BY_CODE = { CP: "eqc", LI: "cea", MC: "merc" };

const METRES_BY_UNIT = {
  M: 1,
  METERS: 1,
  METRES: 1,
  FT: 0.3048,
  USSF: 1200 / 3937,
};

const NEW_ZEALAND_MAP_GRID = {
  proj: "nzmg",
  lat_0: -41,
  lon_0: 173,
  x_0: 2_510_000,
  y_0: 6_023_150,
};
const UNIVERSAL_POLAR_STEREOGRAPHIC = {
  proj: "stere",
  k: 0.994,
  x_0: 2_000_000,
  y_0: 2_000_000,
};

const readOptionalNumber = (value) =>
  value === undefined ? undefined : Number(value);
const isSouthern = ({ Hemisphere }) => /^s/i.test(Hemisphere);

/** As GDAL reads it, `Units` applies to the false origin only: the CTM always gives metres. */
function readParameters(entry) {
  const metresPerUnit =
    METRES_BY_UNIT[String(entry.Units ?? "M").toUpperCase()];
  if (!metresPerUnit) {
    throw new CrsError(
      "unsupported_projection",
      `${entry.ProjectionType} in ${entry.Units}`,
    );
  }

  return {
    lat_0: readOptionalNumber(entry.OriginLatitude),
    lat_1: readOptionalNumber(entry.StandardParallelOne),
    lat_2: readOptionalNumber(entry.StandardParallelTwo),
    lon_0: readOptionalNumber(entry.CentralMeridian),
    k: readOptionalNumber(entry.ScaleFactor),
    x_0: Number(entry.FalseEasting ?? 0) * metresPerUnit,
    y_0: Number(entry.FalseNorthing ?? 0) * metresPerUnit,
  };
}

function readUtmProjection(entry) {
  const zone = Number(entry.Zone);
  if (!Number.isInteger(zone) || zone < 1 || zone > 60) {
    throw new CrsError("unsupported_projection", `UTM zone ${entry.Zone}`);
  }
  return { proj: "utm", zone, south: isSouthern(entry) || undefined };
}

function readProjection(entry) {
  const code = String(entry.ProjectionType).toUpperCase();
  if (code === "GEOGRAPHIC") return { proj: "longlat" };
  if (code === "UT") return readUtmProjection(entry);
  if (code === "UP")
    return {
      ...UNIVERSAL_POLAR_STEREOGRAPHIC,
      lat_0: isSouthern(entry) ? -90 : 90,
    };
  if (code === "NT") return NEW_ZEALAND_MAP_GRID;

  if (code in CYLINDRICAL_PROJECTION_IDS_BY_CODE) {
    const { lat_0, ...parameters } = readParameters(entry);
    return {
      proj: CYLINDRICAL_PROJECTION_IDS_BY_CODE[code],
      ...parameters,
      lat_ts: lat_0,
    };
  }
  if (code in PROJECTION_IDS_BY_CODE) {
    return { proj: PROJECTION_IDS_BY_CODE[code], ...readParameters(entry) };
  }
  throw new CrsError("unsupported_projection", code);
}

/**
 * Reads an OGC `/Projection` dictionary.
 *
 * @returns {import("../crs/build-crs.js").Crs}
 * @throws {CrsError}
 */
export function readOgcCrs(entry) {
  return buildCrs({
    projection: readProjection(entry),
    datum: readOgcDatum(entry.Datum),
  });
}
