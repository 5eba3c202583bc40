import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useNavigate } from "react-router";
import {
  Banner,
  CODE_LENGTH,
  CodeInput,
  Dialog,
  DialogActions,
} from "../../ui/index.js";
import { RequestError, useApiClient } from "../session/index.js";
import { useStrings } from "./strings.js";

/** Shows which map a code invites to, then joins and opens it. */
export function JoinMapDialog({ initialCode = "", onClose }) {
  const t = useStrings();
  const apiClient = useApiClient();
  const navigate = useNavigate();
  const [code, setCode] = useState(
    initialCode.toUpperCase().replace(/[^0-9A-Z]/g, ""),
  );
  const isComplete = code.length === CODE_LENGTH;

  const { data: invite, error } = useQuery({
    queryKey: ["invitePreview", code],
    queryFn: () => apiClient.previewInvite(code),
    enabled: isComplete,
  });
  const joining = useMutation({
    mutationFn: () => apiClient.joinMap(code),
    onSuccess: (map) => navigate(`/maps/${map.id}`),
  });
  const isInvalid = error?.code === "invite_invalid";

  function handleCodeChange(nextCode) {
    setCode(nextCode);
    joining.reset();
  }

  const actions = (
    <DialogActions
      disabled={!isComplete || isInvalid}
      isBusy={joining.isPending}
      onCancel={onClose}
    >
      {t("join.submit")}
    </DialogActions>
  );

  return (
    <Dialog
      title={t("join.title")}
      subtitle={t("join.subtitle")}
      footer={actions}
      onSubmit={joining.mutate}
      onClose={onClose}
    >
      <CodeInput
        label={t("join.code")}
        value={code}
        error={isInvalid && t("join.invalid")}
        onChange={handleCodeChange}
      />
      {invite && (
        <Banner tone="success" title={invite.mapName}>
          {t("join.preview", {
            ownerName: invite.ownerName,
            people: t("people", { count: invite.memberCount }),
          })}
        </Banner>
      )}
      {!isInvalid && (
        <RequestError title={t("join.failed")} error={joining.error ?? error} />
      )}
    </Dialog>
  );
}
