export { buildDownloadHref } from "./download-route.js";
export { OfflineAreaPanel } from "./OfflineAreaPanel.js";
export { OfflineDownloadScreen } from "./OfflineDownloadScreen.js";
export { OfflineStorageScreen } from "./OfflineStorageScreen.js";
export {
  usePackLayerRows,
  usePackSavedTimes,
  usePacksInView,
  useShownPacks,
} from "./pack-display.js";
export {
  useOfflinePackStatuses,
  usePackBytes,
  usePacks,
} from "./pack-hooks.js";
export { startOfflinePacks } from "./pack-instances.js";
export { getPackPath } from "./pack-plan.js";
export { PackTileLayers } from "./PackTileLayers.js";
