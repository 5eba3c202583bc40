import { useRouter } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Download from "lucide-react-native/icons/download";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash2 from "lucide-react-native/icons/trash-2";
import Users from "lucide-react-native/icons/users";
import { ActionSheet, useSnackbar } from "../../ui/index.js";
import { useMapData } from "../map-data/index.js";
import { useStrings } from "./strings.js";
import { useErrorSnackbar } from "./use-error-snackbar.js";
import { useLimitRedirect } from "./use-limit-redirect.js";

/** A map's menu, with only the actions that the user's role allows. */
export function MapActionSheet({ map, omitsSettings, onOpenSheet, onClose }) {
  const t = useStrings();
  const router = useRouter();
  const mapData = useMapData();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const redirectOnLimit = useLimitRedirect();

  async function setArchived(isArchived) {
    const changeState = isArchived ? mapData.archiveMap : mapData.restoreMap;
    try {
      await changeState(map.id).catch(redirectOnLimit);
      showSnackbar({
        message: t(isArchived ? "archived" : "restored", { name: map.name }),
        action: isArchived
          ? { label: t("undo"), onPress: () => setArchived(false) }
          : undefined,
      });
    } catch (error) {
      showError(error);
    }
  }

  const buildAction = (
    actionName,
    icon,
    onPress = () => onOpenSheet(actionName),
  ) => ({
    title: t(`actions.${actionName}`),
    icon,
    onPress,
  });
  const openRoute = (pathname) =>
    router.push({ pathname, params: { mapId: map.id } });

  const isShared = map.kind === "shared";
  const isOwner = map.role === "owner";
  const isActive = map.state === "active";
  const actions = [
    isShared &&
      !omitsSettings &&
      buildAction("settings", Users, () => openRoute("/map-settings")),
    !isShared && isActive && buildAction("share", Users),
    isOwner && isActive && buildAction("rename", Pencil),
    buildAction("download", Download, () => openRoute("/offline-download")),
    // An export before the first pull ends would silently lack items.
    map.isDownloaded &&
      buildAction("export", Share, () => openRoute("/export")),
    isOwner &&
      isActive &&
      buildAction("archive", Archive, () =>
        isShared ? onOpenSheet("archive") : setArchived(true),
      ),
    isOwner &&
      !isActive &&
      buildAction("restore", ArchiveRestore, () => setArchived(false)),
    isOwner
      ? { ...buildAction("delete", Trash2), color: "colorDanger" }
      : buildAction("leave", LogOut),
  ];

  return <ActionSheet title={map.name} actions={actions} onClose={onClose} />;
}
