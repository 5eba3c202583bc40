import { radii, spacing } from "@flankline/core/design";
import { View } from "react-native";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { createThemedStyles } from "./theme.js";
import { Touchable } from "./Touchable.js";

/** An icon above a caption. `selected` marks the chosen tool, `running` fills it in hi-vis in both themes, and `filled` gives it a muted fill. */
export function ToolButton({
  icon,
  label,
  selected,
  running,
  filled,
  color = "colorText",
  style,
  ...props
}) {
  const styles = useStyles();
  const contentColor = running ? "colorOnAccent" : color;

  return (
    <Touchable
      aria-selected={selected}
      style={[
        styles.button,
        filled && styles.filled,
        selected && styles.selected,
        running && styles.running,
        style,
      ]}
      {...props}
    >
      <Icon icon={icon} color={contentColor} />
      <Text
        variant="caption"
        color={contentColor}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.25}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Sets `ToolButton`s side by side at equal widths. */
export function ToolRow({ children }) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    flex: 1,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: "transparent",
  },
  filled: { backgroundColor: theme.colorSurfaceMuted },
  // In the dark theme a hi-vis fill is the primary button's.
  selected: {
    backgroundColor: theme.isDark ? theme.colorSelected : theme.colorAccent,
    borderColor: theme.colorPrimary,
  },
  running: {
    backgroundColor: theme.colorAccent,
    borderColor: theme.colorPrimary,
  },
  row: { flexDirection: "row", gap: spacing.xs },
}));
