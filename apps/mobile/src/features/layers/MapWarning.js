import { radii, spacing } from "@flankline/core/design";
import { View } from "react-native";
import { createThemedStyles, Icon, Touchable } from "../../ui/index.js";

/** A compact warning over the map. Its children are lines of text. */
export function MapWarning({ icon, onPress, children }) {
  const styles = useStyles();

  return (
    <Touchable hitSlop={spacing.sm} onPress={onPress} style={styles.warning}>
      <Icon icon={icon} size={16} color="colorWarning" />
      <View style={styles.lines}>{children}</View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  warning: {
    ...theme.elevationFloating,
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    gap: 6,
    borderRadius: radii.lg,
    backgroundColor: theme.colorWarningSurface,
  },
  lines: { flexShrink: 1, gap: 2 },
}));
