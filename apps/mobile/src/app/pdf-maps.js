export { PdfMapsScreen as default } from "../features/pdf-maps/index.js";
