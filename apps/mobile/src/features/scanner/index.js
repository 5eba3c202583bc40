export { ScannerScreen } from "./ScannerScreen.js";
