import { formatDateTime } from "@flankline/core/units";
import { useRouter } from "expo-router";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import LogIn from "lucide-react-native/icons/log-in";
import MapIcon from "lucide-react-native/icons/map";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useInstance, useServices } from "../../runtime/index.js";
import {
  Banner,
  Button,
  EmptyState,
  Screen,
  useAction,
} from "../../ui/index.js";
import { useNotices } from "../map-data/index.js";
import { NoticeSection } from "./NoticeSection.js";
import { QueueSection } from "./QueueSection.js";
import { useStrings } from "./strings.js";
import { getSyncEngine } from "./sync-instance.js";
import { CONDITION_STYLES } from "./SyncStatus.js";
import { UnsentSection } from "./UnsentSection.js";
import { useSyncSummary } from "./use-sync-summary.js";

/** "synced" is shown only when none of the user's work is left on the phone. */
function getBannerCondition({ condition, unsentCount }, uploadCount) {
  if (condition !== "synced") return condition;
  if (unsentCount > 0) return "notSent";
  return uploadCount > 0 ? "uploading" : "synced";
}

/**
 * What has not been sent, and why.
 *
 * @param {object} props
 * @param {import("react").ReactNode} [props.uploadRows] Rows for the `uploadCount` waiting uploads.
 * @param {() => void} [props.onRetry] Called with "Try now", for the upload queue.
 */
export function SyncScreen({ uploadRows, uploadCount = 0, onRetry }) {
  const t = useStrings();
  const router = useRouter();
  const { clock } = useServices();
  const syncEngine = useInstance(getSyncEngine);
  const summary = useSyncSummary();
  const { failure, lastSyncedAt, pendingCount, unsentCount } = summary;
  const condition = getBannerCondition(summary, uploadCount);
  const notices = useNotices();
  const retry = useAction(async () => {
    onRetry?.();
    await syncEngine.syncNow();
  });

  const newNotices = notices.filter((notice) => !notice.isDismissed);
  const unsentNotices = notices.filter((notice) => notice.unsentEdit);
  const hasQueue = pendingCount + uploadCount > 0;
  const canRetry = hasQueue || failure !== null;
  const { icon, tone } = CONDITION_STYLES[condition];
  const time = formatDateTime(failure?.since ?? lastSyncedAt, clock.now());

  const footer = ["signedOut", "expired"].includes(condition) ? (
    <Button
      icon={LogIn}
      label={t("signIn")}
      onPress={() => router.push("/sign-in")}
    />
  ) : (
    <Button
      icon={RefreshCw}
      variant={canRetry ? "primary" : "outline"}
      label={t(canRetry ? "tryNow" : "checkForChanges")}
      busy={retry.isRunning}
      onPress={retry.runAction}
    />
  );

  return (
    <Screen
      title={t("title")}
      actions={
        <Button
          variant="text"
          icon={MapIcon}
          label={t("maps")}
          onPress={() => router.dismissTo("/maps")}
        />
      }
      footer={footer}
    >
      <Banner
        icon={icon}
        tone={tone}
        title={t(`banner.${condition}.title`, { time, count: unsentCount })}
        message={t(`banner.${condition}.message`)}
      />
      {hasQueue && (
        <QueueSection
          pendingCount={pendingCount}
          retryAt={failure?.retryAt}
          uploadRows={uploadCount > 0 && uploadRows}
        />
      )}
      {unsentNotices.length > 0 && <UnsentSection notices={unsentNotices} />}
      {newNotices.length > 0 && <NoticeSection notices={newNotices} />}
      {!hasQueue && notices.length === 0 && (
        <EmptyState
          icon={CloudCheck}
          title={t("empty.title")}
          message={t("empty.message")}
        />
      )}
    </Screen>
  );
}
