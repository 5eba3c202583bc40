export { ScannerScreen as default } from "../features/scanner/index.js";
