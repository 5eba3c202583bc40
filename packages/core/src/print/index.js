export { exportMapPdf } from "./export-map-pdf.js";
export { layoutPage } from "./layout-page.js";
export { fitPrintView, panPrintView } from "./map-frame.js";
export { getPageGeometry, PAGE_SIZES, PRINT_SCALES } from "./page-setup.js";
export { formatScale } from "./reference-block.js";
export { parsePrintFonts } from "./typesetter.js";
export { selectPageCrs } from "./page-crs.js";
