import { applyRegionalShift, validateDatumCoverage } from "../crs/index.js";
import { wrapLongitude } from "../measurement/bounds.js";
import { GeoPdfError } from "./geopdf-error.js";
import { getOutlineBounds, traceGroundOutline } from "./ground-outline.js";
import { convertPagePointToLonLat } from "./page-transform.js";
import {
  convertBoxToRing,
  getBoundingBox,
  getRingCentre,
  measureRingArea,
} from "./rings.js";

/**
 * @typedef {object} Frame A map area as the file declares it, which may prove unusable.
 * @property {string | null} name
 * @property {"iso32000" | "ogc"} encoding
 * @property {import("./rings.js").Ring} neatline In user space.
 * @property {() => Pick<Viewport, "crs" | "pageToCrs">} readGeoreference
 */

/**
 * @typedef {object} Viewport A usable map area. Plain JSON.
 * @property {number} index Among the page's frames, in file order.
 * @property {string | null} name
 * @property {"iso32000" | "ogc"} encoding
 * @property {import("../crs/build-crs.js").Crs} crs
 * @property {import("./affine.js").Affine} pageToCrs
 * @property {import("./rings.js").Ring} neatline In user space, clipped to the page.
 * @property {import("./rings.js").Ring[]} insetNeatlines Areas of it that show another place.
 * @property {number[][]} outline The neatline as `[lon, lat]` vertices.
 * @property {number[][]} pageOutline The page's edge as `[lon, lat]` vertices.
 * @property {import("../measurement/bounds.js").Bounds} bounds Of `outline`.
 * @property {import("../measurement/bounds.js").Bounds} pageBounds Of `pageOutline`.
 * @property {number[]} metresPerPoint Ground length of a user-space unit along x and y, at the centre.
 * @property {number[]} sizeM Ground size of the neatline along x and y.
 * @property {number} scaleDenominator To three significant figures.
 * @property {number} yAxisAzimuthDeg True bearing of the page's y axis.
 * @property {number} pageAreaFraction
 */

const RADIANS_PER_DEGREE = Math.PI / 180;
const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999;
const PAPER_METRES_PER_POINT = 0.0254 / 72;

/** Returns the `[east, north]` metres between nearby coordinates. A sphere would misstate the scale. */
function measureGroundOffset([lon, lat], [otherLon, otherLat]) {
  const latRad = lat * RADIANS_PER_DEGREE;
  const curvatureTerm = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(latRad) ** 2;
  const normalRadiusM = WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(curvatureTerm);
  const meridianRadiusM =
    (normalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED)) / curvatureTerm;

  return [
    wrapLongitude(otherLon - lon) *
      RADIANS_PER_DEGREE *
      normalRadiusM *
      Math.cos(latRad),
    (otherLat - lat) * RADIANS_PER_DEGREE * meridianRadiusM,
  ];
}

function measureScale(georeference, userUnit) {
  const [x, y] = getRingCentre(georeference.neatline);
  const centre = convertPagePointToLonLat(georeference, [x, y]);
  const xAxis = measureGroundOffset(
    centre,
    convertPagePointToLonLat(georeference, [x + 1, y]),
  );
  const yAxis = measureGroundOffset(
    centre,
    convertPagePointToLonLat(georeference, [x, y + 1]),
  );

  const signedAreaM2 = xAxis[0] * yAxis[1] - xAxis[1] * yAxis[0];
  if (!(signedAreaM2 > 0 && Math.abs(centre[1]) <= 90)) {
    throw new GeoPdfError(
      "invalid_georeferencing",
      `the frame centred on [${centre}] is mirrored or off the Earth`,
    );
  }

  const metresPerPoint = [Math.hypot(...xAxis), Math.hypot(...yAxis)];
  const scaleDenominator =
    Math.max(...metresPerPoint) / (PAPER_METRES_PER_POINT * userUnit);
  const [left, bottom, right, top] = getBoundingBox(georeference.neatline);
  return {
    metresPerPoint,
    sizeM: [
      (right - left) * metresPerPoint[0],
      (top - bottom) * metresPerPoint[1],
    ],
    scaleDenominator: Number(scaleDenominator.toPrecision(3)),
    yAxisAzimuthDeg: Math.atan2(...yAxis) / RADIANS_PER_DEGREE,
  };
}

/**
 * @param {Frame & { index: number }} frame
 * @param {import("./page-geometry.js").PageGeometry} page
 * @returns {Omit<Viewport, "insetNeatlines">}
 * @throws {GeoPdfError | import("../crs/index.js").CrsError}
 */
export function buildViewport({ readGeoreference, ...frame }, page) {
  const { neatline } = frame;
  const declared = { ...readGeoreference(), neatline };
  const centre = convertPagePointToLonLat(declared, getRingCentre(neatline));
  const georeference = {
    ...declared,
    crs: applyRegionalShift(declared.crs, centre),
  };
  const scale = measureScale(georeference, page.userUnit);

  const pageRing = convertBoxToRing(page.cropBox);
  const outline = traceGroundOutline(georeference, neatline);
  const pageOutline = traceGroundOutline(georeference, pageRing);
  const bounds = getOutlineBounds(georeference, outline);
  validateDatumCoverage(georeference.crs, bounds);

  return {
    ...frame,
    ...georeference,
    ...scale,
    outline,
    pageOutline,
    bounds,
    pageBounds: getOutlineBounds(georeference, pageOutline),
    pageAreaFraction: measureRingArea(neatline) / measureRingArea(pageRing),
  };
}
