import { groupFormatsByContent } from "@flankline/core/format-catalog";
import { Lock } from "lucide-react";
import { Badge, Radio, Text } from "../../ui/index.js";
import { useUser } from "../session/index.js";
import styles from "./FormatList.module.css";
import { useStrings } from "./strings.js";

/** Chooses one of `formats`, grouped by what they are made from. */
export function FormatList({ formats, selectedFormat, disabled, onSelect }) {
  const t = useStrings();

  return groupFormatsByContent(formats).map(([content, contentFormats]) => (
    <fieldset key={content} disabled={disabled}>
      <Text as="legend" variant="caption" tone="secondary">
        {t(`section.${content}`)}
      </Text>
      <div className={styles.rows}>
        {contentFormats.map((format) => (
          <FormatRow
            key={format.id}
            format={format}
            isSelected={format === selectedFormat}
            onSelect={() => onSelect(format)}
          />
        ))}
      </div>
    </fieldset>
  ));
}

function FormatRow({ format, isSelected, onSelect }) {
  const t = useStrings();
  const { plan } = useUser();

  return (
    <label className={styles.row}>
      <Radio name="format" checked={isSelected} onChange={onSelect} />
      <span className={styles.name}>{t(`format.${format.id}.name`)}</span>
      <Text
        as="span"
        variant="label"
        tone="secondary"
        className={styles.purpose}
      >
        {t(`format.${format.id}.purpose`)}
      </Text>
      {format.isPro && plan !== "pro" && (
        <Badge tone="accent" icon={Lock}>
          {t("pro")}
        </Badge>
      )}
    </label>
  );
}
