export { OfflineStorageScreen as default } from "../features/offline-packs/index.js";
