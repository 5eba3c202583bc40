import { Text } from "../../ui/index.js";
import styles from "./QuotedValue.module.css";

/** Another version of a field, inside a Banner. */
export function QuotedValue({ label, children }) {
  return (
    <div className={styles.quote}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <Text>{children}</Text>
    </div>
  );
}
