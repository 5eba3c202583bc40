export { STAMPS } from "./catalogue/stamps.js";
export { getItemColour, ITEM_COLOURS } from "./item-colours.js";
export {
  buildStatusChanges,
  describeItemSymbol,
  formatStatus,
  getItemBand,
  getItemStatus,
  getItemStroke,
  getItemStyle,
  getItemSymbol,
  getItemTitle,
  getSymbolGeometry,
  listItemBands,
} from "./item-symbols.js";
export { renderMarkerGroup, renderMarkerSvg } from "./marker-svg.js";
export {
  getBandMarkerId,
  getItemMarkerId,
  getItemMarkerRotationDeg,
  getMarkerDrawing,
  getStampMarkerId,
  listMarkerIds,
  SELECTION_MARKER_ID,
} from "./markers.js";
export {
  findSymbolByName,
  getSymbol,
  listStatusOptions,
  searchSymbols,
  SYMBOL_SET_NAMES,
  SYMBOL_SETS,
  SYMBOLS,
} from "./symbol-catalogue.js";
export { adaptColourToTone, HALO_COLOURS } from "./tones.js";
