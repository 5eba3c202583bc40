export { LocalTileLayer } from "./LocalTileLayer.js";
export { useTileZIndex } from "./use-tile-z-index.js";
export { useOpaqueArea } from "./opaque-areas.js";
