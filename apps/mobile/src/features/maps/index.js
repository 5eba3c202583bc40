export { ReadOnlyBanner } from "./ReadOnlyBanner.js";
export { MapMenuButton } from "./MapMenu.js";
export { useLimitRedirect } from "./use-limit-redirect.js";
export { CurrentMapFitter } from "./CurrentMapFitter.js";
export { MapsScreen } from "./MapsScreen.js";
export { getCombinedBounds } from "./item-bounds.js";
export { ItemsOnTerrain } from "./MapThumbnail.js";
