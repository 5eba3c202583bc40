export { CatalogueLayers } from "./CatalogueLayers.js";
export { LayerNotices, TileAttribution } from "./LayerNotices.js";
export { LayersPanel } from "./LayersPanel.js";
export { LegendPanel } from "./LegendPanel.js";
export { useHidesGoogleTiles } from "./use-server-sources.js";
