export { getBasemapStore, useBasemap } from "./basemap-store.js";
export { useMapTone, useMapToneOverride, useSymbolTone } from "./map-tone.js";
export {
  convertCoordinateToLatLng,
  convertLatLngToPosition,
  convertPositionToLatLng,
} from "./lat-lng.js";
export {
  getMapCamera,
  useLiveCamera,
  useMapCamera,
  useMapView,
} from "./map-camera-hooks.js";
export { useMapLongPress, useMapPress } from "./map-presses.js";
export { MapCanvas } from "./MapCanvas.js";
export { MapControlsContext, MapOverlay, MapSheet } from "./MapOverlay.js";
export { MapHeader } from "./MapHeader.js";
export { getPanelStore, useActivePanel, usePanels } from "./panel-store.js";
export { Z_INDEX } from "./z-index.js";
export { computeFitCamera, computeViewBounds } from "./viewport-geometry.js";
export { convertToNativeCamera } from "./map-camera.js";
export { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from "./google-map-styles.js";
