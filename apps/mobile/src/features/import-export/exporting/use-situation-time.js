import { useInstanceState } from "../../../runtime/index.js";
import { getLastSyncStore, useSyncSummary } from "../../sync/index.js";

/**
 * Returns the time at which a map stopped following its incident, or null while it is current. A
 * printed page states that time, so that an old picture is not taken for a new one.
 */
export function useSituationTimeMs(map) {
  const { isDisconnected } = useSyncSummary();
  const { syncedAt } = useInstanceState(getLastSyncStore);

  if (map?.archivedAt) return map.archivedAt;
  return map?.kind === "shared" && isDisconnected ? syncedAt : null;
}
