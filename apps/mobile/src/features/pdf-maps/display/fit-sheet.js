import {
  getBoundsCentre,
  normalizeBearingDeg,
  projectToMercator,
  unprojectFromMercator,
  wrapLongitude,
} from "@flankline/core/measurement";
import { getSheetBounds } from "../sheet-geometry.js";

// The bottom margin keeps the scale bar off the legend.
const FIT_OPTIONS = { marginPt: 12, bottomMarginPt: 40, maxZoom: 21 };

/** Grid north is within this of true north. A sheet that is turned further is shown north up. */
const MAX_STRAIGHTENING_DEG = 5;

/** At a smaller scale, a sheet's edges are curves on the map. */
const MAX_STRAIGHTENED_SCALE = 1_000_000;

/** Returns the bounds that `outline` would have if it were turned by `-headingDeg` about `centre`. */
function computeTurnedBounds(outline, centre, headingDeg) {
  const [centreX, centreY] = projectToMercator([0, centre.lat]);
  const cos = Math.cos((headingDeg * Math.PI) / 180);
  const sin = Math.sin((headingDeg * Math.PI) / 180);
  let [halfWidth, halfHeight] = [0, 0];

  for (const [lon, lat] of outline) {
    const [x, y] = projectToMercator([wrapLongitude(lon - centre.lon), lat]);
    halfWidth = Math.max(
      halfWidth,
      Math.abs((x - centreX) * cos + (y - centreY) * sin),
    );
    halfHeight = Math.max(
      halfHeight,
      Math.abs((y - centreY) * cos - (x - centreX) * sin),
    );
  }

  const [halfWidthDeg, south] = unprojectFromMercator([
    centreX + halfWidth,
    centreY + halfHeight,
  ]);
  const [, north] = unprojectFromMercator([centreX, centreY - halfHeight]);
  return [
    wrapLongitude(centre.lon - halfWidthDeg),
    south,
    wrapLongitude(centre.lon + halfWidthDeg),
    north,
  ];
}

/** Fits a sheet between the header and the dock, square to the screen if that keeps north at the top. */
export function fitSheet(camera, pdfMap) {
  const { viewport, hasMargins } = pdfMap;
  const bounds = getSheetBounds(pdfMap);
  const headingDeg =
    viewport.yAxisAzimuthDeg - 90 * Math.round(viewport.yAxisAzimuthDeg / 90);

  if (
    Math.abs(headingDeg) > MAX_STRAIGHTENING_DEG ||
    viewport.scaleDenominator > MAX_STRAIGHTENED_SCALE
  ) {
    camera.fitBounds(bounds, FIT_OPTIONS);
    return;
  }

  const outline = hasMargins ? viewport.pageOutline : viewport.outline;
  camera.fitBounds(
    computeTurnedBounds(outline, getBoundsCentre(bounds), headingDeg),
    { ...FIT_OPTIONS, headingDeg: normalizeBearingDeg(headingDeg) },
  );
}
