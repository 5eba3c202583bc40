import { getPersonName } from "@flankline/core/people";
import { getPositionFreshness } from "@flankline/core/sync";
import { formatAge } from "@flankline/core/units";
import { clsx } from "clsx";
import { Clock } from "lucide-react";
import { MapMarker } from "../map/index.js";
import styles from "./Crews.module.css";
import { isPositionLive } from "./use-crews.js";
import { VEHICLE_ICONS } from "./vehicle-icons.js";

function CrewMarker({ crew, now, onSelect }) {
  const isLive = isPositionLive(crew, now);
  const Icon = isLive ? VEHICLE_ICONS[crew.vehicleType] : Clock;

  return (
    <MapMarker
      position={crew}
      anchor="bottom"
      onClick={() => onSelect(crew.userId)}
    >
      <span className={clsx(styles.marker, !isLive && styles.stale)}>
        <Icon size={16} />
        {getPersonName(crew)}
        {!isLive && ` · ${formatAge(now - crew.at)}`}
      </span>
    </MapMarker>
  );
}

/** Crews as they were at `now`: grey once their fix is stale, and hidden once it has expired. */
export function CrewMarkers({ crews, now, onSelect }) {
  return crews
    .filter((crew) => getPositionFreshness(crew.at, now) !== "expired")
    .map((crew) => (
      <CrewMarker key={crew.userId} crew={crew} now={now} onSelect={onSelect} />
    ));
}
