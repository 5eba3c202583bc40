import { radii, spacing } from "@flankline/core/design";
import Check from "lucide-react-native/icons/check";
import { Icon } from "./Icon.js";
import { Radio } from "./SelectionMarks.js";
import { Text } from "./Text.js";
import { createThemedStyles } from "./theme.js";
import { Touchable } from "./Touchable.js";

/** A picture (its children) above a label, ticked when `selected`. Size it with `style`. */
export function OptionTile({ label, selected, style, children, ...props }) {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={Boolean(selected)}
      aria-label={label}
      haptic="selection"
      style={[styles.tile, selected && styles.selected, style]}
      {...props}
    >
      {children}
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.7}>
        {label}
      </Text>
      {selected && <Radio selected style={styles.tick} />}
    </Touchable>
  );
}

/** A filter that is on or off. */
export function FilterChip({ label, selected, ...props }) {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      haptic="selection"
      style={[styles.chip, selected && styles.selected]}
      {...props}
    >
      {selected && <Icon icon={Check} size={18} />}
      <Text variant="control">{label}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  tile: {
    minHeight: 72,
    padding: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: "transparent",
    backgroundColor: theme.colorBackground,
  },
  selected: {
    borderWidth: 2,
    borderColor: theme.colorPrimary,
    backgroundColor: theme.colorSelected,
  },
  tick: { position: "absolute", top: -6, right: -6 },
  chip: {
    minHeight: 48,
    paddingHorizontal: 14,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: theme.colorBorderStrong,
  },
}));
