import CircleDot from "lucide-react-native/icons/circle-dot";
import CircleStop from "lucide-react-native/icons/circle-stop";
import { ToolButton } from "../../../ui/index.js";
import { useStrings } from "../strings.js";
import { useRecordingState } from "./recorder-instance.js";
import { useRecordingControls } from "./use-recording-controls.js";

/** The dock's Record tool, which becomes Stop while a track is unsaved. */
export function RecordToolButton() {
  const t = useStrings();
  const hasTrack = useRecordingState() !== undefined;
  const { startTrack, stopTrack, sheet } = useRecordingControls();

  return (
    <>
      {hasTrack ? (
        <ToolButton
          running
          icon={CircleStop}
          label={t("stop")}
          haptic="impact"
          onPress={stopTrack}
        />
      ) : (
        <ToolButton
          icon={CircleDot}
          label={t("record")}
          haptic="impact"
          onPress={startTrack}
        />
      )}
      {sheet}
    </>
  );
}
