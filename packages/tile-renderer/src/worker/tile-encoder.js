import { createCanvasContext, encodeCanvas } from "../encode-canvas.js";
import {
  clipToTile,
  isFullTile,
  TILE_SIZE_PX,
} from "../tiling/tile-geometry.js";

/**
 * Creates the function that encodes a tile's pixels for each tile set that it belongs to.
 *
 * @param {import("../tiling/footprint.js").Footprint} footprint
 */
export function createTileEncoder(footprint) {
  const context = createCanvasContext(TILE_SIZE_PX, TILE_SIZE_PX);

  function fillRing(ring, compositeOperation) {
    context.globalCompositeOperation = compositeOperation;
    context.beginPath();
    for (const [x, y] of ring) context.lineTo(x, y);
    context.fill();
  }

  async function encodeRegion({ z, x, y }, tileSet, ring, holes = []) {
    const isOpaque = isFullTile(ring) && holes.length === 0;
    if (!isOpaque) fillRing(ring, "destination-in");
    for (const hole of holes) fillRing(hole, "destination-out");

    const base64 = await encodeCanvas(
      context.canvas,
      isOpaque ? "image/jpeg" : "image/png",
    );
    return { tileSet, z, x: (x + 2 ** z) % 2 ** z, y, base64 };
  }

  return async function encodeTile(tile, pixels) {
    context.putImageData(
      new ImageData(new Uint8ClampedArray(pixels.buffer), TILE_SIZE_PX),
      0,
      0,
    );

    const neatline = clipToTile(footprint.neatline, tile);
    const holes = footprint.insets
      .map((ring) => clipToTile(ring, tile))
      .filter(Boolean);
    if (neatline && isFullTile(neatline) && holes.length === 0) {
      return [await encodeRegion(tile, "interior", neatline)];
    }

    // The neatline lies within the page, so the edge tile is cut from the margin tile.
    const marginTile = await encodeRegion(
      tile,
      "margin",
      clipToTile(footprint.page, tile),
    );
    if (!neatline || holes.some(isFullTile)) return [marginTile];
    return [marginTile, await encodeRegion(tile, "edge", neatline, holes)];
  };
}
