import { useServices } from "../../runtime/index.js";
import { useAction, useSnackbar } from "../../ui/index.js";
import { usePanels } from "../map/index.js";
import { useErrorSnackbar, useLimitRedirect } from "../maps/index.js";
import { useDrawing } from "./drawing-instance.js";
import { useStrings } from "./strings.js";

/** Returns the `useAction` that saves the Draft and shows the saved item. */
export function useSaveDraft() {
  const drawing = useDrawing();
  const { haptics } = useServices();
  const { openPanel } = usePanels();
  const redirectOnLimit = useLimitRedirect();

  return useAction(async () => {
    const itemId = await drawing.saveDraft().catch(redirectOnLimit);
    haptics.playHaptic("success");
    openPanel("item", { itemId });
  });
}

/** Returns the `useAction` that splits the edited line and shows its second half. */
export function useSplitLine() {
  const t = useStrings();
  const drawing = useDrawing();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const { openPanel } = usePanels();
  const redirectOnLimit = useLimitRedirect();

  return useAction(async () => {
    try {
      const { itemId, undoSplit } = await drawing
        .splitLine()
        .catch(redirectOnLimit);
      openPanel("item", { itemId });
      showSnackbar({
        message: t("split"),
        action: {
          label: t("undo"),
          onPress: () => undoSplit().catch(showError),
        },
      });
    } catch (error) {
      showError(error);
    }
  });
}
