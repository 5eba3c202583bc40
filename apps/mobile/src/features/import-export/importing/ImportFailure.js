import { describeImportError } from "@flankline/core/format-catalog";
import FileText from "lucide-react-native/icons/file-text";
import FileUp from "lucide-react-native/icons/file-up";
import FileX from "lucide-react-native/icons/file-x";
import { Button, EmptyState, Screen } from "../../../ui/index.js";
import { useStartPdfImport } from "../../pdf-maps/index.js";
import { useStrings } from "../strings.js";

/** Says why a file cannot be imported, and what to do next. */
export function ImportFailure({ file, error, onChooseFile, children }) {
  const t = useStrings();
  const startPdfImport = useStartPdfImport();
  const importAsPdf = () =>
    startPdfImport(
      { source: file.source, fileName: file.name },
      { replacesScreen: true },
    );

  const footer =
    error.code === "pdf_file" ? (
      <Button
        icon={FileText}
        label={t("import.openPdf")}
        onPress={importAsPdf}
      />
    ) : (
      <Button
        icon={FileUp}
        label={t("import.chooseAnother")}
        onPress={onChooseFile}
      />
    );

  return (
    <Screen
      surface
      closeIcon
      title={file?.name || t("import.title")}
      footer={footer}
    >
      <EmptyState warning icon={FileX} {...describeImportError(error, t)} />

      {children}
    </Screen>
  );
}
