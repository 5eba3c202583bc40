import { getPersonName, VEHICLE_NAMES } from "@flankline/core/people";
import { formatBearing, formatDateTime } from "@flankline/core/units";
import { MapPanel, useRevealBounds, ValueRows } from "../map/index.js";
import { useFormatters } from "../preferences/index.js";
import { CrewAvatar, PositionStatus } from "./CrewParts.jsx";
import { useStrings } from "./strings.js";

/** A crew's last fix as of `now`, which during a replay is the replayed time. */
export function CrewPanel({ crew, now, isReplay, onClose }) {
  const t = useStrings();
  const { formatDistance } = useFormatters();
  useRevealBounds([crew.lon, crew.lat, crew.lon, crew.lat]);

  const rows = [
    { label: t("lastFix"), value: formatDateTime(crew.at, now) },
    Number.isFinite(crew.headingDeg) && {
      label: t("heading"),
      value: t("trueBearing", { bearing: formatBearing(crew.headingDeg) }),
    },
    Number.isFinite(crew.accuracyM) && {
      label: t("accuracy"),
      value: `±${formatDistance(crew.accuracyM)}`,
    },
  ];

  return (
    <MapPanel
      title={getPersonName(crew)}
      subtitle={`${crew.displayName} · ${VEHICLE_NAMES[crew.vehicleType]}`}
      leading={<CrewAvatar vehicleType={crew.vehicleType} />}
      onClose={onClose}
    >
      {!isReplay && <PositionStatus position={crew} now={now} />}
      <ValueRows rows={rows.filter(Boolean)} position={crew} />
    </MapPanel>
  );
}
