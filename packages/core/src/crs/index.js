export { buildCrs, usesParisMeridian } from "./build-crs.js";
export { createCrsConverter } from "./converter.js";
export { CrsError } from "./crs-error.js";
export {
  applyRegionalShift,
  classifyDatumCoverage,
  validateDatumCoverage,
} from "./datum-areas.js";
export { findDatumByCode, findDatumByName } from "./datums.js";
export { resolveCrs } from "./resolve-crs.js";
