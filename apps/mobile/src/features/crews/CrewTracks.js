import { memo, useEffect, useMemo } from "react";
import { useInstance, useInstanceState } from "../../runtime/index.js";
import { useMapTone, useMapView, Z_INDEX } from "../map/index.js";
import {
  ScenePrimitives,
  useMapChildReservation,
  useTrackChildBudget,
} from "../scene/index.js";
import { buildTrackScene, listTrackSegments } from "./track-polylines.js";
import {
  getOmittedTracks,
  getTrackSettings,
  useCrewTracks,
} from "./use-crew-tracks.js";

function TrackLines({ history }) {
  const tone = useMapTone();
  const { bounds } = useMapView();
  const maxPolylineCount = useTrackChildBudget();
  const omittedTracks = useInstance(getOmittedTracks);
  const segments = useMemo(() => listTrackSegments(history), [history]);
  const { polylines, omittedCount } = useMemo(
    () => buildTrackScene(segments, { bounds, tone, maxPolylineCount }),
    [segments, bounds, tone, maxPolylineCount],
  );

  useMapChildReservation(polylines.length, "tracks");
  useEffect(() => {
    omittedTracks.setState({ omittedCount });
    return () => omittedTracks.setState({ omittedCount: 0 });
  }, [omittedTracks, omittedCount]);

  return (
    <ScenePrimitives
      scene={{ polylines }}
      zIndex={Z_INDEX.track}
      reservedCount={0}
    />
  );
}

/** The past track of `userId`; without one, every crew's if that layer is on. */
export const CrewTracks = memo(function CrewTracks({ userId }) {
  const showsAllTracks = useInstanceState(
    getTrackSettings,
    (state) => state.showsAllTracks,
  );
  const isEnabled = userId !== undefined || showsAllTracks;
  const { data: history } = useCrewTracks({ userId, isEnabled });

  return isEnabled && history ? <TrackLines history={history} /> : null;
});
