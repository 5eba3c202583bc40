export { CompassScreen } from "./CompassScreen.js";
export { NavigationIndicator } from "./NavigationIndicator.js";
export { TargetLayer } from "./TargetLayer.js";
