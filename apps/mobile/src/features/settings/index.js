export { AboutScreen } from "./AboutScreen.js";
export { SettingsScreen } from "./SettingsScreen.js";
