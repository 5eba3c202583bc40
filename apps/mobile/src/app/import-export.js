export { ImportExportScreen as default } from "../features/import-export/index.js";
