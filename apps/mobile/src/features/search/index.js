export { PositionPanel } from "./PositionPanel.js";
export { SearchLayer } from "./SearchLayer.js";
export { SearchPanel } from "./SearchPanel.js";
