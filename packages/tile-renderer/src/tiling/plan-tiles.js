import { MAX_LONG_EDGE_PX_BY_DETAIL, measureSizeAtZoomZero } from "./raster.js";
import { TILE_SIZE_PX } from "../protocol.js";

const FULL_DETAIL_DPI = 300;
const POINTS_PER_INCH = 72;
const MAX_TILE_ZOOM = 21;

// Sizes for a detailed sheet, so that the estimate errs high.
const JPEG_TILE_BYTES = 80_000;
const PNG_TILE_BYTES = 250_000;

/** The page's edge and the neatline each add a border of PNG tiles. */
function estimatePyramidBytes(sizeAtZoomZero, maxZoom) {
  let totalBytes = 0;
  for (let zoom = 0; zoom <= maxZoom; zoom++) {
    const [columnCount, rowCount] = sizeAtZoomZero.map(
      (length) => (length * 2 ** zoom) / TILE_SIZE_PX,
    );
    const borderTileCount = 2 * (columnCount + rowCount);
    totalBytes +=
      columnCount * rowCount * JPEG_TILE_BYTES +
      2 * borderTileCount * PNG_TILE_BYTES;
  }
  return Math.ceil(totalBytes);
}

/**
 * Chooses the zooms of a viewport's tiles. Full detail ends at the zoom nearest 300 dpi; the overview
 * ends at least one zoom lower, nearest 4096 px on the long edge.
 *
 * @param {object} options
 * @param {"overview" | "full"} options.detail
 * @returns {{ minZoom: number, maxZoom: number, dpi: number, estimatedBytes: number }}
 */
export function planTiles({ page, viewport, detail }) {
  if (!(detail in MAX_LONG_EDGE_PX_BY_DETAIL)) {
    throw new RangeError(`detail must be "overview" or "full", got ${detail}`);
  }

  const size = measureSizeAtZoomZero(viewport, page.cropBox);
  const pageAreaIn2 = (page.widthPt * page.heightPt) / POINTS_PER_INCH ** 2;
  const dpiAtZoomZero = Math.sqrt((size[0] * size[1]) / pageAreaIn2);
  const getZoomLimit = (level) =>
    Math.log2(MAX_LONG_EDGE_PX_BY_DETAIL[level] / Math.max(...size));

  const idealZoom = Math.log2(FULL_DETAIL_DPI / dpiAtZoomZero);
  const fullZoom = Math.max(
    1,
    Math.round(Math.min(idealZoom, getZoomLimit("full"), MAX_TILE_ZOOM)),
  );
  const overviewZoom = Math.max(
    0,
    Math.min(fullZoom - 1, Math.round(getZoomLimit("overview"))),
  );
  const maxZoom = detail === "full" ? fullZoom : overviewZoom;

  return {
    minZoom: 0,
    maxZoom,
    dpi: Math.round(
      dpiAtZoomZero * 2 ** Math.min(maxZoom, getZoomLimit(detail)),
    ),
    estimatedBytes: estimatePyramidBytes(size, maxZoom),
  };
}
