export { CamerasPanel } from "./CamerasPanel.js";
