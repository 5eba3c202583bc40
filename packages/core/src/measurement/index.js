export {
  containsBounds,
  containsPosition,
  getBoundsCentre,
  getCoordinateBounds,
  getLongitudeSpan,
  intersectsBounds,
  wrapLongitude,
} from "./bounds.js";
export { buildCirclePolygon, isRingOnCircle } from "./circle.js";
export {
  computeDestination,
  measureBearingDeg,
  measureDistanceM,
  measureGeometry,
  measureLengthM,
  normalizeBearingDeg,
} from "./geodesy.js";
export {
  getMetresPerPoint,
  projectToMercator,
  unprojectFromMercator,
  TILE_SIZE_PT,
} from "./web-mercator.js";
