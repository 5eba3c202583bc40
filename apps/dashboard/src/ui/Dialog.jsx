import { clsx } from "clsx";
import { useId, useLayoutEffect, useRef } from "react";
import { Button } from "./Button.jsx";
import styles from "./Dialog.module.css";
import { Stack } from "./Layout.jsx";
import { useStrings } from "./strings.js";
import { TitleBar } from "./TitleBar.jsx";

/**
 * A modal dialog; render it only while it is open. It is a form, so a `type="submit"` button
 * in `footer`, or Enter in a field, calls `onSubmit`. An element with `data-autofocus` gets the focus.
 */
export function Dialog({
  title,
  subtitle,
  footer,
  isWide,
  onSubmit,
  onClose,
  children,
}) {
  const dialogRef = useRef(null);
  const titleId = useId();

  // Closing before the element is removed makes the browser return the focus to the opener.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog.showModal();
    dialog.querySelector("[data-autofocus]")?.focus();
    return () => dialog.close();
  }, []);

  function handleSubmit(event) {
    event.preventDefault();
    onSubmit?.();
  }

  function handleCancel(event) {
    if (event.target !== dialogRef.current) return;
    // `onClose` may keep the dialog open to ask about unsaved text.
    event.preventDefault();
    onClose();
  }

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      className={clsx(styles.dialog, isWide && styles.wide)}
      onCancel={handleCancel}
    >
      <form className={styles.form} noValidate onSubmit={handleSubmit}>
        <TitleBar
          title={title}
          titleId={titleId}
          subtitle={subtitle}
          className={styles.header}
          onClose={onClose}
        />
        <Stack gap="lg" className={styles.body}>
          {children}
        </Stack>
        {footer && <div className={styles.footer}>{footer}</div>}
      </form>
    </dialog>
  );
}

/** A Dialog's footer: Cancel, and a submit Button that takes the other props. */
export function DialogActions({ cancelLabel, onCancel, ...submitProps }) {
  const t = useStrings();

  return (
    <>
      <Button variant="secondary" onClick={onCancel}>
        {cancelLabel ?? t("cancel")}
      </Button>
      <Button type="submit" {...submitProps} />
    </>
  );
}
