import { TILE_SIZE_PX } from "../protocol.js";
import { clipToTile, createTilePixels } from "./tile-geometry.js";

/**
 * @typedef {import("./tile-geometry.js").TileAddress & {
 *   parent: Tile | null, childCount: number, addedChildCount: number, pixels: Int32Array | null,
 * }} Tile `pixels` is held only between the arrival of its first child and its last.
 */

const HALF_SIZE_PX = TILE_SIZE_PX / 2;
const QUADRANTS = [
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
];
const OPAQUE_WHITE = -1;
const OPAQUE = 0xff << 24;
const RED_BLUE_MASK = 0xff00ff;
const GREEN_MASK = 0xff00;

/**
 * Lists the tiles at `maxZoom` that a Web Mercator ring touches, each linked to its ancestors.
 *
 * @returns {Tile[]}
 */
export function listBaseTiles(mercatorRing, maxZoom) {
  function listDescendants(z, x, y, parent) {
    const tile = {
      z,
      x,
      y,
      parent,
      childCount: 0,
      addedChildCount: 0,
      pixels: null,
    };
    if (!clipToTile(mercatorRing, tile)) return [];
    if (z === maxZoom) return [tile];

    const subtrees = QUADRANTS.map(([column, row]) =>
      listDescendants(z + 1, 2 * x + column, 2 * y + row, tile),
    );
    tile.childCount = subtrees.filter((tiles) => tiles.length > 0).length;
    return subtrees.flat();
  }

  // A ring that crosses the antimeridian continues into an adjacent copy of the world.
  return [-1, 0, 1].flatMap((worldX) => listDescendants(0, worldX, 0, null));
}

function averagePixels(a, b, c, d) {
  const redBlue =
    (a & RED_BLUE_MASK) +
    (b & RED_BLUE_MASK) +
    (c & RED_BLUE_MASK) +
    (d & RED_BLUE_MASK);
  const green =
    (a & GREEN_MASK) + (b & GREEN_MASK) + (c & GREEN_MASK) + (d & GREEN_MASK);
  return (
    (((redBlue + 0x20002) >> 2) & RED_BLUE_MASK) |
    (((green + 0x200) >> 2) & GREEN_MASK) |
    OPAQUE
  );
}

function downsampleIntoParent({ x, y, parent }, pixels) {
  const target = parent.pixels;
  const quadrantOffset = ((y & 1) * TILE_SIZE_PX + (x & 1)) * HALF_SIZE_PX;

  for (let row = 0; row < HALF_SIZE_PX; row++) {
    const targetOffset = quadrantOffset + row * TILE_SIZE_PX;
    for (let column = 0; column < HALF_SIZE_PX; column++) {
      const upper = 2 * (row * TILE_SIZE_PX + column);
      const lower = upper + TILE_SIZE_PX;
      target[targetOffset + column] = averagePixels(
        pixels[upper],
        pixels[upper + 1],
        pixels[lower],
        pixels[lower + 1],
      );
    }
  }
}

/**
 * Creates the function that averages a finished tile into its parent. It returns the ancestors that
 * this completes, nearest first, as `{ tile, pixels }`. Their pixels are reused by its next call.
 */
export function createPyramidBuilder() {
  const freeBuffers = [];

  return function addTile(tile, pixels) {
    const { parent } = tile;
    if (!parent) return [];

    parent.pixels ??= (freeBuffers.pop() ?? createTilePixels()).fill(
      OPAQUE_WHITE,
    );
    downsampleIntoParent(tile, pixels);
    if (++parent.addedChildCount < parent.childCount) return [];

    const completedTiles = [
      { tile: parent, pixels: parent.pixels },
      ...addTile(parent, parent.pixels),
    ];
    freeBuffers.push(parent.pixels);
    parent.pixels = null;
    return completedTiles;
  };
}

/** Returns the fewest tiles that cover exactly `tiles`, by merging complete sets of siblings. */
export function listCompleteSubtrees(tiles) {
  const siblingsByParent = new Map();
  for (const tile of tiles) {
    siblingsByParent.set(tile.parent, [
      ...(siblingsByParent.get(tile.parent) ?? []),
      tile,
    ]);
  }

  const roots = [];
  const completeParents = [];
  for (const [parent, siblings] of siblingsByParent) {
    if (siblings.length === parent?.childCount) completeParents.push(parent);
    else roots.push(...siblings);
  }
  return completeParents.length > 0
    ? [...roots, ...listCompleteSubtrees(completeParents)]
    : roots;
}
