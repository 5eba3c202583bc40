import Eraser from "lucide-react-native/icons/eraser";
import Pentagon from "lucide-react-native/icons/pentagon";
import Radius from "lucide-react-native/icons/radius";
import Ruler from "lucide-react-native/icons/ruler";
import { ToolButton, ToolRow } from "../../ui/index.js";
import { usePanels } from "../map/index.js";
import {
  changeSketchType,
  clearSketch,
  createSketch,
  SketchOverlay,
} from "../sketch/index.js";
import { useStrings } from "./strings.js";
import { useMeasurement } from "./use-measurement.js";

const ICONS_BY_TYPE = { line: Ruler, polygon: Pentagon, circle: Radius };

/** Measures a distance, an area or a radius. Closing it forgets the measurement. */
export function MeasurePanel() {
  const t = useStrings();
  const { closePanel } = usePanels();
  const { sketch, changeSketch } = useMeasurement();

  function closeMeasurement() {
    changeSketch(({ type }) => createSketch(type));
    closePanel();
  }

  return (
    <SketchOverlay
      title={t("title")}
      subtitle={t("subtitle")}
      sketch={sketch}
      onChange={changeSketch}
      onClose={closeMeasurement}
      finishButton={{
        icon: Eraser,
        label: t("clear"),
        disabled: sketch.vertices.length === 0,
        onPress: () => changeSketch(clearSketch),
      }}
      tools={
        <ToolRow>
          {Object.entries(ICONS_BY_TYPE).map(([type, icon]) => (
            <ToolButton
              key={type}
              icon={icon}
              label={t(`modes.${type}`)}
              selected={type === sketch.type}
              haptic="selection"
              onPress={() =>
                changeSketch((current) => changeSketchType(current, type))
              }
            />
          ))}
        </ToolRow>
      }
    />
  );
}
