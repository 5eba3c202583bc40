import { useServices } from "../../../runtime/index.js";
import { useAction, useSnackbar } from "../../../ui/index.js";
import { useStrings } from "../strings.js";
import { useStartPdfImport } from "./pending-import.js";

// Downloads often have no known type, and would be greyed out in Android's picker.
const MIME_TYPES = ["application/pdf", "application/octet-stream"];

/** Opens the system's picker. Resolves with an import's origin, or null if it is cancelled. */
export async function pickPdf(documentPicker) {
  const picked = await documentPicker.pickDocument({ mimeTypes: MIME_TYPES });
  return picked && { source: picked.uri, fileName: picked.name };
}

/** Returns a function that opens the picker, and then the import screen for the picked PDF. */
export function usePickPdfImport() {
  const t = useStrings();
  const { documentPicker } = useServices();
  const startPdfImport = useStartPdfImport();
  const showSnackbar = useSnackbar();

  const { runAction } = useAction(async () => {
    try {
      const origin = await pickPdf(documentPicker);
      if (origin) startPdfImport(origin);
    } catch {
      showSnackbar({ message: t("import.pickerFailed"), tone: "warning" });
    }
  });
  return runAction;
}
