import {
  getSheetBounds,
  isNearView,
  measureOffset,
} from "../sheet-geometry.js";

/** Each sheet costs two native tile layers, so with more than this only those near the view get them. */
const MAX_UNCULLED_SHEET_COUNT = 8;

/** A whole map book can be in view at once, and each tile layer holds a screen of textures. */
const MAX_TILED_SHEET_COUNT = 20;

/** Returns the shown sheets that are drawn as tiles in `view`. */
export function listTiledSheets(sheets, view) {
  if (sheets.length <= MAX_UNCULLED_SHEET_COUNT) return sheets;

  return sheets
    .filter((pdfMap) => isNearView(getSheetBounds(pdfMap), view))
    .map((pdfMap) => ({
      pdfMap,
      distanceM: measureOffset(pdfMap.viewport, view.centre).distanceM,
    }))
    .sort((first, second) => second.distanceM - first.distanceM)
    .slice(-MAX_TILED_SHEET_COUNT)
    .map(({ pdfMap }) => pdfMap);
}
