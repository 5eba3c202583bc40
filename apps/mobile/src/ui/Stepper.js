import { radii, spacing } from "@flankline/core/design";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { View } from "react-native";
import { IconButton } from "./IconButton.js";
import { useStrings } from "./strings.js";
import { TextInput } from "./TextField.js";
import { createThemedStyles } from "./theme.js";

/** A number typed as text (`value`, `onChangeText`) or stepped by `onStep(-1 | 1)`. */
export function Stepper({ label, invalid, onStep, onBlur, ...inputProps }) {
  const styles = useStyles();
  const t = useStrings();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(blurEvent) {
    setIsFocused(false);
    onBlur?.(blurEvent);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t("decrease", { label })}
        variant="muted"
        haptic="selection"
        onPress={() => onStep(-1)}
      />
      <TextInput
        aria-label={label}
        variant="title"
        keyboardType="decimal-pad"
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          isFocused && styles.focused,
          invalid && styles.invalid,
        ]}
        {...inputProps}
      />
      <IconButton
        icon={Plus}
        label={t("increase", { label })}
        variant="muted"
        haptic="selection"
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  stepper: { flexDirection: "row", gap: spacing.xs },
  input: {
    width: 66,
    height: 48,
    textAlign: "center",
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: theme.colorBorderStrong,
  },
  focused: { borderWidth: 2, borderColor: theme.colorPrimary },
  invalid: { borderWidth: 2, borderColor: theme.colorWarning },
}));
