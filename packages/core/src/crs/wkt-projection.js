import { CrsError } from "./crs-error.js";
import { findProjectionId } from "./projections.js";

const WEB_MERCATOR_NAME_PATTERN =
  /pseudo.mercator|web.mercator|popular.visuali|google/i;
const NATURAL_ORIGIN_NAME_PATTERN =
  /natural_origin|variant A|^hotine_oblique_mercator$/i;

/** wkt-parser reports radians. Rounding restores whole degrees, which identify a UTM zone. */
function convertToDegrees(angleRad) {
  if (angleRad === undefined) return undefined;
  return Number(((angleRad * 180) / Math.PI).toFixed(11));
}

function readCommonParameters(node, projectionId) {
  return {
    proj: projectionId,
    lat_0: convertToDegrees(node.lat0),
    lat_1: convertToDegrees(node.lat1),
    lat_2: convertToDegrees(node.lat2),
    lat_ts: convertToDegrees(node.lat_ts),
    lon_0: convertToDegrees(node.long0) ?? node.Longitude_Of_Origin,
    alpha: convertToDegrees(node.alpha ?? node.azimuth_of_initial_line),
    k: node.k0 ?? node.scale_factor_on_initial_line,
    x_0: node.x0,
    y_0: node.y0,
    to_meter: node.to_meter,
  };
}

function adjustMercator(parameters, node) {
  if (WEB_MERCATOR_NAME_PATTERN.test(node.name)) return { proj: "webmerc" };
  return { lat_0: undefined, lat_ts: parameters.lat_ts ?? parameters.lat_1 };
}

/** OGC WKT names the south-oriented variant; Esri WKT gives it a negative scale factor. */
function adjustTransverseMercator({ k }, node) {
  const isSouthOriented = /south.orientated/i.test(node.projName) || k < 0;
  return isSouthOriented ? { axis: "wsu", k: Math.abs(k) } : {};
}

function adjustObliqueMercator({ alpha, lon_0 }, node) {
  if (alpha === 90) return { proj: "somerc" };
  return {
    lonc: lon_0,
    gamma:
      node.XY_Plane_Rotation ??
      convertToDegrees(node.rectified_grid_angle) ??
      alpha,
    no_uoff: NATURAL_ORIGIN_NAME_PATTERN.test(node.projName) || undefined,
  };
}

function adjustStereographic({ lat_1 }, node) {
  return /north_pole/i.test(node.projName) ? { lat_0: 90, lat_ts: lat_1 } : {};
}

/** The axes point south and west, unless Esri WKT turns them with a negative `X_Scale`. */
function adjustKrovak(_parameters, node) {
  return node.axis === "swu" || node.X_Scale > 0 ? { axis: "swu" } : {};
}

const ADJUSTMENTS_BY_PROJECTION_ID = {
  merc: adjustMercator,
  tmerc: adjustTransverseMercator,
  omerc: adjustObliqueMercator,
  stere: adjustStereographic,
  krovak: adjustKrovak,
};

/**
 * Converts the projection of a parsed WKT to PROJ parameters.
 *
 * @throws {CrsError}
 */
export function readWktProjection(node) {
  const wktName = String(node.projName ?? node.name);
  const projectionId = findProjectionId(wktName);
  if (!projectionId)
    throw new CrsError("unsupported_projection", wktName.replaceAll("_", " "));
  if (projectionId === "longlat") return { proj: "longlat" };

  const parameters = readCommonParameters(node, projectionId);
  return {
    ...parameters,
    ...ADJUSTMENTS_BY_PROJECTION_ID[projectionId]?.(parameters, node),
  };
}
