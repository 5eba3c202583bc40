import { radii, spacing } from "@flankline/core/design";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { TextInput as NativeTextInput, View } from "react-native";
import { Icon } from "./Icon.js";
import { StatusLine, Subtitle } from "./StatusLine.js";
import { Text } from "./Text.js";
import { createThemedStyles, useTheme } from "./theme.js";
import { getFontStyle } from "./typography.js";

/** React Native's TextInput in the theme's font and colours, with no frame. */
export function TextInput({ variant = "body", weight, style, ...props }) {
  const theme = useTheme();
  const styles = useStyles();

  return (
    <NativeTextInput
      placeholderTextColor={theme.colorTextSecondary}
      selectionColor={theme.colorLocation}
      keyboardAppearance={theme.name}
      maxFontSizeMultiplier={2}
      style={[getFontStyle(variant, weight), styles.bareInput, style]}
      {...props}
    />
  );
}

/** A framed input with its `label` above and its `error` or `hint` below. `filled` suits a filter. */
export function TextField({
  label,
  error,
  hint,
  icon,
  trailing,
  filled,
  style,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(blurEvent) {
    setIsFocused(false);
    onBlur?.(blurEvent);
  }

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text variant="label" weight={500} color="colorTextSecondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          filled && styles.filled,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} size={22} />}
        <TextInput
          aria-label={label ?? inputProps.placeholder}
          maxFontSizeMultiplier={filled ? 1.5 : 2}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <View role="alert">
          <StatusLine icon={TriangleAlert} text={error} color="colorWarning" />
        </View>
      ) : (
        <Subtitle>{hint}</Subtitle>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bareInput: {
    color: theme.colorText,
    minWidth: 0,
    padding: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  field: { gap: spacing.sm },
  frame: {
    minHeight: 56,
    paddingHorizontal: 14,
    borderRadius: radii.lg,
    borderWidth: 1.5,
    borderColor: theme.colorBorderStrong,
    backgroundColor: theme.colorSurface,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  filled: {
    minHeight: 52,
    backgroundColor: theme.colorSurfaceMuted,
    borderColor: theme.colorSurfaceMuted,
  },
  focused: { borderWidth: 2, borderColor: theme.colorPrimary },
  invalid: { borderWidth: 2, borderColor: theme.colorWarning },
  input: { flex: 1, alignSelf: "stretch" },
  multiline: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    maxHeight: 160,
    textAlignVertical: "top",
  },
}));
