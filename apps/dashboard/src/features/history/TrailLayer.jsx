import { useMemo } from "react";
import { SceneLayer, Z_INDEX } from "../map/index.js";
import { buildTrailScene } from "./replay.js";

/** The selected crew's trail, or during a replay with none selected, every crew's. */
export function TrailLayer({ replay: { history, time }, selectedUserId }) {
  const scene = useMemo(() => {
    const tracks = history?.tracks ?? [];
    if (selectedUserId)
      return buildTrailScene(
        tracks.filter(({ person }) => person.userId === selectedUserId),
        time ?? Infinity,
      );
    return time === null ? {} : buildTrailScene(tracks, time);
  }, [history, time, selectedUserId]);

  return <SceneLayer scene={scene} zIndex={Z_INDEX.tracks} />;
}
