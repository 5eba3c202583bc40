export { exportMapItems, exportTracks } from "./export/export-map-items.js";
export { importGisFile } from "./import/import-gis-file.js";
export { ImportError } from "./import/import-error.js";
