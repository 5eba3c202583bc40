import { spacing } from "@flankline/core/design";
import { StyleSheet, View } from "react-native";
import { ProgressBar, ProgressSteps, Subtitle, Text } from "../../ui/index.js";
import { useStrings } from "./strings.js";

function getStepStatus(index, activeIndex) {
  if (index === activeIndex) return "active";
  return index < activeIndex ? "done" : "pending";
}

/** A job's name, percentage and `steps`, each `{ label, detail }`. */
export function JobProgress({ title, hint, progress, steps, activeStepIndex }) {
  const t = useStrings();
  return (
    <View style={styles.progress}>
      <View style={styles.heading}>
        <View style={styles.title}>
          <Text variant="headline" numberOfLines={2}>
            {title}
          </Text>
          <Subtitle>{hint}</Subtitle>
        </View>
        <Text variant="titleLarge" tabular>
          {t("percent", { percent: Math.round(progress * 100) })}
        </Text>
      </View>
      <ProgressBar label={title} progress={progress} />
      <ProgressSteps
        steps={steps.map((step, index) => ({
          ...step,
          status: getStepStatus(index, activeStepIndex),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
