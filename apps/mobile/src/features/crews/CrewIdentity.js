import { formatAge } from "@flankline/core/units";
import CarFront from "lucide-react-native/icons/car-front";
import Clock from "lucide-react-native/icons/clock";
import Plane from "lucide-react-native/icons/plane";
import Radio from "lucide-react-native/icons/radio";
import RadioTower from "lucide-react-native/icons/radio-tower";
import Truck from "lucide-react-native/icons/truck";
import User from "lucide-react-native/icons/user";
import { Avatar, IconTile, StatusLine } from "../../ui/index.js";
import { useSyncSummary } from "../sync/index.js";
import { useStrings } from "./strings.js";

const MAX_LIVE_NOW_AGE_MS = 60_000;

/** The icon of each vehicle type. */
export const VEHICLE_ICONS = {
  light_unit: CarFront,
  tanker: Truck,
  command: RadioTower,
  aircraft: Plane,
  other: User,
};

/** A crew's vehicle on a disc, which is grey unless its position is live. */
export function CrewAvatar({ crew, size }) {
  const icon = VEHICLE_ICONS[crew.vehicleType];
  if (crew.freshness === "live") return <Avatar icon={icon} size={size} />;
  return (
    <IconTile
      icon={icon}
      size={size}
      round
      fill="colorStale"
      color="colorOnDark"
    />
  );
}

/** "Live now", or the age of a crew's position. Nothing is live on a disconnected phone. */
export function CrewStatus({ crew, detail }) {
  const t = useStrings();
  const { isDisconnected } = useSyncSummary();
  const age = formatAge(crew.ageMs);

  if (isDisconnected || crew.freshness !== "live") {
    return (
      <StatusLine
        icon={Clock}
        text={t(crew.isSharing ? "ago" : "stopped", { age })}
        detail={detail}
      />
    );
  }
  const text = crew.ageMs < MAX_LIVE_NOW_AGE_MS ? t("live") : t("ago", { age });
  return (
    <StatusLine icon={Radio} color="colorSuccess" text={text} detail={detail} />
  );
}
