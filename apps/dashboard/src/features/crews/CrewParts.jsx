import { formatAge } from "@flankline/core/units";
import { clsx } from "clsx";
import { Clock, LocateOff, Radio } from "lucide-react";
import { StatusLine } from "../../ui/index.js";
import styles from "./Crews.module.css";
import { useStrings } from "./strings.js";
import { isPositionLive } from "./use-crews.js";
import { VEHICLE_ICONS } from "./vehicle-icons.js";

/** A person's vehicle on a disc, which is grey when their position `isStale`. */
export function CrewAvatar({ vehicleType, isStale }) {
  const Icon = VEHICLE_ICONS[vehicleType];
  return (
    <span className={clsx(styles.avatar, isStale && styles.stale)}>
      <Icon size={22} />
    </span>
  );
}

/** "Live now", the age of the last fix, or "Not sharing". */
export function PositionStatus({ position, now }) {
  const t = useStrings();
  if (!position)
    return <StatusLine icon={LocateOff}>{t("notSharing")}</StatusLine>;
  if (isPositionLive(position, now))
    return (
      <StatusLine icon={Radio} tone="success">
        {t("live")}
      </StatusLine>
    );

  const age = formatAge(now - position.at);
  if (!position.isSharing)
    return <StatusLine icon={LocateOff}>{t("stopped", { age })}</StatusLine>;
  return <StatusLine icon={Clock}>{t("age", { age })}</StatusLine>;
}
