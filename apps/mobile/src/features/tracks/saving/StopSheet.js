import Play from "lucide-react-native/icons/play";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useInstance, useInstanceState } from "../../../runtime/index.js";
import {
  BottomSheet,
  Button,
  ButtonRow,
  ConfirmSheet,
  Text,
} from "../../../ui/index.js";
import { useFormatters } from "../../preferences/index.js";
import { getTrackRecorder } from "../recording/recorder-instance.js";
import { useStrings } from "../strings.js";
import { SaveTrackSheet } from "./SaveTrackSheet.js";

/** Saves, resumes or discards the stopped track. Closing it leaves the track paused. */
export function StopSheet({ onClose }) {
  const t = useStrings();
  const { formatDistance } = useFormatters();
  const recorder = useInstance(getTrackRecorder);
  const track = useInstanceState(getTrackRecorder, (state) => state.track);
  const [isDiscarding, setIsDiscarding] = useState(false);
  if (!track) return null;

  function resumeTrack() {
    recorder.startRecording();
    onClose();
  }

  async function discardTrack() {
    await recorder.discardRecording();
    onClose();
  }

  if (isDiscarding) {
    return (
      <ConfirmSheet
        title={t("discard.title")}
        message={t("discard.message", {
          distance: formatDistance(track.summary.lengthM),
        })}
        confirmLabel={t("discard.action")}
        confirmIcon={Trash}
        cancelLabel={t("discard.keep")}
        onConfirm={discardTrack}
        onClose={() => setIsDiscarding(false)}
      />
    );
  }

  const canSave = track.summary.lengthM > 0;
  const otherActions = (
    <ButtonRow>
      <Button
        grow
        variant="text"
        label={t("discard.action")}
        onPress={() => setIsDiscarding(true)}
      />
      <Button
        grow
        variant={canSave ? "text" : "primary"}
        icon={Play}
        label={t("resume")}
        onPress={resumeTrack}
      />
    </ButtonRow>
  );

  if (canSave)
    return (
      <SaveTrackSheet
        track={track}
        otherActions={otherActions}
        onSave={recorder.saveRecording}
        onClose={onClose}
      />
    );
  return (
    <BottomSheet
      title={t("save.tooShortTitle")}
      footer={otherActions}
      onClose={onClose}
    >
      <Text color="colorTextSecondary">{t("save.tooShortMessage")}</Text>
    </BottomSheet>
  );
}
