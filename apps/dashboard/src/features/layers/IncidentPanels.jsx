import {
  combineHotspots,
  describeIncidentSource,
  getHotspotMarkerId,
  getIncidentMarkerId,
  listHotspotDetails,
  listIncidentDetails,
} from "@flankline/core/layers";
import { Clock, Info } from "lucide-react";
import { ListRow, StatusLine, Text } from "../../ui/index.js";
import { MapPanel, ValueRows } from "../map/index.js";
import { FeedIcon } from "./FeedIcon.jsx";
import { useFeedContext, useFeeds } from "./layer-state.js";
import styles from "./Layers.module.css";

/** The detail of the first of `records`, with the other incidents that share its marker. */
export function IncidentPanel({ records, onSelect, onClose }) {
  const context = useFeedContext();
  const { t } = context;
  const [clicked, ...others] = records;
  const incident =
    useFeeds().incidents?.body?.incidents.find(({ id }) => id === clicked.id) ??
    clicked;

  function selectIncident(other) {
    onSelect({
      kind: "incident",
      records: [other, ...records.filter((record) => record !== other)],
    });
  }

  return (
    <MapPanel
      title={incident.name}
      subtitle={incident.category}
      leading={<FeedIcon markerId={getIncidentMarkerId(incident)} />}
      onClose={onClose}
    >
      <ValueRows
        rows={listIncidentDetails(incident, context)}
        position={incident}
      />
      {incident.kind === "warning" && (
        <StatusLine icon={Info}>{t("incidents.warningPosition")}</StatusLine>
      )}
      <StatusLine icon={Clock}>
        {describeIncidentSource(incident, context)}
      </StatusLine>
      {others.length > 0 && (
        <div className={styles.rows}>
          <Text
            as="h3"
            variant="caption"
            tone="secondary"
            className={styles.rowsHeading}
          >
            {t("incidents.alsoHere")}
          </Text>
          {others.map((other) => (
            <ListRow
              key={other.id}
              as="button"
              leading={<FeedIcon markerId={getIncidentMarkerId(other)} />}
              title={other.name}
              subtitle={other.category}
              onClick={() => selectIncident(other)}
            />
          ))}
        </div>
      )}
    </MapPanel>
  );
}

/** The time and satellite of the newest of `records`, the hotspots that share a marker. */
export function HotspotPanel({ records, onClose }) {
  const context = useFeedContext();
  const { t, nowMs } = context;
  const hotspot = combineHotspots(records);

  return (
    <MapPanel
      title={t("hotspots.title", { count: hotspot.count })}
      leading={<FeedIcon markerId={getHotspotMarkerId(hotspot, nowMs)} />}
      onClose={onClose}
    >
      <ValueRows
        rows={listHotspotDetails(hotspot, context)}
        position={hotspot}
      />
      <StatusLine icon={Info}>{t("hotspots.caution")}</StatusLine>
    </MapPanel>
  );
}
