import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import {
  ActionSheet,
  ConfirmSheet,
  IconButton,
  useGoBack,
} from "../../ui/index.js";
import { useServerAction } from "../account/index.js";
import { describeMapDataError } from "../map-data/index.js";
import { useSession } from "../session/index.js";
import { useStrings } from "./strings.js";
import { TeamNameSheet } from "./TeamNameSheet.js";

/** Rename and delete for the team's manager; leave for its other members. */
export function TeamMenu({ team, isManager }) {
  const t = useStrings();
  const goBack = useGoBack();
  const { user } = useSession();
  const { applyChange } = useServerAction();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const exit = isManager
    ? {
        textKey: "delete",
        icon: Trash,
        change: (apiClient) => apiClient.deleteTeam(team.id),
      }
    : {
        textKey: "leave",
        icon: LogOut,
        change: (apiClient) => apiClient.removeTeamMember(team.id, user.id),
      };

  // The screen closes before the refresh, which would show that the team is gone.
  function exitTeam() {
    return applyChange(async (apiClient) => {
      await exit.change(apiClient);
      goBack();
    });
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t("actions")}
        onPress={() => setSheetName("actions")}
      />
      {sheetName === "actions" && (
        <ActionSheet
          title={team.name}
          onClose={closeSheet}
          actions={[
            isManager && {
              icon: Pencil,
              title: t("rename"),
              onPress: () => setSheetName("rename"),
            },
            {
              icon: exit.icon,
              color: "colorDanger",
              title: t(`${exit.textKey}.action`),
              onPress: () => setSheetName("exit"),
            },
          ]}
        />
      )}
      {sheetName === "rename" && (
        <TeamNameSheet
          title={t("rename")}
          initialValue={team.name}
          onSubmit={(name) =>
            applyChange((apiClient) => apiClient.renameTeam(team.id, name))
          }
          onClose={closeSheet}
        />
      )}
      {sheetName === "exit" && (
        <ConfirmSheet
          title={t(`${exit.textKey}.title`, { name: team.name })}
          message={t(`${exit.textKey}.message`)}
          confirmIcon={exit.icon}
          confirmLabel={t(`${exit.textKey}.action`)}
          describeError={describeMapDataError}
          onConfirm={exitTeam}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
