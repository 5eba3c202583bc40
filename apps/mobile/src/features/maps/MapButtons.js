import { useRouter } from "expo-router";
import Download from "lucide-react-native/icons/download";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { IconButton } from "../../ui/index.js";
import { useStrings } from "./strings.js";

/** Opens the download of a map's basemap. */
export function DownloadButton({ map, ...buttonProps }) {
  const t = useStrings();
  const router = useRouter();

  return (
    <IconButton
      icon={Download}
      variant="muted"
      label={t("download", { name: map.name })}
      onPress={() => router.push(`/offline-download?mapId=${map.id}`)}
      {...buttonProps}
    />
  );
}

/** Opens a map's menu. */
export function OptionsButton({ map, ...buttonProps }) {
  const t = useStrings();
  return (
    <IconButton
      icon={EllipsisVertical}
      color="colorTextSecondary"
      label={t("options", { name: map.name })}
      {...buttonProps}
    />
  );
}
