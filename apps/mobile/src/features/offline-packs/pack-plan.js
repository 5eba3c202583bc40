import { countTiles, getTileRange, padBounds } from "@flankline/core/layers";
import {
  getBoundsCentre,
  getMetresPerPoint,
  measureDistanceM,
} from "@flankline/core/measurement";
import { getCombinedBounds } from "@flankline/core/scene";

/** Government tile servers tolerate only limited bulk downloads. */
const MAX_PACK_TILE_COUNT = 50_000;

/** The space that a download leaves free for edits, tracks and photos made in the field. */
export const RESERVED_BYTES = 100_000_000;

const MAX_PACK_ZOOM = 17;
const MAX_DEFAULT_BYTES = 250_000_000;
const SCREEN_METRES_PER_POINT = 0.0254 / 160;
const AREA_MARGIN_DEG = 0.02;
const DETAIL_ZOOM_OFFSETS = { overview: -3, standard: -1, full: 0 };

/**
 * @typedef {object} OfflinePack
 * @property {string} id
 * @property {string} mapId
 * @property {number[]} bounds
 * @property {object[]} sources The basemap, then any overlays, each with the pack's own `maxZoom`.
 * @property {"downloading" | "waiting" | "paused" | "failed" | "ready"} state
 * @property {"items" | "feeds" | "tiles" | "photos"} step
 * @property {number} nextTileIndex Every tile before it is stored.
 * @property {number} sizeBytes
 * @property {string | null} errorCode
 * @property {number | null} downloadedAt
 */

/** Returns the directory of a pack, or of one of its sources. */
export function getPackPath(packId, sourceId) {
  return ["offline-packs", packId, sourceId].filter(Boolean).join("/");
}

/** Lists a pack's tile ranges in download order, each with its `source`. */
export function listPackRanges({ bounds, sources }) {
  return sources.flatMap((source) =>
    Array.from({ length: source.maxZoom - source.minZoom + 1 }, (_, index) => ({
      ...getTileRange(bounds, source.minZoom + index),
      source,
    })),
  );
}

/** Returns a pack's progress from 0 to 1. It reaches 1 only when every step is complete. */
export function getPackProgress(pack) {
  if (pack.state === "ready") return 1;
  return Math.min(0.99, pack.nextTileIndex / countTiles(listPackRanges(pack)));
}

/** Returns the map scale on a phone's screen at `zoom`, to one significant figure. */
function estimateScaleDenominator(bounds, zoom) {
  const metresPerPoint = getMetresPerPoint(getBoundsCentre(bounds).lat, zoom);
  return Number((metresPerPoint / SCREEN_METRES_PER_POINT).toPrecision(1));
}

/** Returns `{ id, sources, scaleDenominator, estimatedBytes, isTooLarge }` for each level of detail, lowest first. */
export function listPackOptions(bounds, catalogueSources, photoBytes = 0) {
  const fullZoom = Math.min(MAX_PACK_ZOOM, catalogueSources[0].maxZoom);

  return Object.entries(DETAIL_ZOOM_OFFSETS).map(([id, zoomOffset]) => {
    const sources = catalogueSources.map((source) => ({
      ...source,
      maxZoom: Math.max(
        source.minZoom,
        Math.min(source.maxZoom, fullZoom + zoomOffset),
      ),
    }));
    const ranges = listPackRanges({ bounds, sources });
    const tileCount = countTiles(ranges);
    const estimatedBytes = ranges.reduce(
      (sum, range) => sum + countTiles([range]) * range.source.averageTileBytes,
      photoBytes,
    );
    return {
      id,
      sources,
      scaleDenominator: estimateScaleDenominator(bounds, sources[0].maxZoom),
      estimatedBytes,
      isTooLarge: tileCount > MAX_PACK_TILE_COUNT,
    };
  });
}

/** Returns the most detailed option of moderate size. */
export function getDefaultOption(options) {
  return (
    options.findLast(
      ({ estimatedBytes, isTooLarge }) =>
        estimatedBytes <= MAX_DEFAULT_BYTES && !isTooLarge,
    ) ?? options[0]
  );
}

/** Returns the bounds of a map's items, or else `viewBounds`, with about 2 km around them. */
export function getDefaultArea(items, viewBounds) {
  const bounds = items.length > 0 ? getCombinedBounds(items) : viewBounds;
  return padBounds(bounds, AREA_MARGIN_DEG);
}

/** Returns the `{ widthM, heightM }` of an area. */
export function measureArea(bounds) {
  const centre = getBoundsCentre(bounds);
  return {
    widthM: 2 * measureDistanceM(centre, { lat: centre.lat, lon: bounds[0] }),
    heightM: 2 * measureDistanceM(centre, { lat: bounds[1], lon: centre.lon }),
  };
}
