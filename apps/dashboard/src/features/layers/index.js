export { CatalogueLayers } from "./CatalogueLayers.jsx";
export { LayersPanel } from "./LayersPanel.jsx";
