import {
  combineHotspots,
  getHotspotMarkerId,
  listHotspotDetails,
} from "@flankline/core/layers";
import Info from "lucide-react-native/icons/info";
import { IconTile, ListGroup, StatusLine, ValueRow } from "../../ui/index.js";
import { NavigationButtons } from "../directions/index.js";
import { FeedIcon, FeedSheet, useFeedContext } from "../feeds/index.js";
import { useFormatters } from "../preferences/index.js";
import { HotspotLegend } from "./HotspotLegend.js";

/** The time and satellite of the newest of `records`, the hotspots that share a marker. */
export function HotspotPanel({ records }) {
  const context = useFeedContext();
  const { formatPosition } = useFormatters();
  const { t, nowMs } = context;
  const hotspot = combineHotspots(records);
  const { lat, lon, count } = hotspot;
  const name = t("hotspots.title", { count });

  return (
    <FeedSheet
      position={hotspot}
      title={name}
      leading={
        <IconTile size={48}>
          <FeedIcon markerId={getHotspotMarkerId(hotspot, nowMs)} />
        </IconTile>
      }
      header={<HotspotLegend />}
      footer={<NavigationButtons target={{ lat, lon, name }} />}
    >
      <ListGroup>
        {listHotspotDetails(hotspot, context).map(({ label, value }) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
        <ValueRow label={t("position")} value={formatPosition(hotspot)} />
      </ListGroup>
      <StatusLine icon={Info} text={t("hotspots.caution")} />
    </FeedSheet>
  );
}
