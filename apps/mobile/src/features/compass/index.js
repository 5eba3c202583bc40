export { CompassScreen } from "./CompassScreen.js";
