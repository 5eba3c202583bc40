import { TILE_SIZE_PX } from "../protocol.js";
import {
  createCanvasContext,
  drawAndEncode,
  encodeCanvas,
  putPixels,
} from "./canvas.js";

/** The app parses and writes a batch on its JavaScript thread, so batches are small. */
const BATCH_BASE64_LENGTH = 400_000;
const BATCH_TILE_COUNT = 8;

function createPageEncoder() {
  return function encodePage({ pixels, ...page }) {
    const base64 = drawAndEncode(
      { ...page, mimeType: "image/jpeg" },
      (context) => putPixels(context, pixels),
    );
    return { ...page, base64 };
  };
}

/** Rounds colours to 6 bits, which is finer than JPEG's error and makes a PNG about a quarter smaller. */
function reduceColourDepth(pixels) {
  for (let index = 0; index < pixels.length; index++) pixels[index] |= 0x030303;
}

function fillRing(context, ring, compositeOperation) {
  context.globalCompositeOperation = compositeOperation;
  context.beginPath();
  for (const [x, y] of ring) context.lineTo(x, y);
  context.fill();
}

/** @param {import("../tiling/tile-regions.js").TileRegion} region */
function encodeRegion(context, { isOpaque, ring, holes, ...address }) {
  if (isOpaque)
    return { ...address, base64: encodeCanvas(context.canvas, "image/jpeg") };

  fillRing(context, ring, "destination-in");
  for (const hole of holes) fillRing(context, hole, "destination-out");
  return { ...address, base64: encodeCanvas(context.canvas, "image/png") };
}

function createTileEncoder() {
  const context = createCanvasContext(TILE_SIZE_PX, TILE_SIZE_PX);
  const tiles = [];

  return function encodeTile({ pixels, regions, ...status }) {
    if (regions.some((region) => !region.isOpaque)) reduceColourDepth(pixels);
    putPixels(context, pixels);
    tiles.push(...regions.map((region) => encodeRegion(context, region)));

    const base64Length = tiles.reduce(
      (sum, tile) => sum + tile.base64.length,
      0,
    );
    const isBatchFull =
      tiles.length >= BATCH_TILE_COUNT || base64Length >= BATCH_BASE64_LENGTH;
    if (!isBatchFull && status.progress < 1) return null;
    return { tiles: tiles.splice(0), ...status };
  };
}

/** By job name: factories of the function that turns a Worker's image into an output, or null while batching. */
export const OUTPUT_ENCODER_FACTORIES = {
  renderPages: createPageEncoder,
  renderTiles: createTileEncoder,
};
