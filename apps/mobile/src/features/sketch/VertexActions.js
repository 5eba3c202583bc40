import Check from "lucide-react-native/icons/check";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import CirclePlus from "lucide-react-native/icons/circle-plus";
import Move from "lucide-react-native/icons/move";
import Scissors from "lucide-react-native/icons/scissors";
import { Button, ButtonRow, ToolButton, ToolRow } from "../../ui/index.js";
import { insertVertex, removeVertex, selectVertex } from "./sketch-model.js";
import { useStrings } from "./strings.js";

/** The dock's controls while a vertex is selected. Without `onSplit`, a line cannot be split. */
export function VertexActions({ sketch, onChange, onMove, onSplit }) {
  const t = useStrings();
  const { type, vertices, selectedIndex } = sketch;
  const isPath = type === "line" || type === "polygon";
  const isInsideLine =
    type === "line" && selectedIndex > 0 && selectedIndex < vertices.length - 1;

  return (
    <>
      {isPath && (
        <ToolRow>
          {vertices.length > 1 && (
            <ToolButton
              icon={CirclePlus}
              label={t("vertex.insert")}
              haptic="impact"
              onPress={() => onChange(insertVertex)}
            />
          )}
          <ToolButton
            icon={CircleMinus}
            label={t("vertex.remove")}
            haptic="impact"
            onPress={() => onChange(removeVertex)}
          />
          {onSplit && isInsideLine && (
            <ToolButton
              icon={Scissors}
              label={t("vertex.split")}
              haptic="impact"
              onPress={onSplit}
            />
          )}
        </ToolRow>
      )}
      <ButtonRow>
        <Button grow icon={Move} label={t("moveHere")} onPress={onMove} />
        <Button
          grow
          variant="secondary"
          icon={Check}
          label={t("vertex.done")}
          onPress={() => onChange((current) => selectVertex(current, null))}
        />
      </ButtonRow>
    </>
  );
}
