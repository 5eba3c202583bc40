export { LocalTileLayer } from "./LocalTileLayer.js";
export { useTileZIndex } from "./use-tile-z-index.js";
