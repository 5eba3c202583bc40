export { buildElevationProfile } from "./elevation-profile.js";
export { MAX_TRACK_ACCURACY_M } from "./recording-rules.js";
export {
  buildLineCoordinates,
  extendTrackLine,
  groupSegments,
} from "./track-line.js";
export {
  appendFixes,
  closeSegment,
  EMPTY_TRACK_SUMMARY,
} from "./track-summary.js";
