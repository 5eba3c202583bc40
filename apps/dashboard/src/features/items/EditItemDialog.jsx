import {
  buildStatusChanges,
  describeItemSymbol,
  formatStatus,
  getItemStatus,
  listStatusOptions,
} from "@flankline/core/symbols";
import {
  diffEntityFields,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from "@flankline/core/sync";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useBeforeUnload } from "react-router";
import {
  Banner,
  Dialog,
  DialogActions,
  Select,
  TextField,
} from "../../ui/index.js";
import { useItemEditor, useLiveMap } from "../map-data/index.js";
import { RequestError } from "../session/index.js";
import { ConflictBanner } from "./ConflictBanner.jsx";
import { useStrings } from "./strings.js";

function StatusSelect({ item, onChange }) {
  const t = useStrings();
  const statusOptions = listStatusOptions(item.symbolCode);
  if (statusOptions.length < 2) return null;

  return (
    <Select
      label={t("edit.status")}
      options={statusOptions.map((option) => ({
        value: option,
        label: formatStatus(option.name),
      }))}
      value={statusOptions.find(
        ({ symbolCode, status }) =>
          symbolCode === item.symbolCode && status === getItemStatus(item),
      )}
      onChange={(option) => onChange(buildStatusChanges(item, option))}
    />
  );
}

/** Edits name, status and notes. `item` is the copy from when it opened, so only the user's own changes are sent. */
export function EditItemDialog({ item: openedItem, onClose }) {
  const t = useStrings();
  const { updateItem } = useItemEditor();
  const { refresh } = useLiveMap();
  const [changes, setChanges] = useState({});
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [conflict, setConflict] = useState(null);
  // Once the user has been shown a conflict, saving applies to the copy that they were shown.
  const item = conflict?.serverItem ?? openedItem;
  const draft = { ...item, ...changes };
  const hasChanges =
    Object.keys(diffEntityFields("item", item, changes)).length > 0;

  useBeforeUnload((event) => {
    if (hasChanges) event.preventDefault();
  });

  function addChanges(newChanges) {
    setChanges({ ...changes, ...newChanges });
    setIsConfirmingDiscard(false);
  }

  function requestClose() {
    if (hasChanges && !isConfirmingDiscard) setIsConfirmingDiscard(true);
    else onClose();
  }

  const isReplacingNotes =
    item.notes !== openedItem.notes && !draft.notes.includes(item.notes);

  const { error, isPending, mutate } = useMutation({
    mutationFn: () =>
      updateItem(item, changes, {
        replacedFields: isReplacingNotes ? ["notes"] : [],
      }),
    onSuccess(newConflict) {
      refresh();
      if (!newConflict) {
        onClose();
        return;
      }

      // A field that was typed in and changed back must not undo the other member's change.
      setChanges((current) => diffEntityFields("item", item, current));
      setConflict(newConflict);
    },
  });

  return (
    <Dialog
      title={t("edit.title")}
      subtitle={describeItemSymbol(draft)}
      footer={
        <DialogActions
          isBusy={isPending}
          cancelLabel={
            isConfirmingDiscard ? t("edit.unsaved.discard") : undefined
          }
          onCancel={requestClose}
        >
          {t(isReplacingNotes ? "edit.replaceNote" : "edit.save")}
        </DialogActions>
      }
      onSubmit={mutate}
      onClose={requestClose}
    >
      {isConfirmingDiscard && (
        <Banner tone="warning" title={t("edit.unsaved.title")} />
      )}
      <TextField
        label={t("edit.name")}
        maxLength={MAX_NAME_LENGTH}
        data-autofocus
        value={draft.name}
        onChange={(name) => addChanges({ name })}
      />
      <StatusSelect item={draft} onChange={addChanges} />
      <TextField
        label={t("edit.notes")}
        rows={4}
        maxLength={MAX_NOTES_LENGTH}
        value={draft.notes}
        onChange={(notes) => addChanges({ notes })}
      />
      <RequestError title={t("edit.failed")} error={error} />
      {conflict && (
        <ConflictBanner
          conflict={conflict}
          onKeepBoth={
            isReplacingNotes
              ? () => addChanges({ notes: `${item.notes}\n\n${draft.notes}` })
              : undefined
          }
        />
      )}
    </Dialog>
  );
}
