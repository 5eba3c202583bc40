import { radii, spacing } from "@flankline/core/design";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon } from "./Icon.js";
import { Spinner } from "./Progress.js";
import { Text } from "./Text.js";
import { useTheme } from "./theme.js";
import { Touchable } from "./Touchable.js";

const VARIANT_TOKENS = {
  primary: {
    fill: "colorPrimary",
    label: "colorOnPrimary",
    icon: "colorIconOnPrimary",
  },
  secondary: { fill: "colorSurfaceMuted", label: "colorText" },
  outline: { border: "colorBorderStrong", label: "colorText" },
  text: { label: "colorText" },
  accent: { fill: "colorAccent", label: "colorOnAccent" },
  danger: { border: "colorDanger", label: "colorDanger" },
  disabled: { fill: "colorSurfaceMuted", label: "colorBorderStrong" },
};

// With larger text, the buttons of a row need their icons' width for their labels.
const MAX_ROW_ICON_FONT_SCALE = 1.1;

/** A labelled button: `primary`, `secondary`, `outline`, `text`, `accent` or `danger`. `grow` fills a `ButtonRow`. */
export function Button({
  label,
  icon,
  variant = "primary",
  small,
  grow,
  disabled,
  busy,
  style,
  ...props
}) {
  const theme = useTheme();
  const tokens = VARIANT_TOKENS[disabled ? "disabled" : variant];
  const iconColor = tokens.icon ?? tokens.label;
  const { fontScale } = useWindowDimensions();
  const hasRoomForIcon = !grow || fontScale <= MAX_ROW_ICON_FONT_SCALE;

  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      overlayColor={tokens.label}
      style={[
        styles.button,
        (small || variant === "text") && styles.small,
        grow && styles.grow,
        { backgroundColor: theme[tokens.fill] },
        tokens.border && {
          borderWidth: 1.5,
          borderColor: theme[tokens.border],
        },
        style,
      ]}
      {...props}
    >
      {busy && <Spinner color={iconColor} />}
      {icon && hasRoomForIcon && !busy && (
        <Icon icon={icon} size={22} color={iconColor} />
      )}
      <Text
        variant={small ? "control" : "headline"}
        color={disabled ? "colorTextSecondary" : tokens.label}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Sets buttons side by side, and wraps them when large text needs the width. */
export function ButtonRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  small: { minHeight: 48 },
  grow: { flexGrow: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
