import { useMutation } from "@tanstack/react-query";
import { Banner, Button, useSnackbar } from "../../ui/index.js";
import { useItemEditor } from "../map-data/index.js";
import { RequestError } from "../session/index.js";
import { removeItems } from "./save-items.js";
import { useStrings } from "./strings.js";

/** Says how the last import ended, and offers to remove what it left on the map. */
export function SaveResult({
  saveResult: { status, itemIds, error },
  onUndone,
}) {
  const t = useStrings();
  const itemEditor = useItemEditor();
  const showSnackbar = useSnackbar();

  function reportRemoval({ error: removalError, keptCount }) {
    if (removalError) return;
    showSnackbar(t(keptCount > 0 ? "undoneExceptEdited" : "undone"));
    onUndone();
  }
  const removal = useMutation({
    mutationFn: () => removeItems(itemEditor, itemIds),
    onSuccess: reportRemoval,
  });
  const buttonProps = {
    variant: "outline",
    isBusy: removal.isPending,
    onClick: () => removal.mutate(),
  };

  return (
    <>
      {status === "reverted" && (
        <RequestError title={t("failed")} error={error} />
      )}
      {status === "saved" && (
        <Banner
          tone="success"
          title={t("done", { count: itemIds.length })}
          action={<Button {...buttonProps}>{t("undo")}</Button>}
        >
          {t("doneHint")}
        </Banner>
      )}
      {status === "interrupted" && (
        <>
          <Banner tone="warning" title={t("interrupted.title")}>
            {t("interrupted.message")}
          </Banner>
          <Button {...buttonProps}>{t("interrupted.remove")}</Button>
        </>
      )}
      <RequestError title={t("undoFailed")} error={removal.data?.error} />
    </>
  );
}
