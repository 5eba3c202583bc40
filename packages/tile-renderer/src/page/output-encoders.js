import { drawAndEncode, encodeCanvas, putImage } from "./canvas.js";
import { encodeMaskedTile } from "./masked-tile.js";
import { createTilePainter } from "./tile-painter.js";

/** The app parses and writes a batch on its JavaScript thread, so batches are small. */
const BATCH_BASE64_LENGTH = 400_000;
const BATCH_TILE_COUNT = 8;

function encodePage(image) {
  const { pageIndex, widthPx, heightPx } = image;
  const base64 = drawAndEncode(
    { widthPx, heightPx, mimeType: "image/jpeg" },
    (context) => putImage(context, image),
  );
  return { pageIndex, widthPx, heightPx, base64 };
}

/** @param {import("../tiling/tile-regions.js").TileRegion} region */
function encodeTile(canvas, region) {
  const { tileSet, z, x, y, isOpaque } = region;
  const base64 = isOpaque
    ? encodeCanvas(canvas, "image/jpeg")
    : encodeMaskedTile(canvas, region);
  return { tileSet, z, x, y, base64 };
}

function isBatchFull(tiles) {
  const base64Length = tiles.reduce((sum, tile) => sum + tile.base64.length, 0);
  return (
    tiles.length >= BATCH_TILE_COUNT || base64Length >= BATCH_BASE64_LENGTH
  );
}

function createTileEncoder() {
  const { paintTiles, close } = createTilePainter();
  const tiles = [];

  /** A patch that only restores lower zooms has no `regions` and no `status`. */
  function encodeImage({ regions, status, ...patch }) {
    const canvases = paintTiles(patch);
    tiles.push(
      ...regions.map((region, index) => encodeTile(canvases[index], region)),
    );

    const isLast = status?.progress === 1;
    return isLast || isBatchFull(tiles)
      ? { tiles: tiles.splice(0), ...status }
      : null;
  }

  return { encodeImage, close };
}

/** By job name: factories of an object whose `encodeImage` turns a Worker's image into an output, or null while batching. */
export const OUTPUT_ENCODER_FACTORIES = {
  renderPages: () => ({ encodeImage: encodePage }),
  renderTiles: createTileEncoder,
};
