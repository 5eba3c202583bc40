import { getPersonName } from "@flankline/core/people";
import { chooseNamedCrews } from "@flankline/core/scene";
import { getPositionFreshness } from "@flankline/core/sync";
import { formatAge } from "@flankline/core/units";
import { clsx } from "clsx";
import { Clock } from "lucide-react";
import { MapMarker, useMapView } from "../map/index.js";
import styles from "./Crews.module.css";
import { isPositionLive } from "./use-crews.js";
import { VEHICLE_ICONS } from "./vehicle-icons.js";

function addLabel(crew, now) {
  const isLive = isPositionLive(crew, now);
  const name = getPersonName(crew);
  const label = isLive ? name : `${name} · ${formatAge(now - crew.at)}`;
  return { ...crew, isLive, label };
}

function CrewMarker({ crew, isCompact, onSelect }) {
  const Icon = crew.isLive ? VEHICLE_ICONS[crew.vehicleType] : Clock;
  const anchor = isCompact ? "center" : "bottom";

  return (
    <MapMarker
      // A MapLibre marker's anchor is fixed when it is created.
      key={anchor}
      position={crew}
      anchor={anchor}
      onClick={() => onSelect(crew.userId)}
    >
      <span
        title={crew.label}
        className={clsx(
          styles.marker,
          isCompact && styles.compact,
          !crew.isLive && styles.stale,
        )}
      >
        <Icon size={isCompact ? 14 : 16} />
        {!isCompact && crew.label}
      </span>
    </MapMarker>
  );
}

/** Crews as they were at `now`: grey once their fix is stale, and hidden once it has expired. */
export function CrewMarkers({ crews, now, selectedUserId, onSelect }) {
  const visibleCrews = crews
    .filter((crew) => getPositionFreshness(crew.at, now) !== "expired")
    .map((crew) => addLabel(crew, now));
  const namedUserIds = chooseNamedCrews(visibleCrews, useMapView(), {
    selectedUserId,
  });

  return visibleCrews.map((crew) => (
    <CrewMarker
      key={crew.userId}
      crew={crew}
      isCompact={!namedUserIds.has(crew.userId)}
      onSelect={onSelect}
    />
  ));
}
