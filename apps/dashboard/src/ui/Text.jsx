import { clsx } from "clsx";
import styles from "./Text.module.css";

/** Text in a style of the type scale. `tone` is "secondary", "success", "warning" or "danger". */
export function Text({
  as: Element = "p",
  variant = "body",
  tone,
  isTruncated,
  className,
  ...props
}) {
  return (
    <Element
      className={clsx(
        styles.text,
        styles[variant],
        styles[tone],
        isTruncated && styles.truncated,
        className,
      )}
      {...props}
    />
  );
}

/** A status as an icon and words, so that it never depends on colour alone. */
export function StatusLine({ icon: Icon, tone = "secondary", children }) {
  return (
    <Text as="span" variant="label" tone={tone} className={styles.statusLine}>
      <Icon size={16} />
      {children}
    </Text>
  );
}
