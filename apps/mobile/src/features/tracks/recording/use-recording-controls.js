import { useRouter } from "expo-router";
import { useState } from "react";
import { definePersistedStore, useInstance } from "../../../runtime/index.js";
import { useAction } from "../../../ui/index.js";
import { getPositionTracker } from "../../position/index.js";
import { StopSheet } from "../saving/StopSheet.js";
import { BackgroundAccessSheet } from "./BackgroundAccessSheet.js";
import { getTrackRecorder } from "./recorder-instance.js";

const getPromptStore = definePersistedStore("trackPrompts", {
  hasExplainedBackgroundAccess: false,
});

/** Returns `startTrack` and `stopTrack` for buttons, and the `sheet` that they open, to be rendered. */
export function useRecordingControls() {
  const router = useRouter();
  const recorder = useInstance(getTrackRecorder);
  const positionTracker = useInstance(getPositionTracker);
  const promptStore = useInstance(getPromptStore);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  const starting = useAction(async () => {
    // An approximate location is never within the 50 m that a point needs.
    const hasAccess =
      positionTracker.store.getState().access === "granted" ||
      (await positionTracker.requestAccess()) === "granted";
    if (!hasAccess) return router.push("/location-access");

    await recorder.startRecording();
    if (
      positionTracker.store.getState().hasBackgroundAccess ||
      promptStore.getState().hasExplainedBackgroundAccess
    )
      return;

    promptStore.setState({ hasExplainedBackgroundAccess: true });
    setSheetName("backgroundAccess");
  });

  const stopping = useAction(async () => {
    await recorder.pauseRecording();
    setSheetName("stop");
  });

  const sheets = {
    backgroundAccess: <BackgroundAccessSheet onClose={closeSheet} />,
    stop: <StopSheet onClose={closeSheet} />,
  };
  return {
    startTrack: starting.runAction,
    stopTrack: stopping.runAction,
    sheet: sheets[sheetName],
  };
}
