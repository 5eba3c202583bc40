import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { Button, Dialog, SkeletonRows, Text } from "../../ui/index.js";
import {
  RequestDialog,
  RequestError,
  useApiClient,
  useUser,
} from "../session/index.js";
import { useStrings } from "./strings.js";
import { TeamMembers } from "./TeamMembers.jsx";

/** One of the user's teams, which they can leave or, if they manage it, change and delete. */
export function TeamDialog({ teamId, teamName, onClose }) {
  const t = useStrings();
  const apiClient = useApiClient();
  const user = useUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const {
    data: team,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ["team", teamId],
    queryFn: () => apiClient.getTeam(teamId),
  });

  const name = team?.name ?? teamName;
  const isManager = team?.ownerId === user.id;
  const exitAction = isManager ? "delete" : "leave";

  async function exitTeam() {
    await (isManager
      ? apiClient.deleteTeam(teamId)
      : apiClient.removeTeamMember(teamId, user.id));
    onClose();
  }

  if (isConfirming) {
    return (
      <RequestDialog
        title={t(`${exitAction}.title`, { name })}
        submitLabel={t(`${exitAction}.open`)}
        cancelLabel={t(`${exitAction}.cancel`)}
        isDestructive
        sendRequest={exitTeam}
        onClose={() => setIsConfirming(false)}
      >
        <Text tone="secondary">{t(`${exitAction}.message`)}</Text>
      </RequestDialog>
    );
  }

  const actions = (
    <>
      {team && (
        <Button
          variant={isManager ? "danger" : "outline"}
          onClick={() => setIsConfirming(true)}
        >
          {t(`${exitAction}.open`)}
        </Button>
      )}
      <Button onClick={onClose}>{t("done")}</Button>
    </>
  );

  return (
    <Dialog
      title={name}
      subtitle={isManager && t("appliesEverywhere")}
      footer={actions}
      onClose={onClose}
    >
      <RequestError title={t("loadFailed")} error={error} />
      {isPending && <SkeletonRows />}
      {team && (
        <TeamMembers team={team} isManager={isManager} onChange={refetch} />
      )}
    </Dialog>
  );
}
