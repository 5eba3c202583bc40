import { formatDateTime } from "@flankline/core/units";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import LogIn from "lucide-react-native/icons/log-in";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Smartphone from "lucide-react-native/icons/smartphone";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useInstanceState, useServices } from "../../runtime/index.js";
import { StatusLine } from "../../ui/index.js";
import { useCurrentMap } from "../map-data/index.js";
import { useSession } from "../session/index.js";
import { useStrings } from "./strings.js";
import { getLastSyncStore } from "./sync-instance.js";
import { useSyncSummary } from "./use-sync-summary.js";

/** The icon, text colour and banner tone of each sync condition. */
export const CONDITION_STYLES = {
  private: { icon: Smartphone },
  signedOut: { icon: Smartphone, tone: "neutral" },
  connecting: { icon: RefreshCw, tone: "neutral" },
  downloading: { icon: CloudDownload, tone: "neutral" },
  sending: { icon: CloudUpload, tone: "neutral" },
  uploading: { icon: CloudUpload, tone: "neutral" },
  synced: { icon: CloudCheck, color: "colorSuccess", tone: "success" },
  offline: { icon: CloudOff, color: "colorWarning", tone: "warning" },
  unreachable: { icon: CloudOff, color: "colorWarning", tone: "warning" },
  notSent: { icon: TriangleAlert, tone: "warning" },
  failing: { icon: CloudAlert, color: "colorWarning", tone: "warning" },
  storageFailing: { icon: CloudAlert, color: "colorWarning", tone: "warning" },
  expired: { icon: LogIn, color: "colorWarning", tone: "warning" },
};

function getMapCondition(map, accountCondition) {
  if (map.kind === "private") return "private";
  if (!["synced", "sending"].includes(accountCondition))
    return accountCondition;
  if (map.pendingCount > 0) return "sending";
  return map.isDownloaded ? "synced" : "downloading";
}

/** One map's sync state. `detail` follows it unless edits are waiting. */
export function MapSyncStatus({ map, detail, ...lineProps }) {
  const t = useStrings();
  const condition = getMapCondition(map, useSyncSummary().condition);
  const { icon, color } = CONDITION_STYLES[condition];

  return (
    <StatusLine
      icon={icon}
      color={color}
      text={t(`status.${condition}`)}
      detail={
        map.pendingCount > 0
          ? t("status.waiting", { count: map.pendingCount })
          : detail
      }
      {...lineProps}
    />
  );
}

/** Returns text such as "synced 14:32", or null if the account has never synced on this phone. */
function useLastSyncText() {
  const t = useStrings();
  const { clock } = useServices();
  const { user } = useSession();
  const { accountId, syncedAt } = useInstanceState(getLastSyncStore);
  return accountId === user?.id
    ? t("status.syncedAt", { time: formatDateTime(syncedAt, clock.now()) })
    : null;
}

/** The map header's second line: new notices if there are any, otherwise the current map's state. */
export function SyncStatus({ detail }) {
  const t = useStrings();
  const map = useCurrentMap();
  const { noticeCount, unsentCount, isDisconnected } = useSyncSummary();
  const lastSyncText = useLastSyncText();

  if (noticeCount > 0 && !isDisconnected) {
    const text =
      unsentCount > 0
        ? t("status.notSent", { count: unsentCount })
        : t("status.notices", { count: noticeCount });
    return (
      <StatusLine
        icon={TriangleAlert}
        color="colorWarning"
        weight={500}
        text={text}
        numberOfLines={1}
      />
    );
  }

  const isOutdated = isDisconnected && map.kind === "shared";
  const readOnlyDetail =
    map.readOnlyReason && t(`status.${map.readOnlyReason}`);
  return (
    <MapSyncStatus
      map={map}
      detail={isOutdated ? lastSyncText : detail || readOnlyDetail}
      weight={map.kind === "shared" ? 500 : 400}
      numberOfLines={1}
    />
  );
}
