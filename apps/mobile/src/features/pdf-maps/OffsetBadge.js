import { getCompassPoint } from "@flankline/core/units";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowDownLeft from "lucide-react-native/icons/arrow-down-left";
import ArrowDownRight from "lucide-react-native/icons/arrow-down-right";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ArrowUpLeft from "lucide-react-native/icons/arrow-up-left";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Badge, StatusLine } from "../../ui/index.js";
import { useFormatters } from "../preferences/index.js";
import { useStrings } from "./strings.js";

const ARROW_ICONS = {
  N: ArrowUp,
  NE: ArrowUpRight,
  E: ArrowRight,
  SE: ArrowDownRight,
  S: ArrowDown,
  SW: ArrowDownLeft,
  W: ArrowLeft,
  NW: ArrowUpLeft,
};
const TEXT_COLORS = {
  location: "colorLocation",
  warning: "colorWarning",
  neutral: "colorTextSecondary",
};

function useOffsetDescription({ relation, distanceM, bearingDeg }) {
  const t = useStrings();
  const { formatDistance } = useFormatters();
  if (relation === "on")
    return { icon: LocateFixed, tone: "location", label: t("offset.on") };
  if (relation === "underInset")
    return {
      icon: TriangleAlert,
      tone: "warning",
      label: t("offset.underInset"),
    };

  const compassPoint = getCompassPoint(bearingDeg);
  return {
    icon: ARROW_ICONS[compassPoint],
    tone: "neutral",
    label: `${formatDistance(distanceM)} ${compassPoint}`,
  };
}

/** "You are on this map", or the distance and direction to it. `offset` is from `measureOffset`. */
export function OffsetBadge({ offset, style }) {
  return <Badge {...useOffsetDescription(offset)} style={style} />;
}

/** The same as `OffsetBadge`, as a line of text. */
export function OffsetLine({ offset }) {
  const t = useStrings();
  const { icon, tone, label } = useOffsetDescription(offset);
  const text =
    offset.relation === "outside" ? t("offset.away", { offset: label }) : label;
  return (
    <StatusLine
      icon={icon}
      text={text}
      color={TEXT_COLORS[tone]}
      weight={500}
    />
  );
}
