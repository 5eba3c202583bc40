import { getCombinedBounds } from "@flankline/core/scene";
import { useRouter } from "expo-router";
import { useServices } from "../../../runtime/index.js";
import { useAction, useSnackbar } from "../../../ui/index.js";
import { useMapCamera, usePanels } from "../../map/index.js";
import { useMapData } from "../../map-data/index.js";
import { useStrings } from "../strings.js";
import { useJob } from "../use-job.js";
import { saveImport } from "./save-import.js";
import { useUndoImport } from "./use-undo-import.js";

// The margins leave room for the names of the outermost items, and for the snackbar.
const FIT_OPTIONS = { maxZoom: 15, marginPt: 44, bottomMarginPt: 88 };

/** Saves an import, then shows its items on the map with an Undo. */
export function useSaveImport() {
  const t = useStrings();
  const services = useServices();
  const router = useRouter();
  const mapData = useMapData();
  const camera = useMapCamera();
  const { closePanel } = usePanels();
  const showSnackbar = useSnackbar();
  const undoImport = useUndoImport();
  const job = useJob();

  // This runs inside the job: a Cancel that arrives after the commit must not hide the added items.
  async function saveAndShowItems(request, jobOptions) {
    const savedImport = await saveImport(services, request, jobOptions);
    await mapData.switchMap(savedImport.mapId);

    closePanel();
    router.dismissTo("/");
    camera.fitBounds(getCombinedBounds(request.items), FIT_OPTIONS);
    services.haptics.playHaptic("success");
    showSnackbar({
      message: t("import.done", { count: request.items.length }),
      action: {
        label: t("undo.label"),
        onPress: () => undoImport(savedImport),
      },
    });
  }

  // A second press must not start a second save, because the first may already have been committed.
  const saving = useAction((request) =>
    job.runJob((jobOptions) => saveAndShowItems(request, jobOptions)),
  );
  return { ...job, startSaving: saving.runAction };
}
