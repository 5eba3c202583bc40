export {
  useBasemapChoice,
  useBasemapSource,
  useLayerCatalogue,
  useMapTone,
} from "./basemap.js";
export { ItemIcon } from "./ItemIcon.jsx";
export { ItemsLayer } from "./ItemsLayer.jsx";
export {
  useMapCamera,
  useMapView,
  usePositionPicker,
  Z_INDEX,
} from "./map-context.js";
export { MapMarker } from "./MapMarker.jsx";
export { MapPanel } from "./MapPanel.jsx";
export { MapView } from "./MapView.jsx";
export { RasterLayer } from "./RasterLayer.jsx";
export { useInitialView } from "./saved-view.js";
export { SceneLayer } from "./SceneLayer.jsx";
export { useSelection } from "./selection.js";
export { useRevealBounds } from "./use-reveal-bounds.js";
export { ValueRows } from "./ValueRows.jsx";
