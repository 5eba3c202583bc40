import { useEffect } from "react";
import { useInstance, useServices } from "../../runtime/index.js";
import { useMapCamera } from "../map/index.js";
import { LOCATE_ZOOM } from "./LocateButton.js";
import { getPositionTracker, usePosition } from "./use-position.js";

/** Asks for location on first run, moves the camera to the first fix, follows, and signals a lost fix. */
export function PositionFollower() {
  const { haptics } = useServices();
  const tracker = useInstance(getPositionTracker);
  const camera = useMapCamera();
  const { status, fix, access } = usePosition();

  useEffect(() => {
    if (access === "undetermined") tracker.requestAccess();
  }, [tracker, access]);

  useEffect(() => {
    if (status === "stale") haptics.playHaptic("warning");
  }, [haptics, status]);

  useEffect(() => {
    if (!fix) return;
    if (!camera.isPositioned())
      camera.moveTo({ centre: fix, zoom: LOCATE_ZOOM });
    if (camera.store.getState().isFollowing) camera.followTo({ centre: fix });
  }, [camera, fix]);

  return null;
}
