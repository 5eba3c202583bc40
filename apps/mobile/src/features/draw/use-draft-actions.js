import { useRouter } from "expo-router";
import { useServices } from "../../runtime/index.js";
import { useAction, useSnackbar } from "../../ui/index.js";
import { describeMapDataError, isLimitError } from "../map-data/index.js";
import { usePanels } from "../map/index.js";
import { useDrawing } from "./drawing-instance.js";
import { useStrings } from "./strings.js";

/** At a plan limit, Subscription opens over the Draft, which stays as it is. */
function useLimitHandler() {
  const router = useRouter();
  return (error) => {
    if (isLimitError(error)) router.push(`/subscription?reason=${error.code}`);
  };
}

/** Returns the `useAction` that saves the Draft and shows the saved item. */
export function useSaveDraft() {
  const drawing = useDrawing();
  const { haptics } = useServices();
  const { openPanel } = usePanels();
  const handleLimit = useLimitHandler();

  return useAction(async () => {
    try {
      const itemId = await drawing.saveDraft();
      haptics.playHaptic("success");
      openPanel("item", { itemId });
    } catch (error) {
      handleLimit(error);
      throw error;
    }
  });
}

/** Returns the `useAction` that splits the edited line and shows its second half. */
export function useSplitLine() {
  const t = useStrings();
  const drawing = useDrawing();
  const showSnackbar = useSnackbar();
  const { openPanel } = usePanels();
  const handleLimit = useLimitHandler();
  const showError = (error) =>
    showSnackbar({ message: describeMapDataError(error), tone: "warning" });

  return useAction(async () => {
    try {
      const { itemId, undoSplit } = await drawing.splitLine();
      openPanel("item", { itemId });
      showSnackbar({
        message: t("split"),
        action: {
          label: t("undo"),
          onPress: () => undoSplit().catch(showError),
        },
      });
    } catch (error) {
      handleLimit(error);
      showError(error);
    }
  });
}
