export { SyncScreen as default } from "../features/sync/index.js";
