export { PdfProgressScreen as default } from "../features/pdf-maps/index.js";
