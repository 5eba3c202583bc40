import { Content, Item, Root, Trigger } from "@radix-ui/react-dropdown-menu";
import { clsx } from "clsx";
import styles from "./Menu.module.css";

/** A menu that `trigger` opens. `actions` are `{ label, icon, onSelect, isDestructive }`; falsy ones are skipped. */
export function Menu({ trigger, header, actions }) {
  // A modal menu would inject a style element, which the Content-Security-Policy forbids.
  return (
    <Root modal={false}>
      <Trigger asChild>{trigger}</Trigger>
      <Content
        align="end"
        sideOffset={4}
        collisionPadding={12}
        className={styles.menu}
      >
        {header && <div className={styles.header}>{header}</div>}
        {actions
          .filter(Boolean)
          .map(({ label, icon: Icon, onSelect, isDestructive }) => (
            <Item
              key={label}
              className={clsx(
                styles.action,
                isDestructive && styles.destructive,
              )}
              onSelect={onSelect}
            >
              <Icon size={20} />
              {label}
            </Item>
          ))}
      </Content>
    </Root>
  );
}
