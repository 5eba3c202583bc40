import { getLongitudeSpan, projectToMercator } from "../measurement/index.js";

/** @typedef {{ z: number, firstColumn: number, firstRow: number, columnCount: number, rowCount: number }} TileRange */

/** @returns {TileRange} The XYZ tiles at zoom `z` that cover `bounds`. Columns wrap at the antimeridian. */
export function getTileRange([west, south, east, north], z) {
  const tilesPerSide = 2 ** z;
  const [left, top] = projectToMercator([west, north]);
  const [right, bottom] = projectToMercator([
    west + getLongitudeSpan(west, east),
    south,
  ]);
  const getRow = (y) =>
    Math.min(tilesPerSide - 1, Math.max(0, Math.floor(y * tilesPerSide)));
  const firstColumn = Math.floor(left * tilesPerSide);

  return {
    z,
    firstColumn,
    firstRow: getRow(top),
    columnCount: Math.min(
      tilesPerSide,
      Math.floor(right * tilesPerSide) - firstColumn + 1,
    ),
    rowCount: getRow(bottom) - getRow(top) + 1,
  };
}

/** Returns the number of tiles in some ranges. */
export function countTiles(ranges) {
  return ranges.reduce(
    (sum, range) => sum + range.columnCount * range.rowCount,
    0,
  );
}

/** Returns `{ range, z, x, y }` of the tile at `index`, counting through `ranges` row by row. */
export function getTileAtIndex(ranges, index) {
  let offset = index;
  for (const range of ranges) {
    const { z, firstColumn, firstRow, columnCount, rowCount } = range;
    if (offset < columnCount * rowCount) {
      return {
        range,
        z,
        x: (firstColumn + (offset % columnCount)) % 2 ** z,
        y: firstRow + Math.floor(offset / columnCount),
      };
    }
    offset -= columnCount * rowCount;
  }
  throw new RangeError(
    `index must be less than ${countTiles(ranges)}, got ${index}`,
  );
}
