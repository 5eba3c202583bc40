export { buildGridScene, getViewIntervalM } from "./grid-scene.js";
