export { ReadOnlyBanner } from "./ReadOnlyBanner.js";
export { DeleteMapSheet, LeaveMapSheet, RenameMapSheet } from "./MapSheets.js";
export { ShareMapSheet } from "./ShareMapSheet.js";
export { CurrentMapFitter } from "./CurrentMapFitter.js";
export { MapsScreen } from "./MapsScreen.js";
export { getCombinedBounds } from "./item-bounds.js";
export { ItemsOnTerrain } from "./MapThumbnail.js";
