export { getPositionTracker, usePosition } from "./use-position.js";
export { LocateButton } from "./LocateButton.js";
export {
  LocationAccessScreen,
  LocationDenied,
} from "./LocationAccessScreen.js";
export { OwnPositionLayer } from "./OwnPositionLayer.js";
export { PositionReadout } from "./PositionReadout.js";
export { PositionFollower } from "./PositionFollower.js";
export { ACCURACY_WARNING_THRESHOLD_M } from "./position-tracker.js";
