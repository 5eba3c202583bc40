import { CrewMarkers, CrewPanel, useCrews } from "../crews/index.js";
import { listCrewsAt, TrailLayer } from "../history/index.js";
import { useSelection } from "../map/index.js";
import { useServerNow } from "../map-data/index.js";

/** Crews and their trails: live, or as they were at the replayed time. */
export function CrewLayers({ replay, selectedUserId }) {
  const { select, clearSelection } = useSelection();
  const liveCrews = useCrews();
  const serverNow = useServerNow();

  const isReplay = replay.time !== null;
  const now = replay.time ?? serverNow;
  const crews = isReplay
    ? listCrewsAt(replay.history?.tracks ?? [], now)
    : liveCrews;
  const selectedCrew = crews.find(({ userId }) => userId === selectedUserId);

  return (
    <>
      <TrailLayer replay={replay} selectedUserId={selectedUserId} />
      <CrewMarkers
        crews={crews}
        now={now}
        onSelect={(userId) => select("crew", userId)}
      />
      {selectedCrew && (
        <CrewPanel
          key={selectedUserId}
          crew={selectedCrew}
          now={now}
          isReplay={isReplay}
          onClose={clearSelection}
        />
      )}
    </>
  );
}
