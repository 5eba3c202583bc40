export { TrackDetailScreen } from "./history/TrackDetailScreen.js";
export { TracksScreen } from "./history/TracksScreen.js";
export {
  getTrackRecorder,
  startTracks,
  useRecordingState,
} from "./recording/recorder-instance.js";
export { RecordingBar } from "./recording/RecordingBar.js";
export { RecordToolButton } from "./recording/RecordToolButton.js";
export { TrackLayer } from "./recording/TrackLayer.js";
