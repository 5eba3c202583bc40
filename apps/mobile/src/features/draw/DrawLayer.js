import { useMemo } from "react";
import { useActivePanel, Z_INDEX } from "../map/index.js";
import { ScenePrimitives, useItemScene } from "../scene/index.js";
import { SketchLayer } from "../sketch/index.js";
import { getDraftShape } from "./draft-model.js";
import { useDraft, useDraftFields, useDrawing } from "./drawing-instance.js";

const PREVIEW_ITEM_ID = "draft";
const MAX_PREVIEW_PRIMITIVE_COUNT = 40;
/** Above the user's own position, where many points are saved, and under the sketch. */
const PREVIEW_Z_INDEX = Z_INDEX.tool - 100;

/** The Draft on the map, while the Draw panel is open. */
export function DrawLayer() {
  const panel = useActivePanel();
  const draft = useDraft();
  const fields = useDraftFields();
  const { changeSketch } = useDrawing();

  if (panel?.name !== "draw" || !draft) return null;
  return (
    <>
      {fields && <ItemPreview draft={draft} fields={fields} />}
      {draft.step === "shape" && (
        <SketchLayer sketch={draft.sketch} onChange={changeSketch} />
      )}
    </>
  );
}

/** The item as it will look once saved. */
function ItemPreview({ draft, fields }) {
  const { symbolCode, status, rotationDeg, colour } = fields;
  const name = draft.sketch.type === "label" ? fields.name : "";

  const items = useMemo(() => {
    const shape = getDraftShape(draft);
    return shape
      ? [
          {
            ...shape,
            id: PREVIEW_ITEM_ID,
            name,
            symbolCode,
            status,
            rotationDeg,
            colour,
          },
        ]
      : [];
  }, [draft, name, symbolCode, status, rotationDeg, colour]);

  const isHighlighted = draft.step === "details" && !name;
  const { scene } = useItemScene(items, {
    selectedItemId: isHighlighted ? PREVIEW_ITEM_ID : null,
    maxPrimitiveCount: MAX_PREVIEW_PRIMITIVE_COUNT,
  });
  return <ScenePrimitives scene={scene} zIndex={PREVIEW_Z_INDEX} />;
}
