import {
  clipToTile,
  listChildAddresses,
  ROOT_ADDRESSES,
} from "./tile-geometry.js";

/** @typedef {import("./tile-geometry.js").TileAddress & { parent: Tile | null, pendingChildCount: number }} Tile */

/**
 * Lists the tiles at `maxZoom` that a Web Mercator ring touches, each linked to its ancestors.
 *
 * @returns {Tile[]}
 */
export function listBaseTiles(mercatorRing, maxZoom) {
  function listDescendants(address, parent) {
    if (!clipToTile(mercatorRing, address)) return [];

    const tile = { ...address, parent, pendingChildCount: 0 };
    if (tile.z === maxZoom) return [tile];

    const subtrees = listChildAddresses(tile).map((child) =>
      listDescendants(child, tile),
    );
    tile.pendingChildCount = subtrees.filter(
      (tiles) => tiles.length > 0,
    ).length;
    return subtrees.flat();
  }

  return ROOT_ADDRESSES.flatMap((address) => listDescendants(address, null));
}

/** Records that `tile` is drawn. Returns it, then the ancestors that it completes, nearest first. */
export function completeTile(tile) {
  const { parent } = tile;
  if (!parent) return [tile];

  parent.pendingChildCount--;
  return parent.pendingChildCount > 0
    ? [tile]
    : [tile, ...completeTile(parent)];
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
    if (siblings.length === parent?.pendingChildCount)
      completeParents.push(parent);
    else roots.push(...siblings);
  }
  return completeParents.length > 0
    ? [...roots, ...listCompleteSubtrees(completeParents)]
    : roots;
}
