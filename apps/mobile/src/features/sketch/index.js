export {
  buildCircleVertices,
  changeSketchType,
  clearSketch,
  convertSketchToShape,
  convertVertexToPosition,
  countMissingVertices,
  createSketch,
  flipSketch,
} from "./sketch-model.js";
export { findSketchCrossing } from "./sketch-preview.js";
export { SketchLayer } from "./SketchLayer.js";
export { SketchOverlay } from "./SketchOverlay.js";
