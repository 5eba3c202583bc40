export { ReadOnlyBanner } from "./ReadOnlyBanner.js";
export { MapMenuButton } from "./MapMenu.js";
export { useLimitRedirect } from "./use-limit-redirect.js";
export { CurrentMapFitter } from "./CurrentMapFitter.js";
export { MapsScreen } from "./MapsScreen.js";
export { ItemsOnTerrain } from "./MapThumbnail.js";
export { useErrorSnackbar } from "./use-error-snackbar.js";
