export { SyncAndUploadsScreen as default } from "../features/home/index.js";
