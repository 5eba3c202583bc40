export { CatalogueLayers } from "./CatalogueLayers.js";
export { LayerNotices } from "./LayerNotices.js";
export { LayersPanel } from "./LayersPanel.js";
export { LegendPanel } from "./LegendPanel.js";
export { TileAttribution } from "./TileAttribution.js";
export { useHidesGoogleTiles } from "./use-server-sources.js";
