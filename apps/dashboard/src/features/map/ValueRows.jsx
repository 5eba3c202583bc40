import { Copy } from "lucide-react";
import { IconButton, Text, useCopyText } from "../../ui/index.js";
import { useFormatters } from "../preferences/index.js";
import styles from "./MapPanel.module.css";
import { useStrings } from "./strings.js";

/** A MapPanel's description list: `rows` of `{ label, value }`, then `position` with a button that copies it. */
export function ValueRows({ rows = [], position, isCentre }) {
  const t = useStrings();
  const copyText = useCopyText();
  const { formatPosition } = useFormatters();

  return (
    <dl>
      {rows.map(({ label, value }) => (
        <div key={label} className={styles.valueRow}>
          <Text as="dt" variant="label" tone="secondary">
            {label}
          </Text>
          <dd>{value}</dd>
        </div>
      ))}
      {position && (
        <div className={styles.valueRow}>
          <Text as="dt" variant="label" tone="secondary">
            {t(isCentre ? "centre" : "position")}
          </Text>
          <dd className={styles.position}>
            {formatPosition(position)}
            <IconButton
              icon={Copy}
              label={t("copyPosition")}
              className={styles.copyButton}
              onClick={() => copyText(formatPosition(position))}
            />
          </dd>
        </div>
      )}
    </dl>
  );
}
