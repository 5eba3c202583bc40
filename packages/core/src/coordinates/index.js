export {
  COORDINATE_FORMATS,
  DEFAULT_COORDINATE_FORMAT,
  formatCoordinate,
  formatCoordinateParts,
} from "./format/format-coordinate.js";
export {
  DEFAULT_GRID_SYSTEM,
  getApplicableGridSystem,
  getGridSystem,
  GRID_SYSTEMS,
  listGridSystemsAt,
} from "./grids/grid-systems.js";
