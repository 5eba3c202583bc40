import { useShallow } from "zustand/react/shallow";
import { useInstanceState, useIsOnline } from "../../runtime/index.js";
import { getMapData, useNotices } from "../map-data/index.js";
import { useSession } from "../session/index.js";
import { countPendingEdits } from "./create-sync-engine.js";
import { getSyncCondition } from "./sync-condition.js";
import { getSyncEngine } from "./sync-instance.js";

/** Returns the state of sync over all of the account's maps. */
export function useSyncSummary() {
  const { status: sessionStatus } = useSession();
  const engineState = useInstanceState(
    getSyncEngine,
    useShallow(({ failure, lastSyncedAt }) => ({ failure, lastSyncedAt })),
  );
  const pendingCount = useInstanceState(getMapData, ({ maps }) =>
    countPendingEdits(maps),
  );
  const isOnline = useIsOnline();
  const notices = useNotices();
  const newNotices = notices.filter((notice) => !notice.isDismissed);

  return {
    ...engineState,
    condition: getSyncCondition({
      ...engineState,
      sessionStatus,
      isOnline,
      pendingCount,
    }),
    pendingCount,
    isDisconnected: engineState.failure !== null || sessionStatus === "expired",
    noticeCount: newNotices.length,
    unsentCount: notices.filter((notice) => notice.unsentEdit).length,
    needsAttention:
      pendingCount > 0 || newNotices.length > 0 || sessionStatus === "expired",
  };
}
