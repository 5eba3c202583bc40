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

/** Returns whether location is allowed while the app is closed. */
export function useHasBackgroundAccess() {
  return useInstanceState(
    getPositionTracker,
    (state) => state.hasBackgroundAccess,
  );
}
