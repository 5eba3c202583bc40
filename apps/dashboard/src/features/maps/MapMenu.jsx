import {
  Archive,
  ArchiveRestore,
  EllipsisVertical,
  LogOut,
  Pencil,
  Trash2,
} from "lucide-react";
import { useState } from "react";
import { IconButton, Menu, useSnackbar } from "../../ui/index.js";
import { useApiClient, useErrorMessage } from "../session/index.js";
import { ConfirmMapDialog, RenameMapDialog } from "./MapDialogs.jsx";
import { useStrings } from "./strings.js";

/** What the user's role allows on a map of the list. `onChange` follows every action. */
export function MapMenu({ map, onChange }) {
  const t = useStrings();
  const apiClient = useApiClient();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const [dialogName, setDialogName] = useState(null);
  const { name } = map;
  const isOwner = map.role === "owner";
  const isActive = map.state === "active";
  const confirmedRequests = {
    archive: apiClient.archiveMap,
    leave: apiClient.leaveMap,
    delete: apiClient.deleteMap,
  };

  async function restoreMap() {
    try {
      await apiClient.restoreMap(map.id);
      showSnackbar(t("restored", { name }));
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
    onChange();
  }

  function closeDialog() {
    setDialogName(null);
    onChange();
  }

  return (
    <>
      <Menu
        trigger={
          <IconButton
            icon={EllipsisVertical}
            label={t("actions.label", { name })}
          />
        }
        actions={[
          isOwner &&
            isActive && {
              label: t("actions.rename"),
              icon: Pencil,
              onSelect: () => setDialogName("rename"),
            },
          isOwner &&
            isActive && {
              label: t("actions.archive"),
              icon: Archive,
              onSelect: () => setDialogName("archive"),
            },
          isOwner &&
            !isActive && {
              label: t("actions.restore"),
              icon: ArchiveRestore,
              onSelect: restoreMap,
            },
          map.memberCount > 1 && {
            label: t("actions.leave"),
            icon: LogOut,
            onSelect: () => setDialogName("leave"),
          },
          isOwner && {
            label: t("actions.delete"),
            icon: Trash2,
            isDestructive: true,
            onSelect: () => setDialogName("delete"),
          },
        ]}
      />
      {dialogName === "rename" && (
        <RenameMapDialog map={map} onClose={closeDialog} />
      )}
      {dialogName in confirmedRequests && (
        <ConfirmMapDialog
          map={map}
          action={dialogName}
          sendRequest={() => confirmedRequests[dialogName](map.id)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
