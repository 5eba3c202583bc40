import { TILE_SIZE_PX } from "../protocol.js";
import { createCanvasContext, encodeCanvas } from "./canvas.js";

const context = createCanvasContext(TILE_SIZE_PX, TILE_SIZE_PX);

function traceRing(ring) {
  context.beginPath();
  for (const [x, y] of ring) context.lineTo(x, y);
}

/**
 * Encodes a tile as a PNG that is transparent outside a region.
 *
 * @param {CanvasImageSource} image
 * @param {import("../tiling/tile-regions.js").TileRegion} region
 * @returns {string} Base64.
 */
export function encodeMaskedTile(image, { ring, holes }) {
  context.clearRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
  context.save();
  traceRing(ring);
  context.clip();
  context.drawImage(image, 0, 0);

  context.globalCompositeOperation = "destination-out";
  for (const hole of holes) {
    traceRing(hole);
    context.fill();
  }
  context.restore();
  return encodeCanvas(context.canvas, "image/png");
}
