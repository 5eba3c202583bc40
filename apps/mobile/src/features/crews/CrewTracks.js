import { darkColors, lightColors } from "@flankline/core/design";
import { splitHistoryAtGaps } from "@flankline/core/sync";
import { memo, useMemo } from "react";
import { useInstanceState } from "../../runtime/index.js";
import { useMapTone, Z_INDEX } from "../map/index.js";
import { ScenePrimitives } from "../scene/index.js";
import { getTrackSettings, useCrewTracks } from "./use-crew-tracks.js";

const STROKES = [
  { token: "colorSurface", widthPt: 6.5, zIndex: 0 },
  { token: "colorSuccess", widthPt: 3.5, zIndex: 1 },
];

function buildPolylines({ tracks, intervalMs }, tone) {
  const colors = tone === "dark" ? darkColors : lightColors;
  const segments = tracks.flatMap(({ points }) =>
    splitHistoryAtGaps(points, intervalMs),
  );

  return segments
    .filter((points) => points.length > 1)
    .flatMap((points, index) => {
      const coordinates = points.map(({ lon, lat }) => [lon, lat]);
      return STROKES.map(({ token, ...stroke }) => ({
        ...stroke,
        key: `${index}:${token}`,
        coordinates,
        colour: colors[token],
        opacity: 1,
      }));
    });
}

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
    () => history && { polylines: buildPolylines(history, tone) },
    [history, tone],
  );

  return isEnabled && scene ? (
    <ScenePrimitives scene={scene} zIndex={Z_INDEX.track} />
  ) : null;
});
