import { clsx } from "clsx";
import { Card, Stack, TitleBar } from "../../ui/index.js";
import styles from "./MapPanel.module.css";

/** Moves the focus into a panel that a button opened by keyboard, and back when it closes. */
function transferFocus(panel) {
  const opener = document.activeElement;
  if (opener.matches("button:focus-visible"))
    panel.focus({ preventScroll: true });

  return () => {
    if (panel.contains(document.activeElement))
      opener.focus({ preventScroll: true });
  };
}

/** A card over the map, below the toolbar: tools on the "left" and details on the "right". Escape closes it. */
export function MapPanel({
  side = "right",
  title,
  subtitle,
  leading,
  media,
  onClose,
  children,
}) {
  function handleKeyDown(event) {
    if (event.key === "Escape" && !event.target.closest("dialog")) onClose();
  }

  return (
    <Card
      as="section"
      ref={transferFocus}
      tabIndex={-1}
      isFloating
      aria-label={title}
      className={clsx(styles.panel, styles[side])}
      onKeyDown={handleKeyDown}
    >
      {media}
      <TitleBar
        title={title}
        subtitle={subtitle}
        leading={leading}
        className={styles.header}
        onClose={onClose}
      />
      <Stack gap="sm" className={styles.body}>
        {children}
      </Stack>
    </Card>
  );
}
