import { radii, spacing } from "@flankline/core/design";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { useTheme } from "./theme.js";
import { TONE_TOKENS } from "./tones.js";

/** A short status in one of `TONE_TOKENS`. It keeps its own width in a row or a column. */
export function Badge({ label, icon, tone = "neutral", style }) {
  const theme = useTheme();
  const { fill, content } = TONE_TOKENS[tone];

  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, { backgroundColor: theme[fill] }]}>
        {icon && <Icon icon={icon} size={15} color={content} />}
        <Text
          variant="caption"
          color={content}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row" },
  badge: {
    minHeight: 26,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
  },
  label: { flexShrink: 1 },
});
