export { ExportScreen } from "./exporting/ExportScreen.js";
export { ImportExportScreen } from "./ImportExportScreen.js";
export { ImportScreen } from "./importing/ImportScreen.js";
