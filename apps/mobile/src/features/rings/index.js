export { RingsLayer } from "./RingsLayer.js";
export { RingsPanel } from "./RingsPanel.js";
export { useRingsLayerRows } from "./use-rings-layer-rows.js";
