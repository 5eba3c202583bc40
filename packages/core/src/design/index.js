export { darkColors, lightColors, ratingColors } from "./colors.js";
export { durations, radii, spacing, typeScale } from "./dimensions.js";
export { LOGO } from "./logo.js";
