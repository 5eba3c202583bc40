import { projectToMercator } from "@flankline/core/measurement";
import { TILE_SIZE_PX } from "@flankline/tile-renderer";

/** Inspects a PDF, and returns the `renderTiles` parameters of its first map page. */
export async function prepareConversion(renderer, bytes, detail) {
  const source = renderer.createSource(bytes);
  const { pages } = await renderer.client.inspect({ source });
  const page = pages.find(({ mainViewport }) => mainViewport);
  return { source, page, viewport: page.mainViewport, detail };
}

/** Runs `renderTiles` to its end. */
export async function collectTiles(renderer, parameters) {
  const tiles = [];
  const { maxZoom } = await renderer.client.renderTiles(parameters, {
    onTiles: (batch) => tiles.push(...batch.tiles),
  });
  return { tiles, maxZoom };
}

/** Returns `tileSet/z/x/y`. */
export const formatTileAddress = ({ tileSet, z, x, y }) =>
  `${tileSet}/${z}/${x}/${y}`;

/** Runs `cropTiles` on a result of `collectTiles`, and returns it with the `edge` set added. */
export async function addEdgeTiles(
  renderer,
  { page, viewport },
  { tiles, maxZoom },
) {
  const tilesByAddress = new Map(
    tiles.map((tile) => [formatTileAddress(tile), tile]),
  );
  const edgeTiles = [];
  await renderer.client.cropTiles(
    { page, viewport, maxZoom },
    {
      readTile: (address) =>
        tilesByAddress.get(formatTileAddress(address)).base64,
      writeTile: (tile) => edgeTiles.push(tile),
    },
  );
  return { tiles: [...tiles, ...edgeTiles], maxZoom };
}

/** Runs in the page, which can decode both tile formats. */
async function drawMosaic({ placedTiles, sizePx }) {
  const context = new OffscreenCanvas(sizePx, sizePx).getContext("2d", {
    willReadFrequently: true,
  });
  for (const { base64, left, top } of placedTiles) {
    const response = await fetch(`data:;base64,${base64}`);
    context.drawImage(
      await createImageBitmap(await response.blob()),
      left,
      top,
    );
  }
  return context.getImageData(0, 0, sizePx, sizePx).data;
}

/**
 * Decodes the square of `sizePx` that is centred on a `[lon, lat]` at the deepest zoom.
 *
 * @returns {Promise<{ offsetX: number, offsetY: number, rgba: number[] }[]>} Offsets are from that coordinate.
 */
export async function readPixels(
  renderer,
  { tiles, maxZoom },
  coordinate,
  { sizePx = 1, tileSets = ["interior", "margin"] } = {},
) {
  const [centreX, centreY] = projectToMercator(coordinate).map(
    (value) => value * TILE_SIZE_PX * 2 ** maxZoom,
  );
  const [left, top] = [centreX, centreY].map((value) =>
    Math.round(value - sizePx / 2),
  );
  const isInSquare = (offsetPx) =>
    offsetPx > -TILE_SIZE_PX && offsetPx < sizePx;

  const placedTiles = tiles
    .filter(({ z, tileSet }) => z === maxZoom && tileSets.includes(tileSet))
    .map(({ base64, x, y }) => ({
      base64,
      left: x * TILE_SIZE_PX - left,
      top: y * TILE_SIZE_PX - top,
    }))
    .filter((tile) => isInSquare(tile.left) && isInSquare(tile.top));
  const data = await renderer.page.evaluate(drawMosaic, {
    placedTiles,
    sizePx,
  });

  return Array.from({ length: sizePx * sizePx }, (_, index) => ({
    offsetX: left + (index % sizePx) + 0.5 - centreX,
    offsetY: top + Math.floor(index / sizePx) + 0.5 - centreY,
    rgba: [...data.subarray(4 * index, 4 * index + 4)],
  }));
}

/** Returns PDF operators that draw a black diamond centred on `[x, y]`. PDFium would snap a square to whole pixels. */
export function drawMark([x, y], sizePt) {
  const radius = sizePt / 2;
  return `${x - radius} ${y} m ${x} ${y + radius} l ${x + radius} ${y} l ${x} ${y - radius} l f\n`;
}

/** Returns the distance in pixels from a `[lon, lat]` to the centroid of the mark near it, or NaN if there is none. */
export async function measureMarkErrorPx(renderer, pyramid, coordinate) {
  const pixels = await readPixels(renderer, pyramid, coordinate, {
    sizePx: 24,
  });
  const getDarkness = ({ rgba }) => 1 - rgba[1] / 255;
  const sumWeighted = (getValue) =>
    pixels.reduce(
      (sum, pixel) => sum + getDarkness(pixel) * getValue(pixel),
      0,
    );

  const darkAreaPx = sumWeighted(() => 1);
  if (darkAreaPx < 4 || darkAreaPx > pixels.length / 2) return NaN;
  return (
    Math.hypot(
      sumWeighted(({ offsetX }) => offsetX),
      sumWeighted(({ offsetY }) => offsetY),
    ) / darkAreaPx
  );
}
