// What screens need to know about file formats, without loading the parsers and writers.
export {
  buildBaseName,
  describeExportFile,
  EXPORT_FORMATS,
  groupFormatsByContent,
} from "./export-formats.js";
export {
  countItemsByKind,
  describeImportError,
  describeImportNotices,
  describeItemCounts,
  getGeometryKind,
  groupItemsByLayer,
  MAX_IMPORT_SIZE_BYTES,
  MAX_UNZIPPED_SIZE_BYTES,
} from "./import-report.js";
export { FORMAT_STRINGS } from "./strings.js";
export {
  formatAttribute,
  formatItemName,
  shortenText,
} from "./attribute-text.js";
