export { getPositionTracker, usePosition } from "./use-position.js";
export { LocateButton, PositionFollower } from "./LocateButton.js";
export {
  LocationAccessScreen,
  LocationDenied,
} from "./LocationAccessScreen.js";
export { OwnPositionLayer } from "./OwnPositionLayer.js";
export { PositionReadout } from "./PositionReadout.js";
