import { TILE_SIZE_PX } from "../protocol.js";
import { createCanvasContext, fillWhite, putImage } from "./canvas.js";

/**
 * @typedef {import("../tiling/raster.js").Area & {
 *   buffer: ArrayBuffer,
 *   cells: import("../tiling/mesh.js").Cell[],
 *   tiles: import("../tiling/tile-geometry.js").TileAddress[],
 * }} Patch The part of the raster under one tile. `tiles` is that tile, then the ancestors that it completes.
 */

const HALF_SIZE_PX = TILE_SIZE_PX / 2;

const createOpaqueContext = () =>
  createCanvasContext(TILE_SIZE_PX, TILE_SIZE_PX, { isOpaque: true });
const formatAddress = ({ z, x, y }) => `${z}/${x}/${y}`;

/** A canvas defers drawing until it is read, and until then holds a copy of each source image. */
const flushDrawing = (context) => context.getImageData(0, 0, 1, 1);

/** Warps patches into tiles and scales those into lower zooms, with the browser's bilinear filter. */
export function createTilePainter() {
  const patchContext = createOpaqueContext();
  const contextsByAddress = new Map();
  const freeContexts = [];

  function getTileContext(tile) {
    const address = formatAddress(tile);
    if (!contextsByAddress.has(address)) {
      const context = freeContexts.pop() ?? createOpaqueContext();
      fillWhite(context);
      contextsByAddress.set(address, context);
    }
    return contextsByAddress.get(address);
  }

  function loadPatch(patch) {
    const { canvas } = patchContext;
    if (canvas.width < patch.widthPx) canvas.width = patch.widthPx;
    if (canvas.height < patch.heightPx) canvas.height = patch.heightPx;
    putImage(patchContext, patch);
  }

  function warpPatch(patch) {
    const context = getTileContext(patch.tiles[0]);
    const { left, top, widthPx, heightPx } = patch;
    const sourceRectangle = [0, 0, widthPx, heightPx];
    const rasterRectangle = [left, top, widthPx, heightPx];
    loadPatch(patch);

    for (const { rectangle, rasterToTile } of patch.cells) {
      context.save();
      context.beginPath();
      context.rect(...rectangle);
      context.clip();
      context.setTransform(...rasterToTile);
      context.drawImage(
        patchContext.canvas,
        ...sourceRectangle,
        ...rasterRectangle,
      );
      context.restore();
    }
  }

  function drawIntoParent({ z, x, y }, canvas) {
    const context = getTileContext({ z: z - 1, x: x >> 1, y: y >> 1 });
    context.drawImage(
      canvas,
      (x & 1) * HALF_SIZE_PX,
      (y & 1) * HALF_SIZE_PX,
      HALF_SIZE_PX,
      HALF_SIZE_PX,
    );
    flushDrawing(context);
  }

  return {
    /**
     * @param {Patch} patch
     * @returns {HTMLCanvasElement[]} The image of each of `patch.tiles`, until the next call.
     */
    paintTiles(patch) {
      warpPatch(patch);
      for (const tile of patch.tiles) {
        if (tile.z > 0) drawIntoParent(tile, getTileContext(tile).canvas);
      }

      const contexts = patch.tiles.map(getTileContext);
      for (const tile of patch.tiles)
        contextsByAddress.delete(formatAddress(tile));
      freeContexts.push(...contexts);
      return contexts.map(({ canvas }) => canvas);
    },

    /** Frees the canvases, which iOS would count until they are collected. */
    close() {
      const contexts = [
        patchContext,
        ...freeContexts,
        ...contextsByAddress.values(),
      ];
      for (const { canvas } of contexts) canvas.width = 0;
    },
  };
}
