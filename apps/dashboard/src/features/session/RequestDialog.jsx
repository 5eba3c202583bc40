import { useMutation } from "@tanstack/react-query";
import { Dialog, DialogActions } from "../../ui/index.js";
import { RequestError } from "./RequestError.jsx";
import { useStrings } from "./strings.js";

/** A dialog that sends one request. It closes on success, and on failure keeps its input and says why. */
export function RequestDialog({
  submitLabel,
  cancelLabel,
  isDestructive,
  canSubmit = true,
  sendRequest,
  onClose,
  children,
  ...dialogProps
}) {
  const t = useStrings();
  const request = useMutation({
    mutationFn: sendRequest,
    onSuccess: () => onClose(),
  });

  const actions = (
    <DialogActions
      variant={isDestructive ? "danger" : "primary"}
      cancelLabel={cancelLabel}
      disabled={!canSubmit}
      isBusy={request.isPending}
      onCancel={onClose}
    >
      {submitLabel}
    </DialogActions>
  );

  return (
    <Dialog
      {...dialogProps}
      footer={actions}
      onSubmit={request.mutate}
      onClose={onClose}
    >
      {children}
      <RequestError title={t("requestFailed")} error={request.error} />
    </Dialog>
  );
}
