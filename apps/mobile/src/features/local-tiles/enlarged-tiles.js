import {
  countTiles,
  getTileAtIndex,
  getTileRange,
} from "@flankline/core/layers";
import {
  containsPosition,
  intersectsBounds,
  unprojectFromMercator,
} from "@flankline/core/measurement";

/**
 * @typedef {{ bounds: number[], maxZoom: number, zIndex: number }} Layer
 * @typedef {{ bounds: number[], zoom: number }} View
 */

/** The SDK rounds the camera's zoom when it chooses tiles, so overlays take over before `maxZoom` ends. */
const ZOOM_MARGIN = 0.1;

/** Tiles beyond each edge of the screen, so that they load before a pan reaches them. */
const BUFFER_TILE_COUNT = 1;

/** Android enlarges a 256 px tile by 8 zooms, and a 512 px tile by 9. Beyond that its source rectangle is empty. */
const NATIVE_OVERZOOM_LEVELS = 8;

const isEnlarged = ({ maxZoom }, view) => view.zoom > maxZoom - ZOOM_MARGIN;
const isBasemap = ({ zIndex }) => zIndex < 0;

/** Returns the bounds of the tile at the address "z/x/y". */
export function getTileBounds(address) {
  const [zoom, x, y] = address.split("/").map(Number);
  const getCorner = (column, row) =>
    unprojectFromMercator([column / 2 ** zoom, row / 2 ** zoom]);
  return [...getCorner(x, y + 1), ...getCorner(x + 1, y)];
}

function listAddressesNearView(view, zoom) {
  const range = getTileRange(view.bounds, zoom);
  const tilesPerSide = 2 ** zoom;
  const bufferedRanges = [
    {
      z: zoom,
      firstColumn: range.firstColumn + tilesPerSide - BUFFER_TILE_COUNT,
      firstRow: range.firstRow - BUFFER_TILE_COUNT,
      columnCount: Math.min(
        tilesPerSide,
        range.columnCount + 2 * BUFFER_TILE_COUNT,
      ),
      rowCount: range.rowCount + 2 * BUFFER_TILE_COUNT,
    },
  ];

  return Array.from({ length: countTiles(bufferedRanges) }, (_, index) => {
    const { x, y } = getTileAtIndex(bufferedRanges, index);
    return `${zoom}/${x}/${y}`;
  });
}

function listEnlargedAreasAbove(layer, opaqueAreas, view) {
  return opaqueAreas.filter(
    (area) =>
      area.zIndex > layer.zIndex &&
      isEnlarged(area, view) &&
      intersectsBounds(area.bounds, view.bounds),
  );
}

/** Tests whether `outerBounds` contain the intersection of every entry of `boundsList`. */
function containsIntersection(outerBounds, boundsList) {
  const listEdges = (index) => boundsList.map((bounds) => bounds[index]);
  const corners = [
    { lon: Math.max(...listEdges(0)), lat: Math.max(...listEdges(1)) },
    { lon: Math.min(...listEdges(2)), lat: Math.min(...listEdges(3)) },
  ];
  return corners.every((corner) => containsPosition(outerBounds, corner));
}

/**
 * Returns the zIndex of a layer's `UrlTile`. Overlays are fixed at 0, so a layer that belongs under
 * an enlarged one must be negative.
 *
 * @param {Layer} layer
 * @param {Layer[]} opaqueAreas
 * @param {View} view
 */
export function getTileLayerZIndex(layer, opaqueAreas, view) {
  if (isBasemap(layer)) return layer.zIndex;

  const areas = listEnlargedAreasAbove(layer, opaqueAreas, view);
  return layer.zIndex - Math.max(0, ...areas.map((area) => area.zIndex));
}

/**
 * Returns the "z/x/y" addresses to draw as overlays. Overlays have no order, so a tile is left out
 * if a higher layer hides all that is on screen of it. A basemap's tile is left out if they touch.
 *
 * @param {Layer} layer
 * @param {Layer[]} opaqueAreas
 * @param {View} view
 */
export function listEnlargedTiles(layer, opaqueAreas, view) {
  if (!isEnlarged(layer, view)) return [];

  const areas = listEnlargedAreasAbove(layer, opaqueAreas, view);
  const isHiddenBy = (area, tileBounds) =>
    isBasemap(layer)
      ? intersectsBounds(area.bounds, tileBounds)
      : containsIntersection(area.bounds, [
          tileBounds,
          layer.bounds,
          view.bounds,
        ]);

  return listAddressesNearView(view, layer.maxZoom).filter((address) => {
    const tileBounds = getTileBounds(address);
    return (
      intersectsBounds(tileBounds, layer.bounds) &&
      !areas.some((area) => isHiddenBy(area, tileBounds))
    );
  });
}

/** Tests whether Android's tile layer may draw nothing of a layer at `zoom`. */
export function exceedsNativeOverzoom({ maxZoom }, { zoom }) {
  return zoom > maxZoom + NATIVE_OVERZOOM_LEVELS;
}

/**
 * Returns the "z/x/y" addresses to draw as overlays on Android. A tile is then hundreds of screens
 * wide, so its neighbours are not loaded ahead.
 *
 * @param {Layer} layer
 * @param {Layer[]} opaqueAreas
 * @param {View} view
 */
export function listOverzoomedTiles(layer, opaqueAreas, view) {
  const overlayAreas = opaqueAreas.filter((area) =>
    exceedsNativeOverzoom(area, view),
  );
  return listEnlargedTiles(layer, overlayAreas, view).filter((address) =>
    intersectsBounds(getTileBounds(address), view.bounds),
  );
}
