import Check from "lucide-react-native/icons/check";
import { countMissingVertices, SketchOverlay } from "../sketch/index.js";
import { useDrawing } from "./drawing-instance.js";
import { LineTools, TypeTools } from "./DrawTools.js";
import { useStrings } from "./strings.js";
import { useSplitLine } from "./use-draft-actions.js";

const SINGLE_VERTEX_TYPES = ["point", "label"];

function getHintKey(sketch) {
  const { type, vertices, selectedIndex } = sketch;
  if (selectedIndex !== null) return "move";
  if (type === "circle") return ["centre", "edge", "resize"][vertices.length];
  if (vertices.length === 0) return "add";
  if (SINGLE_VERTEX_TYPES.includes(type)) return "move";
  return countMissingVertices(sketch) > 0 ? "missing" : "adjust";
}

/** Places and edits the Draft's vertices. */
export function ShapeStep({ draft, onLeave }) {
  const t = useStrings();
  const { changeSketch, showDetailsStep } = useDrawing();
  const splitLine = useSplitLine();
  const { sketch, original } = draft;
  const missingCount = countMissingVertices(sketch);

  return (
    <SketchOverlay
      title={
        original
          ? t("editTitle", { noun: t(`nouns.${sketch.type}`) })
          : t(`drawTitles.${sketch.type}`)
      }
      subtitle={t(`hints.${getHintKey(sketch)}`, { count: missingCount })}
      sketch={sketch}
      tools={
        <>
          {!original && <TypeTools sketch={sketch} onChange={changeSketch} />}
          {original?.type === "line" && (
            <LineTools sketch={sketch} onChange={changeSketch} />
          )}
        </>
      }
      finishButton={{
        icon: Check,
        label: t("save"),
        disabled: missingCount > 0,
        onPress: showDetailsStep,
      }}
      onChange={changeSketch}
      onPlace={
        SINGLE_VERTEX_TYPES.includes(sketch.type) ? showDetailsStep : undefined
      }
      onSplit={original && splitLine.runAction}
      onClose={onLeave}
    />
  );
}
