import {
  getLongitudeSpan,
  projectToMercator,
  TILE_SIZE_PT,
  unprojectFromMercator,
  wrapLongitude,
} from "../measurement/index.js";

const MIN_ZOOM = 2;
const MAX_ZOOM = 14;
// At full symbol size, this keeps the outermost markers whole.
const MARGIN_PT = 24;

function listTiles({ left, top, right, bottom }, zoom, z) {
  const tileCount = 2 ** z;
  const sizePt = TILE_SIZE_PT * 2 ** (zoom - z);

  const tiles = [];
  for (
    let y = Math.max(0, Math.floor(top * tileCount));
    y < Math.min(1, bottom) * tileCount;
    y++
  ) {
    for (let x = Math.floor(left * tileCount); x < right * tileCount; x++) {
      const leftPt = (x - left * tileCount) * sizePt;
      const topPt = (y - top * tileCount) * sizePt;
      tiles.push({
        z,
        x: (x + tileCount) % tileCount,
        y,
        leftPt,
        topPt,
        sizePt,
      });
    }
  }
  return tiles;
}

/**
 * Returns the `bounds` and basemap `tiles` of a thumbnail that is centred on `contentBounds`, and
 * the `zoom` at which to draw it so that symbols and tile labels have `symbolScale` of their size.
 */
export function computeThumbnailView(
  contentBounds,
  { widthPt, heightPt, symbolScale },
) {
  const [west, south, east, north] = contentBounds;
  const [minX, minY] = projectToMercator([west, north]);
  const [maxX, maxY] = projectToMercator([
    west + getLongitudeSpan(west, east),
    south,
  ]);

  const marginPt = MARGIN_PT * symbolScale;
  const fittedWorldSizePt = Math.min(
    (widthPt - 2 * marginPt) / (maxX - minX),
    (heightPt - 2 * marginPt) / (maxY - minY),
  );
  const zoom = Math.max(
    MIN_ZOOM,
    Math.min(MAX_ZOOM, Math.log2(fittedWorldSizePt / TILE_SIZE_PT)),
  );
  const worldSizePt = TILE_SIZE_PT * 2 ** zoom;

  const left = (minX + maxX - widthPt / worldSizePt) / 2;
  const top = (minY + maxY - heightPt / worldSizePt) / 2;
  const right = left + widthPt / worldSizePt;
  const bottom = top + heightPt / worldSizePt;
  const [viewWest, viewNorth] = unprojectFromMercator([left, top]);
  const [viewEast, viewSouth] = unprojectFromMercator([right, bottom]);

  const detailZoom = zoom - Math.log2(symbolScale);
  return {
    zoom: detailZoom,
    bounds: [
      wrapLongitude(viewWest),
      viewSouth,
      wrapLongitude(viewEast),
      viewNorth,
    ],
    tiles: listTiles(
      { left, top, right, bottom },
      zoom,
      Math.round(detailZoom),
    ),
  };
}
