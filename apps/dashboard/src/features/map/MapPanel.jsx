import { clsx } from "clsx";
import { X } from "lucide-react";
import { Card, IconButton, Stack, Text } from "../../ui/index.js";
import styles from "./MapPanel.module.css";
import { useStrings } from "./strings.js";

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
  const t = useStrings();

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
      <div className={styles.header}>
        {leading}
        <div className={styles.titles}>
          <Text as="h2" variant="title">
            {title}
          </Text>
          {subtitle && (
            <Text variant="label" tone="secondary">
              {subtitle}
            </Text>
          )}
        </div>
        <IconButton icon={X} label={t("close")} onClick={onClose} />
      </div>
      <Stack gap="sm" className={styles.body}>
        {children}
      </Stack>
    </Card>
  );
}
