import {
  getLongitudeSpan,
  intersectsBounds,
  projectToMercator,
  unprojectFromMercator,
} from "@flankline/core/measurement";

/** Tiles beyond each edge of the screen, so that a pan does not uncover the map before it rests. */
const BUFFER_TILE_COUNT = 1;

function getTileBounds(x, y, tileCount) {
  const [west, north] = unprojectFromMercator([x / tileCount, y / tileCount]);
  const [east, south] = unprojectFromMercator([
    (x + 1) / tileCount,
    (y + 1) / tileCount,
  ]);
  return [west, south, east, north];
}

/**
 * Lists the tiles at `zoom` that are on or beside the screen and touch `layerBounds`.
 *
 * @returns {{ address: string, bounds: number[] }[]} `address` is "z/x/y".
 */
export function listVisibleTiles({
  viewBounds: [west, south, east, north],
  layerBounds,
  zoom,
}) {
  const tileCount = 2 ** zoom;
  const convertToTile = (coordinate) =>
    projectToMercator(coordinate).map((value) => Math.floor(value * tileCount));
  const [left, top] = convertToTile([west, north]);
  const [right, bottom] = convertToTile([
    west + getLongitudeSpan(west, east),
    south,
  ]);
  const firstColumn = left - BUFFER_TILE_COUNT;
  const lastColumn = Math.min(
    right + BUFFER_TILE_COUNT,
    firstColumn + tileCount - 1,
  );
  const firstRow = Math.max(0, top - BUFFER_TILE_COUNT);
  const lastRow = Math.min(tileCount - 1, bottom + BUFFER_TILE_COUNT);

  const tiles = [];
  for (let column = firstColumn; column <= lastColumn; column++) {
    const x = (column + tileCount) % tileCount;
    for (let y = firstRow; y <= lastRow; y++) {
      const bounds = getTileBounds(x, y, tileCount);
      if (intersectsBounds(bounds, layerBounds))
        tiles.push({ address: `${zoom}/${x}/${y}`, bounds });
    }
  }
  return tiles;
}
