export { OfflineDownloadScreen as default } from "../features/offline-packs/index.js";
