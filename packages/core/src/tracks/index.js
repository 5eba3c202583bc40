export { buildElevationProfile } from "./elevation-profile.js";
export { MAX_TRACK_ACCURACY_M, MAX_TRACK_GAP_MS } from "./recording-rules.js";
export {
  buildLinePaths,
  extendTrackLine,
  groupSegments,
} from "./track-line.js";
export {
  appendFixes,
  closeSegment,
  EMPTY_TRACK_SUMMARY,
} from "./track-summary.js";
