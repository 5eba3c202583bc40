import { MAX_MAP_NAME_LENGTH } from "@flankline/core/sync";
import Archive from "lucide-react-native/icons/archive";
import LogOut from "lucide-react-native/icons/log-out";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useInstance } from "../../runtime/index.js";
import { ConfirmSheet, PromptSheet } from "../../ui/index.js";
import { describeMapDataError, useMapData } from "../map-data/index.js";
import { getSyncEngine } from "../sync/index.js";
import { useStrings } from "./strings.js";

/** Asks for a map's new name. */
export function RenameMapSheet({ map, onClose }) {
  const t = useStrings();
  const mapData = useMapData();

  return (
    <PromptSheet
      title={t("form.rename")}
      label={t("form.name")}
      initialValue={map.name}
      maxLength={MAX_MAP_NAME_LENGTH}
      describeError={describeMapDataError}
      onSubmit={(mapName) => mapData.renameMap(map.id, mapName)}
      onClose={onClose}
    />
  );
}

/** Confirms archiving a shared map, because restoring it does not resume anyone's location sharing. */
export function ArchiveMapSheet({ map, onClose }) {
  const t = useStrings();
  const mapData = useMapData();
  const syncEngine = useInstance(getSyncEngine);

  async function archiveMap() {
    // An archived map would refuse the edits that are still waiting.
    if (map.pendingCount > 0) await syncEngine.syncNow();
    await mapData.archiveMap(map.id);
  }

  return (
    <ConfirmSheet
      title={t("archive.title", { name: map.name })}
      message={t("archive.message")}
      confirmVariant="outline"
      confirmIcon={Archive}
      confirmLabel={t("archive.confirm")}
      cancelLabel={t("archive.keep")}
      describeError={describeMapDataError}
      onConfirm={archiveMap}
      onClose={onClose}
    />
  );
}

/** Confirms the deletion of a map, naming what is lost and for whom. */
export function DeleteMapSheet({ map, onClose }) {
  const t = useStrings();
  const mapData = useMapData();
  const count = map.kind === "shared" ? map.memberCount : map.itemCount;

  return (
    <ConfirmSheet
      title={t("delete.title", { name: map.name })}
      message={t(`delete.${map.kind}`, { count })}
      confirmIcon={Trash2}
      confirmLabel={t(`delete.confirm.${map.kind}`)}
      cancelLabel={t("keep")}
      describeError={describeMapDataError}
      onConfirm={() => mapData.deleteMap(map.id)}
      onClose={onClose}
    />
  );
}

/** Confirms leaving a shared map. */
export function LeaveMapSheet({ map, onClose }) {
  const t = useStrings();
  const mapData = useMapData();

  return (
    <ConfirmSheet
      title={t("leave.title", { name: map.name })}
      message={t("leave.message")}
      confirmVariant="outline"
      confirmIcon={LogOut}
      confirmLabel={t("leave.confirm")}
      cancelLabel={t("keep")}
      describeError={describeMapDataError}
      onConfirm={() => mapData.leaveMap(map.id)}
      onClose={onClose}
    />
  );
}
