import { getPersonName, VEHICLE_NAMES } from "@flankline/core/people";
import { matchesFilter } from "@flankline/core/text-search";
import { Truck } from "lucide-react";
import { EmptyState, ListRow, Text, VirtualList } from "../../ui/index.js";
import { useServerNow } from "../map-data/index.js";
import { CrewAvatar, PositionStatus } from "./CrewParts.jsx";
import { useStrings } from "./strings.js";
import { isPositionLive, useCrews } from "./use-crews.js";

/** Each member's last position and its age, however old. */
export function CrewList({ filterText, selectedId, onSelect }) {
  const t = useStrings();
  const crews = useCrews();
  const now = useServerNow();
  if (crews.length === 0)
    return (
      <EmptyState icon={Truck} title={t("empty.title")}>
        {t("empty.message")}
      </EmptyState>
    );

  return (
    <VirtualList
      label={t("list")}
      rows={crews.filter((crew) =>
        matchesFilter(filterText, [
          crew.callsign,
          crew.displayName,
          VEHICLE_NAMES[crew.vehicleType],
        ]),
      )}
      getKey={(crew) => crew.userId}
      selectedKey={selectedId}
      renderRow={(crew, rowProps) => (
        <ListRow
          as="button"
          isTruncated
          {...rowProps}
          leading={
            <CrewAvatar
              vehicleType={crew.vehicleType}
              isStale={!isPositionLive(crew, now)}
            />
          }
          title={getPersonName(crew)}
          subtitle={<PositionStatus position={crew} now={now} />}
          trailing={
            <Text as="span" variant="label" tone="secondary">
              {VEHICLE_NAMES[crew.vehicleType]}
            </Text>
          }
          onClick={() => onSelect(crew.userId)}
        />
      )}
    />
  );
}
