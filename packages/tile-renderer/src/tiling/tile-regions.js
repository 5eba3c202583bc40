import { measureRingArea } from "@flankline/core/geopdf";
import { clipToTile, isFullTile } from "./tile-geometry.js";

/**
 * @typedef {object} TileRegion One tile file: its address, and the part of the tile that it shows.
 * @property {"interior" | "margin" | "edge"} tileSet
 * @property {number} z
 * @property {number} x
 * @property {number} y
 * @property {number[][]} ring In tile pixels.
 * @property {number[][][]} holes In tile pixels.
 * @property {boolean} isOpaque
 */

/** Cropping that removes less than this share of a tile's content is invisible. */
const MAX_INVISIBLE_CROP_FRACTION = 0.0005;

/**
 * Lists the files that a tile needs. It is `interior` if cropping to the neatline leaves it unchanged.
 * Otherwise it has an uncropped `margin` version and, if any map remains, a cropped `edge` version.
 * Each region lies within the one before it.
 *
 * @param {import("./footprint.js").Footprint} footprint
 * @returns {TileRegion[]}
 */
export function listTileRegions(footprint, tile) {
  const { z, x, y } = tile;
  function buildRegion(tileSet, ring, holes = []) {
    const isOpaque = isFullTile(ring) && holes.length === 0;
    return { tileSet, z, x: (x + 2 ** z) % 2 ** z, y, ring, holes, isOpaque };
  }

  const page = clipToTile(footprint.page, tile);
  const neatline = clipToTile(footprint.neatline, tile);
  const holes = footprint.insets
    .map((ring) => clipToTile(ring, tile))
    .filter(Boolean);
  if (!neatline || holes.some(isFullTile)) return [buildRegion("margin", page)];

  const cropFraction = 1 - measureRingArea(neatline) / measureRingArea(page);
  if (holes.length === 0 && cropFraction < MAX_INVISIBLE_CROP_FRACTION)
    return [buildRegion("interior", page)];
  return [buildRegion("margin", page), buildRegion("edge", neatline, holes)];
}
