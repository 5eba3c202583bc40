import { TILE_SIZE_PX } from "../protocol.js";
import { createCanvasContext, encodeCanvas } from "./canvas.js";

const context = createCanvasContext(TILE_SIZE_PX, TILE_SIZE_PX);

function fillRing(ring, compositeOperation) {
  context.globalCompositeOperation = compositeOperation;
  context.beginPath();
  for (const [x, y] of ring) context.lineTo(x, y);
  context.fill();
}

/**
 * Encodes a tile as a PNG that is transparent outside a region.
 *
 * @param {CanvasImageSource} image
 * @param {import("../tiling/tile-regions.js").TileRegion} region
 * @returns {string} Base64.
 */
export function encodeMaskedTile(image, { ring, holes }) {
  context.globalCompositeOperation = "copy";
  context.drawImage(image, 0, 0);

  fillRing(ring, "destination-in");
  for (const hole of holes) fillRing(hole, "destination-out");
  return encodeCanvas(context.canvas, "image/png");
}
