import { clsx } from "clsx";
import styles from "./ListRow.module.css";
import { Text } from "./Text.jsx";

/** A row of a list. `as` is "div", "button", or "label" to make the whole row its toggle's target. */
export function ListRow({
  as: Element = "div",
  leading,
  title,
  subtitle,
  trailing,
  isSelected,
  isTruncated,
  className,
  ...props
}) {
  return (
    <Element
      className={clsx(styles.row, isSelected && styles.selected, className)}
      type={Element === "button" ? "button" : undefined}
      {...props}
    >
      {leading}
      <span className={styles.texts}>
        <Text as="span" className={styles.title} isTruncated={isTruncated}>
          {title}
        </Text>
        {subtitle && (
          <Text
            as="span"
            variant="label"
            tone="secondary"
            isTruncated={isTruncated}
          >
            {subtitle}
          </Text>
        )}
      </span>
      {trailing}
    </Element>
  );
}

/** An icon on a muted square, for the start of a row. */
export function IconTile({ icon: Icon }) {
  return (
    <span className={styles.tile}>
      <Icon size={22} />
    </span>
  );
}
