import { memo, useMemo } from "react";
import { useInstanceState } from "../../runtime/index.js";
import { useMapTone, Z_INDEX } from "../map/index.js";
import { ScenePrimitives } from "../scene/index.js";
import { buildTrackPolylines } from "./track-polylines.js";
import { getTrackSettings, useCrewTracks } from "./use-crew-tracks.js";

/** The past track of `userId`; without one, every crew's if that layer is on. */
export const CrewTracks = memo(function CrewTracks({ userId }) {
  const tone = useMapTone();
  const showsAllTracks = useInstanceState(
    getTrackSettings,
    (state) => state.showsAllTracks,
  );
  const isEnabled = userId !== undefined || showsAllTracks;
  const { data: history } = useCrewTracks({ userId, isEnabled });
  const scene = useMemo(
    () => history && { polylines: buildTrackPolylines(history, tone) },
    [history, tone],
  );

  return isEnabled && scene ? (
    <ScenePrimitives scene={scene} zIndex={Z_INDEX.track} />
  ) : null;
});
