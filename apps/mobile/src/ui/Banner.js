import { radii, spacing } from "@flankline/core/design";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { useTheme } from "./theme.js";
import { TONE_TOKENS } from "./tones.js";
import { Touchable } from "./Touchable.js";
import { useIsLargeText } from "./use-is-large-text.js";

/** A notice that stays until its cause is gone. `action` is `{ label, onPress }`; `floating` suits the map. */
export function Banner({
  title,
  message,
  icon = TriangleAlert,
  tone = "warning",
  action,
  floating,
  style,
  children,
}) {
  const theme = useTheme();
  const { fill, content } = TONE_TOKENS[tone];
  const isLargeText = useIsLargeText();

  const button = action && (
    <Touchable
      onPress={action.onPress}
      style={[
        styles.action,
        isLargeText ? styles.below : styles.beside,
        { borderColor: theme[content] },
      ]}
    >
      <Text variant="control" color={content} align="center">
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <View
      role={tone === "warning" ? "alert" : undefined}
      aria-live="polite"
      style={[
        styles.banner,
        { backgroundColor: theme[fill] },
        floating && theme.elevationFloating,
        style,
      ]}
    >
      <Icon icon={icon} size={22} color={content} />
      <View style={styles.text}>
        <Text weight={500} color={content}>
          {title}
        </Text>
        {Boolean(message) && <Text variant="label">{message}</Text>}
        {children}
        {isLargeText && button}
      </View>
      {!isLargeText && button}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    flexDirection: "row",
    gap: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  beside: { alignSelf: "center", maxWidth: "36%" },
  below: { alignSelf: "flex-start", marginTop: spacing.sm },
  action: {
    minWidth: 48,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    justifyContent: "center",
    borderRadius: radii.md,
    borderWidth: 1.5,
  },
});
