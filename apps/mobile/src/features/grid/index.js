export { ActiveGridProvider } from "./ActiveGridProvider.js";
export { GridLayer } from "./GridLayer.js";
export {
  GridSystemControl,
  listOfferedGridSystems,
} from "./GridSystemControl.js";
export {
  useActiveGrid,
  useGridSystem,
  useOpenSheetGrid,
} from "./use-active-grid.js";
export { useGridLayerRows } from "./use-grid-layer-rows.js";
