import { useEffect } from "react";
import { useInstanceState, useServices } from "../../../runtime/index.js";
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
  const { keepAwake } = useServices();
  const access = useRecordingAccess();
  const isNeeded =
    useRecordingState() === "recording" && access === "foreground";

  useEffect(() => {
    if (!isNeeded) return;
    keepAwake.activate(KEEP_AWAKE_TAG);
    return () => void keepAwake.deactivate(KEEP_AWAKE_TAG);
  }, [keepAwake, isNeeded]);
}

/** The live line of the unsaved track on the home map. */
export function TrackLayer() {
  const line = useInstanceState(getTrackRecorder, (state) => state.line);
  const tone = useMapTone();
  useKeepAwakeWhileNeeded();

  return <TrackLine parts={line} tone={tone} />;
}
