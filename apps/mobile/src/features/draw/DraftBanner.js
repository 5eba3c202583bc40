import PencilLine from "lucide-react-native/icons/pencil-line";
import { useServices } from "../../runtime/index.js";
import { Banner } from "../../ui/index.js";
import { useMapData } from "../map-data/index.js";
import { useMapCamera, usePanels } from "../map/index.js";
import { convertVertexToPosition } from "../sketch/index.js";
import { hasUnsavedWork } from "./draft-model.js";
import { useDraft, useDraftFields } from "./drawing-instance.js";
import { useStrings } from "./strings.js";

/** Offers to resume an unfinished drawing. It renders nothing when there is none. */
export function DraftBanner() {
  const t = useStrings();
  const { errorReporter } = useServices();
  const draft = useDraft();
  const fields = useDraftFields();
  const mapData = useMapData();
  const camera = useMapCamera();
  const { openPanel } = usePanels();

  if (!hasUnsavedWork(draft, fields)) return null;

  async function resumeDraft() {
    const { original, sketch } = draft;
    if (original && mapData.getMap(original.mapId)?.canEdit)
      await mapData.switchMap(original.mapId);

    openPanel("draw");
    if (sketch.vertices.length > 0)
      camera.moveTo({
        centre: convertVertexToPosition(sketch.vertices.at(-1)),
      });
  }

  return (
    <Banner
      floating
      icon={PencilLine}
      title={t("draft.title", { noun: t(`nouns.${draft.sketch.type}`) })}
      message={t("draft.message")}
      action={{
        label: t("draft.resume"),
        onPress: () => resumeDraft().catch(errorReporter.reportError),
      }}
    />
  );
}
