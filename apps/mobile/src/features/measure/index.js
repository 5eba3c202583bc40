export { MeasureLayer } from "./MeasureLayer.js";
export { MeasurePanel } from "./MeasurePanel.js";
