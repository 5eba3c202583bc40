export { getLastSyncStore, getSyncEngine, startSync } from "./sync-instance.js";
export { MapSyncStatus, SyncStatus } from "./SyncStatus.js";
export { useSyncSummary } from "./use-sync-summary.js";
export { SyncButton } from "./SyncButton.js";
export { SyncScreen } from "./SyncScreen.js";
