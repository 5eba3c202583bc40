export {
  COORDINATE_FORMATS,
  DEFAULT_COORDINATE_FORMAT,
  formatCoordinate,
  formatCoordinateParts,
  preventFigureWrapping,
} from "./format/format-coordinate.js";
export {
  DEFAULT_GRID_SYSTEM,
  getApplicableGridSystem,
  getGridSystem,
  GRID_SYSTEMS,
  listGridSystemsAt,
} from "./grids/grid-systems.js";
export { listCoordinateFormats } from "./format/list-formats.js";
export { findSheetGrid } from "./grids/sheet-grid.js";
export { buildLineLabels, buildSquareLabels } from "./overlay/grid-labels.js";
export { buildGridLines, getGridIntervalM } from "./overlay/grid-lines.js";
export {
  MAX_QUERY_LENGTH,
  parseCoordinateQuery,
} from "./parse-coordinate-query.js";
export { getCellCorners } from "./resolve/cells.js";
export {
  describeCandidateFormat,
  DISTANCE_WARNING_THRESHOLD_M,
  formatGridDistance,
  getGridName,
} from "./text/describe-candidate.js";
export { describeQueryError } from "./text/describe-query-error.js";
