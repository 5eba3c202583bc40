export { buildScene, buildSceneInSteps } from "./build-scene.js";
export { chooseNamedCrews } from "./crew-names.js";
export { buildRingScene, listRingIntervals } from "./distance-rings.js";
export { findItemsAt } from "./hit-test.js";
export {
  getCombinedBounds,
  getItemBounds,
  getItemCentre,
  isItemSelfCrossing,
} from "./item-geometry.js";
export {
  buildItemIcon,
  listLegendEntries,
  renderItemIconSvg,
} from "./item-icons.js";
export { chooseClearLabels } from "./label-placement.js";
export { buildPillLabel, buildTextLabel, LABEL_STYLE } from "./labels.js";
export { findNearestItemPosition } from "./nearest-position.js";
export { createSceneIndex, createSceneIndexInSteps } from "./scene-index.js";
export { findNearestSegment, findSelfCrossing } from "./segments.js";
export { renderSceneSvg } from "./scene-svg.js";
export { computeThumbnailView } from "./thumbnail-view.js";
