import { useRouter } from "expo-router";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { IconButton } from "../../ui/index.js";
import { useStrings } from "./strings.js";
import { CONDITION_STYLES } from "./SyncStatus.js";
import { useSyncSummary } from "./use-sync-summary.js";

/** An app bar button that opens the Sync screen. Absent when signed out. */
export function SyncButton() {
  const t = useStrings();
  const router = useRouter();
  const { condition, unsentCount } = useSyncSummary();
  if (condition === "signedOut") return null;

  const buttonProps =
    unsentCount > 0
      ? {
          icon: CloudAlert,
          color: "colorWarning",
          label: t("status.notSent", { count: unsentCount }),
        }
      : { icon: CONDITION_STYLES[condition].icon, label: t("title") };
  return <IconButton {...buttonProps} onPress={() => router.push("/sync")} />;
}
