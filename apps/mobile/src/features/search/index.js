export { PinMarker } from "./PinMarker.js";
export { PositionPanel } from "./PositionPanel.js";
export { ReadingNotes } from "./result/ReadingNotes.js";
export { SearchLayer } from "./SearchLayer.js";
export { SearchPanel } from "./SearchPanel.js";
