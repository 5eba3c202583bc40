import { intersectsBounds } from "../layers/bounds.js";
import { createMbtilesReader } from "./mbtiles-reader.js";
import { createRemoteTileReader } from "./remote-tile-reader.js";
import { getAncestorTile, getTileBounds } from "./tile-grid.js";
import { applyOpacity, enlargeAncestorImage } from "./tile-image.js";

const MAX_FALLBACK_ZOOM_COUNT = 3;

/**
 * Returns a function that gives the bytes of any tile of a source, or null outside its coverage.
 * It enlarges missing tiles from an ancestor and applies `opacity`, as the iOS map can do neither.
 */
export function createTileLoader(source, layerConfig) {
  const readTile = source.file
    ? createMbtilesReader(source)
    : createRemoteTileReader(source, layerConfig);

  async function loadOpaqueTile(tile) {
    if (!intersectsBounds(source.bounds, getTileBounds(tile))) return null;

    const firstZoom = Math.min(tile.z, source.maxZoom);
    const lastZoom = Math.max(
      source.minZoom,
      firstZoom - MAX_FALLBACK_ZOOM_COUNT,
    );
    for (let zoom = firstZoom; zoom >= lastZoom; zoom--) {
      const bytes = await readTile(getAncestorTile(tile, zoom));
      if (!bytes) continue;
      return zoom === tile.z ? bytes : enlargeAncestorImage(bytes, zoom, tile);
    }
    return null;
  }

  return async (tile) => {
    const bytes = await loadOpaqueTile(tile);
    return bytes && source.opacity < 1
      ? applyOpacity(bytes, source.opacity)
      : bytes;
  };
}
