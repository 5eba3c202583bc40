import { clipRing, measureRingArea } from "@flankline/core/geopdf";
import { TILE_SIZE_PX } from "../protocol.js";

/** @typedef {{ z: number, x: number, y: number }} TileAddress `x` continues past the antimeridian. */

const TILE_AREA_PX = TILE_SIZE_PX * TILE_SIZE_PX;
const TILE_BOX = [0, 0, TILE_SIZE_PX, TILE_SIZE_PX];

/** A ring that crosses the antimeridian continues into an adjacent copy of the world. */
export const ROOT_ADDRESSES = [-1, 0, 1].map((x) => ({ z: 0, x, y: 0 }));

/** Lists the four tiles that cover a tile at the next zoom. */
export function listChildAddresses({ z, x, y }) {
  return [0, 1].flatMap((row) =>
    [0, 1].map((column) => ({ z: z + 1, x: 2 * x + column, y: 2 * y + row })),
  );
}

/** Returns the part of a Web Mercator ring inside a tile, in the tile's pixels, or null if there is none. */
export function clipToTile(mercatorRing, { z, x, y }) {
  const tileCount = 2 ** z;
  const pixelRing = mercatorRing.map(([mercatorX, mercatorY]) => [
    (mercatorX * tileCount - x) * TILE_SIZE_PX,
    (mercatorY * tileCount - y) * TILE_SIZE_PX,
  ]);
  const clippedRing = clipRing(pixelRing, TILE_BOX);
  return measureRingArea(clippedRing) > 0 ? clippedRing : null;
}

/** Tests whether a result of `clipToTile` leaves less than one pixel uncovered. */
export function isFullTile(clippedRing) {
  return measureRingArea(clippedRing) > TILE_AREA_PX - 1;
}
