export { ImportScreen as default } from "../features/import-export/index.js";
