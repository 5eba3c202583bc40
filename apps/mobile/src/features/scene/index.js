export { ImageMarker } from "./ImageMarker.js";
export { LabelMarker } from "./LabelMarker.js";
export {
  useItemChildBudget,
  useMapChildReservation,
  useTrackChildBudget,
} from "./map-child-budget.js";
export { MapChildren } from "./MapChildren.js";
export { findPressedPrimitive, isLabelPress } from "./marker-identifiers.js";
export { ScenePrimitives } from "./ScenePrimitives.js";
export { SymbolIcon } from "./SymbolIcon.js";
export { SymbolPicker } from "./SymbolPicker.js";
export {
  GridTile,
  SymbolSetControl,
  SymbolTile,
  TileGrid,
} from "./SymbolTiles.js";
export { useItemScene } from "./use-item-scene.js";
export { useTracksViewChanges } from "./use-tracks-view-changes.js";
