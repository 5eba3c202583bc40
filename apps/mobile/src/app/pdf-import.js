export { PdfImportScreen as default } from "../features/pdf-maps/index.js";
