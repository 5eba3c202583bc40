import { MAX_TRACK_ACCURACY_M } from "@flankline/core/tracks";
import { formatDuration } from "@flankline/core/units";
import CircleDot from "lucide-react-native/icons/circle-dot";
import CirclePause from "lucide-react-native/icons/circle-pause";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useInstance, useNow } from "../../../runtime/index.js";
import { usePosition } from "../../position/index.js";
import { useFormatters } from "../../preferences/index.js";
import { useStrings } from "../strings.js";
import { getTrackDurationMs } from "./create-track-recorder.js";
import { getTrackRecorder } from "./recorder-instance.js";

const CLOCK_INTERVAL_MS = 1_000;
const STATE_ICONS = {
  recording: CircleDot,
  paused: CirclePause,
  noGps: TriangleAlert,
};

function getState(track, fix) {
  if (track.state === "paused") return "paused";
  return fix && fix.acc <= MAX_TRACK_ACCURACY_M ? "recording" : "noGps";
}

/** Describes an unsaved track, each second. `pauseButton` holds the props of its Pause or Resume button. */
export function useRecordingStatus(track) {
  const t = useStrings();
  const recorder = useInstance(getTrackRecorder);
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const { fix } = usePosition();
  const { formatDistance, formatElevation } = useFormatters();
  const state = getState(track, fix);

  return {
    state,
    icon: STATE_ICONS[state],
    label: t(`state.${state}`),
    time: formatDuration(getTrackDurationMs(track, nowMs)),
    distance: formatDistance(track.summary.lengthM),
    accuracy: fix
      ? t("accuracy", { distance: formatElevation(fix.acc) })
      : t("noFix"),
    pauseButton:
      state === "paused"
        ? { icon: Play, label: t("resume"), onPress: recorder.startRecording }
        : { icon: Pause, label: t("pause"), onPress: recorder.pauseRecording },
  };
}
