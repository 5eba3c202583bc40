import { radii, spacing } from "@flankline/core/design";
import { View } from "react-native";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { createThemedStyles, useTheme } from "./theme.js";
import { Touchable } from "./Touchable.js";

/** Chooses one of a few `options`, each `{ value, label, icon }`. `label` is for screen readers. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const selectedColor = useTheme().isDark ? "colorPrimary" : "colorOnPrimary";

  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : "colorText";

        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && (
                <Icon icon={option.icon} size={18} color={color} />
              )}
              <Text variant="control" color={color} maxFontSizeMultiplier={1.4}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  control: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: theme.colorBorder,
    backgroundColor: theme.colorSurfaceMuted,
  },
  target: { flexGrow: 1, minWidth: 48, padding: 3, borderRadius: radii.lg },
  segment: {
    minHeight: 42,
    paddingHorizontal: 2,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: "transparent",
  },
  selected: {
    borderColor: theme.colorPrimary,
    backgroundColor: theme.isDark ? theme.colorSelected : theme.colorPrimary,
  },
}));
