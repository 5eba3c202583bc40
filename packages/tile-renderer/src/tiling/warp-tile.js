import { TILE_SIZE_PX } from "../protocol.js";

/** @typedef {{ pixels: Int32Array, widthPx: number, firstRow: number, rowCount: number }} Band Rows of a raster. */

// This is the conversion's hottest loop. Positions are 16.16 fixed-point integers, and red and blue
// are blended together in one integer, where the gap between them absorbs the products.
const FIXED_POINT_ONE = 0x10000;
const RED_BLUE_MASK = 0xff00ff;
const GREEN_MASK = 0xff00;
const OPAQUE = 0xff << 24;

/** Samples `length` pixels bilinearly along a line, from `(x, y)` in steps of `(stepX, stepY)`. */
function sampleSpan(
  { pixels, widthPx, rowCount },
  x,
  y,
  stepX,
  stepY,
  target,
  offset,
  length,
) {
  const maxX = ((widthPx - 1) << 16) - 1;
  const maxY = ((rowCount - 1) << 16) - 1;

  for (let index = offset; index < offset + length; index++) {
    const clampedX = Math.min(maxX, Math.max(0, x));
    const clampedY = Math.min(maxY, Math.max(0, y));
    x = (x + stepX) | 0;
    y = (y + stepY) | 0;

    const sourceIndex = Math.imul(clampedY >> 16, widthPx) + (clampedX >> 16);
    const topLeft = pixels[sourceIndex];
    const topRight = pixels[sourceIndex + 1];
    const bottomLeft = pixels[sourceIndex + widthPx];
    const bottomRight = pixels[sourceIndex + widthPx + 1];

    const xWeight = (clampedX >> 8) & 0xff;
    const top = blendPixels(topLeft, topRight, xWeight);
    const bottom = blendPixels(bottomLeft, bottomRight, xWeight);
    target[index] = blendPixels(top, bottom, (clampedY >> 8) & 0xff) | OPAQUE;
  }
}

/** @param {number} weight The share of `second`, in 256ths. */
function blendPixels(first, second, weight) {
  if (first === second) return first;

  const redBlue =
    Math.imul(first & RED_BLUE_MASK, 256 - weight) +
    Math.imul(second & RED_BLUE_MASK, weight) +
    0x800080;
  const green =
    Math.imul(first & GREEN_MASK, 256 - weight) +
    Math.imul(second & GREEN_MASK, weight) +
    0x8000;
  return ((redBlue >> 8) & RED_BLUE_MASK) | ((green >> 8) & GREEN_MASK);
}

const interpolate = (start, end, fraction) => start + (end - start) * fraction;
const toFixedPoint = (value) => Math.round(value * FIXED_POINT_ONE) | 0;

/**
 * Fills `target` with a tile's pixels. Beyond the page, the pixels of its edge repeat.
 *
 * @param {Band} band
 * @param {import("./mesh.js").Mesh} mesh
 * @param {Int32Array} target
 */
export function warpTile(band, mesh, target) {
  const cellsPerSide = mesh.length - 1;
  const cellSizePx = TILE_SIZE_PX / cellsPerSide;

  for (let tileY = 0; tileY < TILE_SIZE_PX; tileY++) {
    const meshRow = Math.floor(tileY / cellSizePx);
    const upper = mesh[meshRow];
    const lower = mesh[meshRow + 1];
    const fraction = ((tileY % cellSizePx) + 0.5) / cellSizePx;

    for (let column = 0; column < cellsPerSide; column++) {
      const leftX = interpolate(upper[column][0], lower[column][0], fraction);
      const leftY = interpolate(upper[column][1], lower[column][1], fraction);
      const stepX =
        (interpolate(upper[column + 1][0], lower[column + 1][0], fraction) -
          leftX) /
        cellSizePx;
      const stepY =
        (interpolate(upper[column + 1][1], lower[column + 1][1], fraction) -
          leftY) /
        cellSizePx;

      // The mesh locates pixel corners, and sampling is between pixel centres.
      const x = toFixedPoint(leftX + stepX / 2 - 0.5);
      const y = toFixedPoint(leftY + stepY / 2 - 0.5 - band.firstRow);
      const offset = tileY * TILE_SIZE_PX + column * cellSizePx;
      sampleSpan(
        band,
        x,
        y,
        toFixedPoint(stepX),
        toFixedPoint(stepY),
        target,
        offset,
        cellSizePx,
      );
    }
  }
}
