export { calculateForestFireBehaviour } from "./forest.js";
export {
  calculateGrassFireBehaviour,
  estimateGrassMoisturePercent,
  PASTURE_TYPES,
} from "./grass.js";
export { INPUT_RANGES, isValidInput } from "./inputs.js";
export { formatDangerIndex, RATING_BANDS } from "./ratings.js";
