export { ExportScreen as default } from "../features/import-export/index.js";
