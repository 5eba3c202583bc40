import FileUp from "lucide-react-native/icons/file-up";
import { Button, Illustration, Screen } from "../../../ui/index.js";
import { JobProgress } from "../JobProgress.js";
import { useStrings } from "../strings.js";

const STEP_IDS = ["read", "check", "save"];

/** The progress of an import's "read" or "save" `step`. */
export function ImportProgress({ step, fileName, progress, onCancel }) {
  const t = useStrings();
  return (
    <Screen
      surface
      closeIcon
      title={t("import.title")}
      footer={
        <Button
          variant="secondary"
          label={t("import.cancel")}
          onPress={onCancel}
        />
      }
    >
      <Illustration icon={FileUp} />
      <JobProgress
        title={fileName}
        hint={t(step === "read" ? "import.readingHint" : "import.savingHint")}
        progress={progress}
        steps={STEP_IDS.map((id) => ({ label: t(`import.steps.${id}`) }))}
        activeStepIndex={STEP_IDS.indexOf(step)}
      />
    </Screen>
  );
}
