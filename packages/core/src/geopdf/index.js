export { fitAffine } from "./affine.js";
export { GeoPdfError } from "./geopdf-error.js";
export { traceGroundOutline, unwrapOutline } from "./ground-outline.js";
export {
  assertPdfSize,
  MAX_PDF_PAGE_COUNT,
  MAX_PDF_SIZE_BYTES,
} from "./load-document.js";
export { convertPagePointToImageFraction } from "./page-geometry.js";
export {
  convertLonLatToPagePoint,
  convertPagePointToLonLat,
  isPositionOnViewport,
} from "./page-transform.js";
export { readGeoPdf } from "./read-geopdf.js";
export {
  clipRing,
  convertBoxToRing,
  getBoundingBox,
  getRingCentre,
  measureRingArea,
} from "./rings.js";
