import { spacing } from "@flankline/core/design";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { StyleSheet } from "react-native";
import { useServices } from "../../runtime/index.js";
import { Card, ListRow } from "../../ui/index.js";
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
    <Card floating>
      <ListRow
        icon={PencilLine}
        title={t("draft.title", { noun: t(`nouns.${draft.sketch.type}`) })}
        subtitle={t("draft.message")}
        chevron
        style={styles.row}
        onPress={() => resumeDraft().catch(errorReporter.reportError)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.md } });
