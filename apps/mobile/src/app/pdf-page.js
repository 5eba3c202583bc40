export { PdfPageScreen as default } from "../features/pdf-maps/index.js";
