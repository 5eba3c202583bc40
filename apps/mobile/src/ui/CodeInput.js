import { radii, spacing } from "@flankline/core/design";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text.js";
import { TextInput } from "./TextField.js";
import { createThemedStyles } from "./theme.js";

/** The number of characters in a sign-in code and in an invite code. */
export const CODE_LENGTH = 8;

/** One input drawn as eight cells, so that paste and autofill work. The caller normalises `value`. */
export function CodeInput({ label, value, invalid, ...inputProps }) {
  const styles = useStyles();

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === CODE_LENGTH / 2 && styles.groupStart,
              index === value.length && styles.activeCell,
              invalid && styles.invalidCell,
            ]}
          >
            {index === value.length ? (
              <View style={styles.caret} />
            ) : (
              <Text variant="title" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            )}
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        autoFocus
        autoCorrect={false}
        caretHidden
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  cells: { flexDirection: "row", gap: spacing.xs },
  cell: {
    flex: 1,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: theme.colorBorderStrong,
    backgroundColor: theme.colorSurface,
  },
  groupStart: { marginLeft: spacing.sm },
  activeCell: {
    borderWidth: 2,
    borderColor: theme.colorPrimary,
    backgroundColor: theme.colorSelected,
  },
  invalidCell: { borderWidth: 2, borderColor: theme.colorWarning },
  caret: { width: 2, height: 24, backgroundColor: theme.colorLocation },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: "transparent", opacity: 0.02 },
}));
