import { useInstanceState, useKeepAwake } from "../../../runtime/index.js";
import { useMapTone } from "../../map/index.js";
import { TrackLine } from "../TrackLine.js";
import {
  getTrackRecorder,
  useRecordingAccess,
  useRecordingState,
} from "./recorder-instance.js";

const KEEP_AWAKE_TAG = "track-recording";

/** Without "always" permission, the automatic screen lock would end the recording. */
function useKeepAwakeWhileNeeded() {
  const access = useRecordingAccess();
  const isNeeded =
    useRecordingState() === "recording" && access === "foreground";

  useKeepAwake(KEEP_AWAKE_TAG, isNeeded);
}

/** The live line of the unsaved track on the home map. */
export function TrackLayer() {
  const line = useInstanceState(getTrackRecorder, (state) => state.line);
  const tone = useMapTone();
  useKeepAwakeWhileNeeded();

  return <TrackLine parts={line} tone={tone} />;
}
