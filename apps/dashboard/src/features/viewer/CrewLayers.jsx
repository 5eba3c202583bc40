import { formatDateTime } from "@flankline/core/units";
import { History } from "lucide-react";
import { Badge } from "../../ui/index.js";
import { CrewMarkers, CrewPanel, useCrews } from "../crews/index.js";
import { listCrewsAt, TrailLayer } from "../history/index.js";
import { useSelection } from "../map/index.js";
import { useServerNow } from "../map-data/index.js";
import { useStrings } from "./strings.js";
import styles from "./Viewer.module.css";

/** Crews and their trails: live, or as they were at the replayed time. */
export function CrewLayers({ replay, selectedUserId }) {
  const t = useStrings();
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
        selectedUserId={selectedUserId}
        onSelect={(userId) => select("crew", userId)}
      />
      {isReplay && (
        <div className={styles.replayNotice}>
          <Badge tone="accent" icon={History}>
            {t("replay", { time: formatDateTime(now, serverNow) })}
          </Badge>
        </div>
      )}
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
