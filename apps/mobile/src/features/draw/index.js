export { DraftBanner } from "./DraftBanner.js";
export { useEditedItemId } from "./drawing-instance.js";
export { DrawLayer } from "./DrawLayer.js";
export { DrawPanel } from "./DrawPanel.js";
