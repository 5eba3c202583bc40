import { useSnackbar } from "../../ui/index.js";
import { useLiveMap } from "../map-data/index.js";
import { useErrorMessage } from "../session/index.js";
import { useStrings } from "./strings.js";

/** Returns a function that sends a change of access and reports the result, with Undo if it can be undone. */
export function useAccessChange() {
  const t = useStrings();
  const { refresh } = useLiveMap();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();

  return async function changeAccess({
    sendRequest,
    message,
    sendUndoRequest,
  }) {
    const undoAction = sendUndoRequest && {
      label: t("actions.undo"),
      onSelect: () => changeAccess({ sendRequest: sendUndoRequest }),
    };

    try {
      await sendRequest();
      if (message) showSnackbar(message, undoAction);
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
    await refresh();
  };
}
