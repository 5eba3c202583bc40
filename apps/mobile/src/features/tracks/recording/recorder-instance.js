import { defineInstance, useInstanceState } from "../../../runtime/index.js";
import { getMapData } from "../../map-data/index.js";
import { getPositionTracker } from "../../position/index.js";
import { createTrackRecorder } from "./create-track-recorder.js";

/** Returns the track recorder, which the screens and the background task share. */
export const getTrackRecorder = defineInstance((services) =>
  createTrackRecorder({
    ...services,
    positionTracker: getPositionTracker(services),
    mapData: getMapData(services),
  }),
);

/** Recovers an unsaved track. Await it before the position tracker starts, or GPS would be stopped. */
export async function startTracks(services) {
  const recorder = getTrackRecorder(services);
  await recorder.recoverTrack();
  return recorder.unloadTrack;
}

/** Returns `"recording"`, `"paused"`, or undefined when no track is unsaved. */
export function useRecordingState() {
  return useInstanceState(getTrackRecorder, (state) => state.track?.state);
}

function selectRecordingAccess({ access, hasBackgroundAccess }) {
  if (access === null) return null;
  if (access !== "granted") return "none";
  return hasBackgroundAccess ? "background" : "foreground";
}

/** Returns when fixes can arrive: `"none"`, `"foreground"` or `"background"`. It is null until known. */
export function useRecordingAccess() {
  return useInstanceState(getPositionTracker, selectRecordingAccess);
}
