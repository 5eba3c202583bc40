import { addDistinctNames } from "@flankline/core/people";
import { getPositionFreshness } from "@flankline/core/sync";
import { useMemo } from "react";
import { useLiveMapState } from "../map-data/index.js";

/** The last position of each current member who has shared one, with their current profile, by name. */
export function useCrews() {
  const members = useLiveMapState((state) => state.members);
  const positions = useLiveMapState((state) => state.positions);

  return useMemo(
    () =>
      addDistinctNames(
        (members ?? [])
          .filter(({ userId }) => positions[userId])
          .map((member) => ({ ...positions[member.userId], ...member })),
      ),
    [members, positions],
  );
}

/** Whether a position, if there is one, is fresh and still being shared. */
export function isPositionLive(position, now) {
  return (
    Boolean(position?.isSharing) &&
    getPositionFreshness(position.at, now) === "live"
  );
}
