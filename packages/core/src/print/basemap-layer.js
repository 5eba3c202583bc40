import { countTiles, getTileAtIndex, getTileRange } from "../layers/index.js";
import {
  getMetresPerPoint,
  TILE_SIZE_PT,
  unprojectFromMercator,
} from "../measurement/index.js";

// A finer zoom would be sharper, but would shrink the basemap's own labels below a legible size.
const MIN_RESOLUTION_DPI = 120;
const MAX_TILE_COUNT = 600;
// Viewers anti-alias each image's edge, which would show as a seam unless neighbours overlap.
const TILE_OVERLAP_PT = 0.35;

function selectTiles(frame, { tileSizePx, maxZoom }) {
  const metresPerPixel =
    ((frame.metresPerUnit / frame.page.unitPt) * 72) / MIN_RESOLUTION_DPI;
  const worldWidthM = getMetresPerPoint(frame.centre.lat, 0) * TILE_SIZE_PT;
  let zoom = Math.min(
    maxZoom,
    Math.ceil(Math.log2(worldWidthM / (metresPerPixel * tileSizePx))),
  );

  while (countTiles([getTileRange(frame.bounds, zoom)]) > MAX_TILE_COUNT)
    zoom--;

  const ranges = [getTileRange(frame.bounds, zoom)];
  return Array.from({ length: countTiles(ranges) }, (_, index) =>
    getTileAtIndex(ranges, index),
  );
}

/** Fits an affine transform through the midpoints of a Web Mercator tile's edges. */
function computeTileTransform({ z, x, y }, frame) {
  const projectTilePoint = (u, v) =>
    frame.toPagePoint(
      unprojectFromMercator([(x + u) / 2 ** z, (y + v) / 2 ** z]),
    );

  function measureAxis(start, end) {
    const [dx, dy] = [end[0] - start[0], end[1] - start[1]];
    const growth = 1 + TILE_OVERLAP_PT / frame.page.unitPt / Math.hypot(dx, dy);
    return [dx * growth, dy * growth];
  }

  const [a, b] = measureAxis(
    projectTilePoint(0, 0.5),
    projectTilePoint(1, 0.5),
  );
  const [c, d] = measureAxis(
    projectTilePoint(0.5, 0),
    projectTilePoint(0.5, 1),
  );
  const [centreX, centreY] = projectTilePoint(0.5, 0.5);
  return [a, b, c, d, centreX - (a + c) / 2, centreY - (b + d) / 2];
}

/**
 * Places the tiles that cover the frame, each turned and scaled into the page's projection.
 *
 * @param {import("./map-frame.js").MapFrame} frame
 * @param {{ tileSizePx: number, maxZoom: number }} tileSource
 * @returns {import("./drawing.js").TileNode[]}
 */
export function drawBasemapLayer(frame, tileSource) {
  return selectTiles(frame, tileSource).map((tile) => ({
    kind: "tile",
    tile,
    transform: computeTileTransform(tile, frame),
  }));
}
