import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import ArrowLeftToLine from "lucide-react-native/icons/arrow-left-to-line";
import ArrowRightToLine from "lucide-react-native/icons/arrow-right-to-line";
import Circle from "lucide-react-native/icons/circle";
import MapPin from "lucide-react-native/icons/map-pin";
import Pentagon from "lucide-react-native/icons/pentagon";
import Spline from "lucide-react-native/icons/spline";
import Type from "lucide-react-native/icons/type";
import { ToolButton, ToolRow } from "../../ui/index.js";
import { changeSketchType, flipSketch } from "../sketch/index.js";
import { useStrings } from "./strings.js";

const ICONS_BY_TYPE = {
  point: MapPin,
  label: Type,
  line: Spline,
  polygon: Pentagon,
  circle: Circle,
};

/** Chooses what a new drawing is. */
export function TypeTools({ sketch, onChange }) {
  const t = useStrings();

  return (
    <ToolRow>
      {Object.entries(ICONS_BY_TYPE).map(([type, icon]) => (
        <ToolButton
          key={type}
          icon={icon}
          label={t(`types.${type}`)}
          selected={type === sketch.type}
          haptic="selection"
          onPress={() => onChange((current) => changeSketchType(current, type))}
        />
      ))}
    </ToolRow>
  );
}

/** Extends a saved line from either end, or flips it. */
export function LineTools({ sketch, onChange }) {
  const t = useStrings();
  const extendFrom = (insertAt) =>
    onChange((current) => ({ ...current, insertAt, isAiming: true }));

  return (
    <ToolRow>
      <ToolButton
        icon={ArrowLeftToLine}
        label={t("extendStart")}
        selected={sketch.insertAt === "start"}
        haptic="selection"
        onPress={() => extendFrom("start")}
      />
      <ToolButton
        icon={ArrowRightToLine}
        label={t("extendEnd")}
        selected={sketch.insertAt === "end"}
        haptic="selection"
        onPress={() => extendFrom("end")}
      />
      <ToolButton
        icon={ArrowLeftRight}
        label={t("flip")}
        haptic="impact"
        onPress={() => onChange(flipSketch)}
      />
    </ToolRow>
  );
}
