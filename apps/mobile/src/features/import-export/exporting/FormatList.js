import { spacing } from "@flankline/core/design";
import { groupFormatsByContent } from "@flankline/core/format-catalog";
import Lock from "lucide-react-native/icons/lock";
import { View } from "react-native";
import {
  Badge,
  createThemedStyles,
  ListGroup,
  Radio,
  Section,
  Text,
  Touchable,
  useIsLargeText,
} from "../../../ui/index.js";
import { usePlan } from "../../session/index.js";
import { useStrings } from "../strings.js";

/** Chooses one of `formats`, grouped by what they are made from. */
export function FormatList({ formats, selectedFormat, onSelect }) {
  const t = useStrings();

  return groupFormatsByContent(formats).map(([content, contentFormats]) => (
    <Section key={content} title={t(`export.section.${content}`)}>
      <ListGroup>
        {contentFormats.map((format) => (
          <FormatRow
            key={format.id}
            format={format}
            isSelected={format === selectedFormat}
            onPress={() => onSelect(format)}
          />
        ))}
      </ListGroup>
    </Section>
  ));
}

function FormatRow({ format, isSelected, onPress }) {
  const t = useStrings();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isLocked = !usePlan().isPro && format.isPro;
  const formatName = t(`format.${format.id}.name`);
  const purpose = t(`format.${format.id}.purpose`);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={
        isLocked ? t("export.lockedRow", { format: formatName }) : formatName
      }
      accessibilityHint={purpose}
      haptic="selection"
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Radio selected={isSelected} />
      <View style={[styles.texts, !isLargeText && styles.inline]}>
        <Text variant="headline">{formatName}</Text>
        <Text variant="label" color="colorTextSecondary">
          {purpose}
        </Text>
      </View>
      {isLocked && <Badge tone="accent" icon={Lock} label={t("pro")} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  selected: { backgroundColor: theme.colorSelected },
  texts: { flex: 1 },
  inline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
}));
