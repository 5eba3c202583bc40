import { useServices } from "../../runtime/index.js";
import { useSnackbar } from "../../ui/index.js";
import { useStrings } from "./strings.js";

/** Returns a function that opens the system's share sheet for the PDF at a path. */
export function useSharePdf() {
  const t = useStrings();
  const { sharing, fileSystem } = useServices();
  const showSnackbar = useSnackbar();

  return async function sharePdf(pdfPath) {
    try {
      await sharing.shareFile(fileSystem.getUri(pdfPath), {
        mimeType: "application/pdf",
      });
    } catch {
      showSnackbar({ message: t("menu.shareFailed"), tone: "warning" });
    }
  };
}
