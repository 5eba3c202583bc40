import { Button, TextField } from "../../ui/index.js";
import styles from "./TeamDialog.module.css";

/** A field with its own button, for a dialog that has several actions. */
export function InlineField({
  actionLabel,
  canSubmit,
  onSubmit,
  ...fieldProps
}) {
  function handleKeyDown(event) {
    if (event.key !== "Enter") return;
    event.preventDefault();
    if (canSubmit) onSubmit();
  }

  return (
    <div className={styles.inlineField}>
      <TextField {...fieldProps} onKeyDown={handleKeyDown} />
      <Button variant="secondary" disabled={!canSubmit} onClick={onSubmit}>
        {actionLabel}
      </Button>
    </div>
  );
}
