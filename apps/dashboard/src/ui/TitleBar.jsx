import { clsx } from "clsx";
import { X } from "lucide-react";
import { IconButton } from "./Button.jsx";
import { useStrings } from "./strings.js";
import { Text } from "./Text.jsx";
import styles from "./TitleBar.module.css";

/** The heading and Close button of a dialog or panel. `className` sets its padding and gap. */
export function TitleBar({
  title,
  titleId,
  subtitle,
  leading,
  className,
  onClose,
}) {
  const t = useStrings();

  return (
    <div className={clsx(styles.titleBar, className)}>
      {leading}
      <div className={styles.titles}>
        <Text as="h2" id={titleId} variant="title">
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
  );
}
