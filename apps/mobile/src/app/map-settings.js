export { MapSettingsScreen as default } from "../features/sharing/index.js";
