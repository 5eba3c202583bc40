import { spacing } from "@flankline/core/design";
import { INPUT_RANGES } from "@flankline/core/fire-behaviour";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../runtime/index.js";
import { Banner, Stepper, Subtitle, Text } from "../../ui/index.js";
import { stepInputText } from "./calculation.js";
import { useStrings } from "./strings.js";

// The decimal pad has no minus sign.
const SIGNED_KEYBOARD_TYPES = {
  ios: "numbers-and-punctuation",
  android: "numeric",
};

/** One numeric input, with its valid range beneath it while it is out of range. */
export function InputRow({ control, inputName, isInvalid }) {
  const t = useStrings();
  const { platform } = useServices();
  const { value, onChange, onBlur } = useController({
    control,
    name: inputName,
  }).field;
  const { min, max } = INPUT_RANGES[inputName];
  const label = t(`inputs.${inputName}.label`);

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.label}>
          <Text variant="headline">{label}</Text>
          <Subtitle>{t(`inputs.${inputName}.hint`)}</Subtitle>
        </View>
        <Stepper
          label={label}
          value={value}
          invalid={isInvalid}
          keyboardType={
            min < 0 ? SIGNED_KEYBOARD_TYPES[platform] : "decimal-pad"
          }
          enterKeyHint="done"
          onChangeText={onChange}
          onBlur={onBlur}
          onStep={(direction) =>
            onChange(stepInputText(inputName, value, direction))
          }
        />
      </View>
      {isInvalid && (
        <InputError
          title={t("range", { min, max, unit: t(`inputs.${inputName}.unit`) })}
          message={inputName === "fuelMoisturePercent" && t("moistureLimit")}
        />
      )}
    </View>
  );
}

/** A warning under the row that caused it. */
export function InputError(props) {
  return <Banner style={styles.error} {...props} />;
}

const styles = StyleSheet.create({
  // With large text the stepper wraps below its label, which would otherwise break mid-word.
  row: {
    minHeight: 64,
    padding: spacing.sm,
    paddingLeft: 14,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  label: { flexGrow: 1, flexShrink: 1 },
  error: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
});
