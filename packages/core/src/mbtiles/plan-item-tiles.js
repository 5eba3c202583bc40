import {
  getCoordinateBounds,
  getLongitudeSpan,
  projectToMercator,
  TILE_SIZE_PT,
  unprojectFromMercator,
  wrapLongitude,
} from "../measurement/index.js";
import { getItemBounds } from "../scene/index.js";

const MAX_ZOOM = 17;
const MAX_OVERVIEW_ZOOM = 10;
/** Bounds the time and size of an export: a larger area gets a lower maximum zoom. */
const MAX_TILE_COUNT = 2_000;
// How far a symbol or its name can reach beyond the item, in tiles.
const MARGIN_X = 200 / TILE_SIZE_PT;
const MARGIN_Y = 48 / TILE_SIZE_PT;

function projectBounds([west, south, east, north]) {
  const [minX, minY] = projectToMercator([west, north]);
  const [maxX, maxY] = projectToMercator([
    west + getLongitudeSpan(west, east),
    south,
  ]);
  return { minX, minY, maxX, maxY };
}

/** Lists the tiles near any of `boxes`, or returns null if there are more than `maxCount`. */
function listTiles(boxes, z, maxCount) {
  const gridSize = 2 ** z;
  const tileKeys = new Set();

  for (const { minX, minY, maxX, maxY } of boxes) {
    const lastRow = Math.min(gridSize - 1, maxY * gridSize + MARGIN_Y);
    for (
      let y = Math.max(0, Math.floor(minY * gridSize - MARGIN_Y));
      y <= lastRow;
      y++
    ) {
      for (
        let x = Math.floor(minX * gridSize - MARGIN_X);
        x <= maxX * gridSize + MARGIN_X;
        x++
      ) {
        tileKeys.add(y * gridSize + ((x + gridSize) % gridSize));
        if (tileKeys.size > maxCount) return null;
      }
    }
  }
  return [...tileKeys].map((key) => ({
    z,
    x: key % gridSize,
    y: Math.floor(key / gridSize),
  }));
}

/** Readers crop an overlay to its bounds, so they include the symbols at its edge. */
function padBounds({ minX, minY, maxX, maxY }, zoom) {
  const margin = (4 * MARGIN_X) / 2 ** zoom;
  const [west, north] = unprojectFromMercator([
    minX - margin,
    Math.max(0, minY - margin),
  ]);
  const [east, south] = unprojectFromMercator([
    maxX + margin,
    Math.min(1, maxY + margin),
  ]);
  return east - west >= 360
    ? [-180, south, 180, north]
    : [wrapLongitude(west), south, wrapLongitude(east), north];
}

/**
 * Chooses the tiles of an overlay: from a zoom that shows every item at once, to the finest zoom that
 * keeps the total within `MAX_TILE_COUNT`.
 *
 * @returns {Promise<{ bounds: number[], tiles: import("./write-tile-set.js").Tile[] }>} Tiles are ordered by zoom.
 */
export async function planItemTiles(items, task) {
  const boxes = [];
  const corners = [];
  await task.forEach(items, (item) => {
    const bounds = getItemBounds(item);
    boxes.push(projectBounds(bounds));
    corners.push(bounds.slice(0, 2), bounds.slice(2));
  });

  const extent = projectBounds(getCoordinateBounds(corners));
  const fittingZoom = Math.floor(
    -Math.log2(Math.max(extent.maxX - extent.minX, extent.maxY - extent.minY)),
  );

  const tiles = [];
  for (
    let z = Math.max(0, Math.min(MAX_OVERVIEW_ZOOM, fittingZoom));
    z <= MAX_ZOOM;
    z++
  ) {
    const zoomTiles = listTiles(boxes, z, MAX_TILE_COUNT - tiles.length);
    if (!zoomTiles) break;
    tiles.push(...zoomTiles);
    await task.reportProgress(1);
  }
  return { bounds: padBounds(extent, tiles.at(-1).z), tiles };
}
