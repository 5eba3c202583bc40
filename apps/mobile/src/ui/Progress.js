import { radii, spacing } from "@flankline/core/design";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Bar } from "react-native-progress";
import { Icon } from "./Icon.js";
import { ListGroup } from "./ListGroup.js";
import { Radio } from "./SelectionMarks.js";
import { Text } from "./Text.js";
import { useTheme } from "./theme.js";

/** Indeterminate activity, in a token colour. */
export function Spinner({ color = "colorText" }) {
  const theme = useTheme();
  return <ActivityIndicator aria-hidden color={theme[color]} />;
}

/** Shows `progress` from 0 to 1. `label` is for screen readers. */
export function ProgressBar({ progress, label }) {
  const theme = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={8}
        borderWidth={0}
        borderRadius={radii.sm}
        color={theme.colorPrimary}
        unfilledColor={theme.colorBorder}
      />
    </View>
  );
}

/**
 * The named steps of long work.
 *
 * @param {{ steps: { label: string, detail?: string, status: "done" | "active" | "pending" }[] }} props
 */
export function ProgressSteps({ steps }) {
  return (
    <ListGroup plain>
      {steps.map(({ label, detail, status }) => (
        <View key={label} style={styles.step}>
          <View style={styles.mark}>
            {status === "done" && <Radio selected />}
            {status === "active" && <Spinner />}
            {status === "pending" && (
              <Icon icon={CircleDashed} color="colorTextSecondary" />
            )}
          </View>
          <Text
            weight={status === "pending" ? 400 : 500}
            color={status === "pending" ? "colorTextSecondary" : "colorText"}
            style={styles.label}
          >
            {label}
          </Text>
          <Text
            variant="label"
            color="colorTextSecondary"
            tabular
            align="right"
            style={styles.detail}
          >
            {detail}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  step: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  mark: { width: 24, alignItems: "center" },
  label: { flexGrow: 1 },
  detail: { flexShrink: 1 },
});
