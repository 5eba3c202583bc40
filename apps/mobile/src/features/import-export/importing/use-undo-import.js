import { useServices } from "../../../runtime/index.js";
import { useSnackbar } from "../../../ui/index.js";
import { useErrorSnackbar } from "../../maps/index.js";
import { useStrings } from "../strings.js";
import { undoImport } from "./save-import.js";

/** Returns a function that undoes an import and says in a snackbar whether that worked. */
export function useUndoImport() {
  const t = useStrings();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();

  return (savedImport) =>
    undoImport(services, savedImport).then(
      ({ keptCount }) =>
        showSnackbar({ message: t("undo.done", { count: keptCount }) }),
      showError,
    );
}
