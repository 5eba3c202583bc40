import { useRouter } from "expo-router";
import { useInstance, useServices } from "../../../runtime/index.js";
import { usePanels } from "../../map/index.js";
import { getPdfLibrary, useDisplayChange } from "../pdf-map-instances.js";
import { getProgressRoute } from "../routes.js";

/** Returns a function that shows a sheet on top of the others, fitted, once its overview is ready. */
export function useOpenSheet() {
  const { clock } = useServices();
  const router = useRouter();
  const pdfLibrary = useInstance(getPdfLibrary);
  const { openPanel } = usePanels();
  const changeDisplay = useDisplayChange();

  return function openSheet(pdfMapId) {
    if (!pdfLibrary.getPdfMap(pdfMapId)?.detail) {
      router.push(getProgressRoute(pdfMapId, { opensWhenReady: true }));
      return;
    }

    changeDisplay(pdfMapId, { isVisible: true, openedAt: clock.now() });
    openPanel("pdfSheet", { pdfMapId });
  };
}
