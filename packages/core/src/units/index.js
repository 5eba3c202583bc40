export {
  formatArea,
  formatBearing,
  formatByteSize,
  formatDistance,
  formatElevation,
  formatInteger,
  getCompassPoint,
  getScaleBar,
  splitQuantity,
} from "./quantities.js";
export {
  formatAge,
  formatClockTime,
  formatDate,
  formatDateTime,
  formatDuration,
} from "./time.js";
