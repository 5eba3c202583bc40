import {
  convertLonLatToPagePoint,
  convertPagePointToLonLat,
  getRingCentre,
  unwrapOutline,
} from "@flankline/core/geopdf";
import {
  projectToMercator,
  unprojectFromMercator,
} from "@flankline/core/measurement";
import { TILE_SIZE_PX } from "../protocol.js";

/**
 * @typedef {object} Raster The unrotated page as an image, at about the resolution of one zoom.
 * @property {number} widthPx
 * @property {number} heightPx
 * @property {(mercatorPoint: number[]) => number[]} locatePoint Returns `[x, y]` in pixels from the top left.
 */

/** @typedef {{ left: number, top: number, widthPx: number, heightPx: number }} Area A rectangle of a raster. */

export const MAX_LONG_EDGE_PX_BY_DETAIL = { overview: 4096, full: 24_000 };

/** Returns the `[width, height]` of a user-space box in tile pixels at zoom 0, by the map's central scale. */
export function measureSizeAtZoomZero(viewport, [left, bottom, right, top]) {
  const [x, y] = getRingCentre(viewport.neatline);
  const coordinates = [
    [x, y],
    [x + 1, y],
    [x, y + 1],
  ].map((point) => convertPagePointToLonLat(viewport, point));
  const [origin, ...axisEnds] = unwrapOutline(viewport, coordinates).map(
    projectToMercator,
  );

  const [xScale, yScale] = axisEnds.map(
    ([endX, endY]) =>
      Math.hypot(endX - origin[0], endY - origin[1]) * TILE_SIZE_PX,
  );
  return [(right - left) * xScale, (top - bottom) * yScale];
}

/** @returns {Raster} */
export function createRaster({
  pageBox,
  viewport,
  detail,
  zoom,
  maxWidthPx = Infinity,
}) {
  const size = measureSizeAtZoomZero(viewport, pageBox);
  const scale = Math.min(
    2 ** zoom,
    MAX_LONG_EDGE_PX_BY_DETAIL[detail] / Math.max(...size),
    maxWidthPx / size[0],
  );
  const [widthPx, heightPx] = size.map((length) =>
    Math.max(1, Math.round(length * scale)),
  );
  const [left, bottom, right, top] = pageBox;

  function locatePoint(mercatorPoint) {
    const [x, y] = convertLonLatToPagePoint(
      viewport,
      unprojectFromMercator(mercatorPoint),
    );
    return [
      ((x - left) / (right - left)) * widthPx,
      ((top - y) / (top - bottom)) * heightPx,
    ];
  }

  return { widthPx, heightPx, locatePoint };
}
