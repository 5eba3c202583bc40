import {
  getLongitudeSpan,
  projectToMercator,
  TILE_SIZE_PT,
  unprojectFromMercator,
  wrapLongitude,
} from "@flankline/core/measurement";

export const THUMBNAIL_WIDTH_PT = 400;
export const THUMBNAIL_HEIGHT_PT = 220;

const MIN_ZOOM = 2;
const MAX_ZOOM = 14;

function listTileIndexes(startPt, lengthPt) {
  const firstIndex = Math.floor(startPt / TILE_SIZE_PT);
  const lastIndex = Math.floor((startPt + lengthPt) / TILE_SIZE_PT);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => firstIndex + offset,
  );
}

/** The whole-number zoom that fits `contentBounds` in a thumbnail, with the view's bounds and its tiles. */
export function buildThumbnailView(contentBounds) {
  const [minX, maxY] = projectToMercator(contentBounds.slice(0, 2));
  const [, minY] = projectToMercator(contentBounds.slice(2));
  const spanX = getLongitudeSpan(contentBounds[0], contentBounds[2]) / 360;

  const fittedWorldSizePt = Math.min(
    THUMBNAIL_WIDTH_PT / spanX,
    THUMBNAIL_HEIGHT_PT / (maxY - minY),
  );
  const zoom = Math.max(
    MIN_ZOOM,
    Math.min(MAX_ZOOM, Math.floor(Math.log2(fittedWorldSizePt / TILE_SIZE_PT))),
  );
  const tileCount = 2 ** zoom;
  const worldSizePt = TILE_SIZE_PT * tileCount;

  const leftPt = Math.round(
    (minX + spanX / 2) * worldSizePt - THUMBNAIL_WIDTH_PT / 2,
  );
  const topPt = Math.round(
    ((minY + maxY) / 2) * worldSizePt - THUMBNAIL_HEIGHT_PT / 2,
  );
  const [west, north] = unprojectFromMercator([
    leftPt / worldSizePt,
    topPt / worldSizePt,
  ]);
  const [east, south] = unprojectFromMercator([
    (leftPt + THUMBNAIL_WIDTH_PT) / worldSizePt,
    (topPt + THUMBNAIL_HEIGHT_PT) / worldSizePt,
  ]);

  const tiles = listTileIndexes(leftPt, THUMBNAIL_WIDTH_PT).flatMap((x) =>
    listTileIndexes(topPt, THUMBNAIL_HEIGHT_PT).map((y) => ({
      z: zoom,
      x: (x + tileCount) % tileCount,
      y,
      leftPt: x * TILE_SIZE_PT - leftPt,
      topPt: y * TILE_SIZE_PT - topPt,
    })),
  );
  return {
    zoom,
    bounds: [wrapLongitude(west), south, wrapLongitude(east), north],
    tiles,
  };
}
