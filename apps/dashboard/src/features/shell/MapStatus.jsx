import {
  formatClockTime,
  formatDate,
  formatDateTime,
} from "@flankline/core/units";
import { clsx } from "clsx";
import { Archive, CloudCheck, CloudOff } from "lucide-react";
import {
  useCurrentMap,
  useLiveMapState,
  useServerNow,
} from "../map-data/index.js";
import styles from "./AppFrame.module.css";
import { useStrings } from "./strings.js";

function useIsDisconnected() {
  return useLiveMapState(
    ({ connection, error }) => connection === "waiting" || error !== null,
  );
}

/** The navigation bar's pill. While the socket is open, the map is current. */
export function SyncStatus() {
  const t = useStrings();
  const isDisconnected = useIsDisconnected();
  const now = useServerNow();

  return (
    <span
      className={clsx(styles.status, isDisconnected && styles.disconnected)}
    >
      {isDisconnected ? <CloudOff size={16} /> : <CloudCheck size={16} />}
      {isDisconnected
        ? t("status.reconnecting")
        : t("status.synced", { time: formatClockTime(now) })}
    </span>
  );
}

/** Says that the open map is out of date or read-only. */
export function MapNotices() {
  const t = useStrings();
  const { archivedAt } = useCurrentMap();
  const syncedAt = useLiveMapState((state) => state.syncedAt);
  const isDisconnected = useIsDisconnected();
  const now = useServerNow();

  return (
    <div role="status">
      {isDisconnected && (
        <p className={clsx(styles.notice, styles.warningNotice)}>
          <CloudOff size={20} />
          <strong>{t("disconnected.title")}</strong>
          {t("disconnected.message", { time: formatDateTime(syncedAt, now) })}
        </p>
      )}
      {archivedAt && (
        <p className={styles.notice}>
          <Archive size={20} />
          <strong>
            {t("archived.title", { date: formatDate(archivedAt, now) })}
          </strong>
          {t("archived.message")}
        </p>
      )}
    </div>
  );
}
