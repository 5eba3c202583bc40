import {
  getLongitudeSpan,
  projectToMercator,
  TILE_SIZE_PT,
  unprojectFromMercator,
  wrapLongitude,
} from "@flankline/core/measurement";

const MIN_FIT_SIZE_PT = 48;

/** @typedef {{ widthPt: number, heightPt: number, padding: { top: number, bottom: number } }} Viewport */

/**
 * Returns the bounds of the whole map view. The SDK's own region leaves out the padding, where the
 * map still shows around the header.
 *
 * @param {{ centre: { lat: number, lon: number }, zoom: number, headingDeg: number }} camera
 * @param {Viewport} viewport
 */
export function computeViewBounds(
  { centre, zoom, headingDeg },
  { widthPt, heightPt, padding },
) {
  const worldSizePt = TILE_SIZE_PT * 2 ** zoom;
  const [centreX, centreY] = projectToMercator([centre.lon, centre.lat]);
  const centreFromTopPt = (heightPt + padding.top - padding.bottom) / 2;
  const cos = Math.cos((headingDeg * Math.PI) / 180);
  const sin = Math.sin((headingDeg * Math.PI) / 180);

  const corners = [-widthPt / 2, widthPt / 2].flatMap((x) =>
    [-centreFromTopPt, heightPt - centreFromTopPt].map((y) =>
      unprojectFromMercator([
        centreX + (x * cos - y * sin) / worldSizePt,
        centreY + (x * sin + y * cos) / worldSizePt,
      ]),
    ),
  );
  const lons = corners.map(([lon]) => lon);
  const lats = corners.map(([, lat]) => lat);
  const [west, south, east, north] = [
    Math.min(...lons),
    Math.min(...lats),
    Math.max(...lons),
    Math.max(...lats),
  ];

  if (east - west >= 360) return [-180, south, 180, north];
  return [wrapLongitude(west), south, wrapLongitude(east), north];
}

/**
 * Returns the camera that fits `bounds` inside the padding. With a `headingDeg`, `bounds` must
 * already be rotated about their centre.
 *
 * @param {Viewport} viewport
 */
export function computeFitCamera(
  [west, south, east, north],
  { widthPt, heightPt, padding },
  {
    marginPt = 24,
    bottomMarginPt = marginPt,
    maxZoom = 18,
    headingDeg = 0,
  } = {},
) {
  const [left, top] = projectToMercator([west, north]);
  const [right, bottom] = projectToMercator([
    west + getLongitudeSpan(west, east),
    south,
  ]);
  const fitWidthPt = Math.max(MIN_FIT_SIZE_PT, widthPt - 2 * marginPt);
  const fitHeightPt = Math.max(
    MIN_FIT_SIZE_PT,
    heightPt - padding.top - padding.bottom - marginPt - bottomMarginPt,
  );

  const worldSizePt = Math.min(
    fitWidthPt / (right - left),
    fitHeightPt / (bottom - top),
    TILE_SIZE_PT * 2 ** maxZoom,
  );
  const [lon, lat] = unprojectFromMercator([
    (left + right) / 2,
    (top + bottom + (bottomMarginPt - marginPt) / worldSizePt) / 2,
  ]);

  return {
    centre: { lat, lon: wrapLongitude(lon) },
    zoom: Math.log2(worldSizePt / TILE_SIZE_PT),
    headingDeg,
  };
}
