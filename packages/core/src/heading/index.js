export { computeEarthField } from "./earth-field.js";
export { createHeadingFilter } from "./heading-filter.js";
export { computeTurnDeg } from "./orientation.js";
