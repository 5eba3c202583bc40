import { measureRingArea } from "@flankline/core/geopdf";
import {
  clipToTile,
  isFullTile,
  listChildAddresses,
  ROOT_ADDRESSES,
} from "./tile-geometry.js";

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

function buildRegion(tileSet, { z, x, y }, ring, holes = []) {
  const isOpaque = isFullTile(ring) && holes.length === 0;
  return { tileSet, z, x: (x + 2 ** z) % 2 ** z, y, ring, holes, isOpaque };
}

function clipFootprint(footprint, tile) {
  const page = clipToTile(footprint.page, tile);
  const neatline = clipToTile(footprint.neatline, tile);
  const holes = footprint.insets
    .map((ring) => clipToTile(ring, tile))
    .filter(Boolean);

  const hasMap = Boolean(page && neatline) && !holes.some(isFullTile);
  const isInterior =
    hasMap &&
    holes.length === 0 &&
    1 - measureRingArea(neatline) / measureRingArea(page) <
      MAX_INVISIBLE_CROP_FRACTION;
  return { page, neatline, holes, hasMap, isInterior };
}

/**
 * Returns the file of a tile of the page: `interior` if cropping to the neatline leaves it
 * unchanged, and otherwise `margin`.
 *
 * @param {import("./footprint.js").Footprint} footprint
 * @returns {TileRegion}
 */
export function getPageRegion(footprint, tile) {
  const { page, isInterior } = clipFootprint(footprint, tile);
  return buildRegion(isInterior ? "interior" : "margin", tile, page);
}

/**
 * Lists the cropped version of every `margin` tile that shows some of the map.
 *
 * @param {import("./footprint.js").Footprint} footprint
 * @returns {TileRegion[]}
 */
export function listEdgeRegions(footprint, maxZoom) {
  function listRegions(tile) {
    const { neatline, holes, hasMap, isInterior } = clipFootprint(
      footprint,
      tile,
    );
    if (!hasMap) return [];

    const children = tile.z < maxZoom ? listChildAddresses(tile) : [];
    const regions = isInterior
      ? []
      : [buildRegion("edge", tile, neatline, holes)];
    return [...regions, ...children.flatMap(listRegions)];
  }

  return ROOT_ADDRESSES.flatMap(listRegions);
}
