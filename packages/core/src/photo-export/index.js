export { buildPhotoReport } from "./build-photo-report.js";
export { PHOTO_REPORT_CSS } from "./photo-report-styles.js";
export { writePhotoZip } from "./write-photo-zip.js";
