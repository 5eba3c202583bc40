import { clsx } from "clsx";
import styles from "./Layout.module.css";
import { Text } from "./Text.jsx";

/** Children in a column. `gap` names a spacing token. */
export function Stack({
  as: Element = "div",
  gap = "md",
  className,
  ...props
}) {
  return (
    <Element
      className={clsx(styles.stack, className)}
      style={{ gap: `var(--spacing-${gap})` }}
      {...props}
    />
  );
}

/** Children in a row. With `isEven`, they share its width equally. */
export function Row({ gap = "sm", isEven, className, ...props }) {
  return (
    <div
      className={clsx(isEven ? styles.evenRow : styles.row, className)}
      style={{ gap: `var(--spacing-${gap})` }}
      {...props}
    />
  );
}

/** A bordered surface, or with `isFloating` one that sits over the map. */
export function Card({ as: Element = "div", isFloating, className, ...props }) {
  return (
    <Element
      className={clsx(
        styles.card,
        isFloating ? styles.floating : styles.flat,
        className,
      )}
      {...props}
    />
  );
}

/** A page with a Sidebar on the left and `children` filling the rest. */
export function SidebarLayout({ sidebar, children }) {
  return (
    <div className={styles.sidebarLayout}>
      {sidebar}
      <div className={styles.content}>{children}</div>
    </div>
  );
}

/** Holds the page's heading, scrolling `children` and a fixed `footer`. */
export function Sidebar({ title, subtitle, action, footer, children }) {
  return (
    <div className={styles.sidebar}>
      <div className={styles.sidebarHeader}>
        <div className={styles.titles}>
          <Text as="h1" variant="title" title={title} isTruncated>
            {title}
          </Text>
          <Text variant="label" tone="secondary" isTruncated>
            {subtitle}
          </Text>
        </div>
        {action}
      </div>
      <Stack className={styles.sidebarBody}>{children}</Stack>
      {footer && (
        <Stack gap="sm" className={styles.sidebarFooter}>
          {footer}
        </Stack>
      )}
    </div>
  );
}

/** A large heading, with `children` as its buttons. */
export function PageHeader({ title, titleElement = "h1", subtitle, children }) {
  return (
    <Row>
      <div className={styles.titles}>
        <Text as={titleElement} variant="titleLarge">
          {title}
        </Text>
        <Text tone="secondary">{subtitle}</Text>
      </div>
      {children}
    </Row>
  );
}
