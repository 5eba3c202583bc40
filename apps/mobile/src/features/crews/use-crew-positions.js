import { addDistinctNames, getPersonName } from "@flankline/core/people";
import { getPositionFreshness } from "@flankline/core/sync";
import { useEffect } from "react";
import { useInstance, useInstanceState, useNow } from "../../runtime/index.js";
import { useCurrentMap } from "../map-data/index.js";
import { getSession, useSession } from "../session/index.js";
import { getCrewPositions } from "./crew-instances.js";
import { useStrings } from "./strings.js";

const AGE_REFRESH_INTERVAL_MS = 5_000;

function buildCrew(position, nowMs, ownUserId) {
  const freshness = getPositionFreshness(position.at, nowMs);
  return {
    ...position,
    name: getPersonName(position),
    isOwn: position.userId === ownUserId,
    ageMs: Math.max(0, nowMs - position.at),
    // The last position of someone who stopped sharing is no longer where they are.
    freshness:
      freshness === "live" && !position.isSharing ? "stale" : freshness,
  };
}

/** Returns a map's saved last positions by name, each with `name`, `isOwn`, `ageMs` and `freshness`. */
export function useSavedCrews(mapId) {
  const positions =
    useInstanceState(
      getCrewPositions,
      (state) => state.positionsByMapId[mapId],
    ) ?? [];
  const nowMs =
    useNow(AGE_REFRESH_INTERVAL_MS) +
    useInstanceState(getSession, (state) => state.clockOffsetMs);
  const { user } = useSession();

  return addDistinctNames(positions)
    .map((position) => buildCrew(position, nowMs, user?.id))
    .sort(
      (first, second) =>
        first.name.localeCompare(second.name) ||
        first.userId.localeCompare(second.userId),
    );
}

/** As `useSavedCrews`, and fetches the positions on mount. */
export function useCrewPositions(mapId) {
  const crewPositions = useInstance(getCrewPositions);
  useEffect(
    () => void crewPositions.refreshPositions(mapId),
    [crewPositions, mapId],
  );
  return useSavedCrews(mapId);
}

/** Returns text such as "3 crews live" for the current map, or null if no other crew is. */
export function useLiveCrewSummary() {
  const t = useStrings();
  const count = useSavedCrews(useCurrentMap().id).filter(
    (crew) => !crew.isOwn && crew.freshness === "live",
  ).length;
  return count > 0 ? t("liveCount", { count }) : null;
}
