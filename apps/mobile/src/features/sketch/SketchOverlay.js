import Move from "lucide-react-native/icons/move";
import Plus from "lucide-react-native/icons/plus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Undo2 from "lucide-react-native/icons/undo-2";
import { View } from "react-native";
import { Button, ButtonRow, Dock, StatusLine } from "../../ui/index.js";
import { MapHeader, MapOverlay } from "../map/index.js";
import { PositionSources } from "./PositionSources.js";
import { isSketchFull, undoSketchStep } from "./sketch-model.js";
import { findSketchCrossing } from "./sketch-preview.js";
import { SketchReadout } from "./SketchReadout.js";
import { useStrings } from "./strings.js";
import { useVertexPlacement } from "./use-vertex-placement.js";
import { VertexActions } from "./VertexActions.js";

/**
 * The header, crosshair and dock that Draw and Measure share.
 *
 * @param {object} props
 * @param {(update: (sketch: object) => object) => void} props.onChange
 * @param {import("react").ReactNode} props.tools The dock's upper row.
 * @param {object} props.finishButton The `Button` props of the dock's last button.
 * @param {() => void} [props.onPlace] Runs after each placement.
 * @param {() => void} [props.onSplit] Splits a line at its selected vertex.
 */
export function SketchOverlay({
  title,
  subtitle,
  sketch,
  tools,
  finishButton,
  onChange,
  onPlace,
  onSplit,
  onClose,
}) {
  const t = useStrings();
  const { placeAndShow, placeAtCrosshair, placeAtOwnPosition } =
    useVertexPlacement({ onChange, onPlace });
  const isFull = isSketchFull(sketch);

  // A banner would cover the shape that it asks the user to fix.
  const crossingWarning = findSketchCrossing(sketch) && (
    <View role="alert">
      <StatusLine
        icon={TriangleAlert}
        text={t("crossing")}
        color="colorWarning"
        weight={500}
      />
    </View>
  );

  const controls =
    sketch.selectedIndex === null ? (
      <>
        {tools}
        <ButtonRow>
          <Button
            grow
            variant="secondary"
            icon={Undo2}
            label={t("undo")}
            haptic="impact"
            disabled={sketch.undoSteps.length === 0}
            onPress={() => onChange(undoSketchStep)}
          />
          <Button
            grow
            icon={isFull ? Move : Plus}
            label={t(isFull ? "moveHere" : "addPoint")}
            onPress={placeAtCrosshair}
          />
          <Button grow variant="secondary" {...finishButton} />
        </ButtonRow>
      </>
    ) : (
      <VertexActions
        sketch={sketch}
        onChange={onChange}
        onMove={placeAtCrosshair}
        onSplit={onSplit}
      />
    );

  return (
    <MapOverlay
      crosshair
      onBack={onClose}
      header={
        <MapHeader
          title={title}
          subtitle={crossingWarning ?? subtitle}
          onButtonPress={onClose}
        />
      }
      notices={
        <PositionSources
          onOwnPosition={placeAtOwnPosition}
          onCoordinate={placeAndShow}
        />
      }
      footer={
        <Dock readout={<SketchReadout sketch={sketch} />}>{controls}</Dock>
      }
    />
  );
}
