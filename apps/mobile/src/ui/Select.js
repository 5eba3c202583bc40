import { radii, spacing } from "@flankline/core/design";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { OptionSheet } from "./ChoiceSheets.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { createThemedStyles } from "./theme.js";
import { Touchable } from "./Touchable.js";

/** The closed face of a `Select`: the current choice as `text`, and a chevron. */
export function SelectButton({ label, text, style, onPress }) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[styles.select, style]}
    >
      <Text variant="control" numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      <Icon icon={ChevronDown} size={18} />
    </Touchable>
  );
}

/** Shows the chosen option, and opens an `OptionSheet` titled `label`. */
export function Select({ label, options, value, onChange, style }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <SelectButton
        label={label}
        text={selectedOption?.label ?? label}
        style={style}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  select: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: theme.colorSurfaceMuted,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
}));
