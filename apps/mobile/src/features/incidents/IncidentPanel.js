import {
  describeFeedFreshness,
  describeIncidentSource,
  EMPTY_FEED,
  getIncidentMarkerId,
  listIncidentDetails,
} from "@flankline/core/layers";
import Clock from "lucide-react-native/icons/clock";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import {
  ListGroup,
  ListRow,
  Section,
  StatusLine,
  ValueRow,
} from "../../ui/index.js";
import { NavigationButtons } from "../directions/index.js";
import {
  FeedIcon,
  FeedSheet,
  useFeedContext,
  useFeeds,
} from "../feeds/index.js";
import { usePanels } from "../map/index.js";
import { useFormatters } from "../preferences/index.js";
import { HotspotLegend } from "./HotspotLegend.js";

const MAX_OTHER_INCIDENTS = 20;

/** The detail of the first of `records`, with the other incidents that share its marker. */
export function IncidentPanel({ records }) {
  const context = useFeedContext();
  const feed = useFeeds().incidents ?? EMPTY_FEED;
  const { formatPosition } = useFormatters();
  const incident =
    feed.body?.incidents.find(({ id }) => id === records[0].id) ?? records[0];
  const freshness = describeFeedFreshness(feed, context);
  const { t } = context;
  const { lat, lon, name } = incident;

  return (
    <FeedSheet
      position={incident}
      title={name}
      category={incident.category}
      leading={<FeedIcon markerId={getIncidentMarkerId(incident)} size={48} />}
      header={<HotspotLegend />}
      footer={<NavigationButtons target={{ lat, lon, name }} />}
    >
      <ListGroup>
        {listIncidentDetails(incident, context).map(({ label, value }) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
        <ValueRow label={t("position")} value={formatPosition(incident)} />
      </ListGroup>
      {incident.kind === "warning" && (
        <StatusLine icon={Info} text={t("incidents.warningPosition")} />
      )}
      <StatusLine
        icon={Clock}
        text={describeIncidentSource(incident, context)}
      />
      {freshness.isWarning && (
        <StatusLine
          icon={TriangleAlert}
          color="colorWarning"
          text={freshness.text}
        />
      )}
      {records.length > 1 && (
        <OtherIncidents records={records} title={t("incidents.alsoHere")} />
      )}
    </FeedSheet>
  );
}

function OtherIncidents({ records, title }) {
  const { openPanel } = usePanels();

  function selectIncident(incident) {
    openPanel("incident", {
      records: [incident, ...records.filter((other) => other !== incident)],
    });
  }

  return (
    <Section title={title} detail={String(records.length - 1)}>
      <ListGroup>
        {records.slice(1, 1 + MAX_OTHER_INCIDENTS).map((incident) => (
          <ListRow
            key={incident.id}
            leading={<FeedIcon markerId={getIncidentMarkerId(incident)} />}
            title={incident.name}
            subtitle={[
              incident.category,
              incident.alertLabel ?? incident.status,
            ]
              .filter(Boolean)
              .join(" · ")}
            chevron
            onPress={() => selectIncident(incident)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
