import { formatBearing } from "@flankline/core/units";
import { Eraser, Undo2 } from "lucide-react";
import { useMemo, useState } from "react";
import { Banner, Button, Row, SegmentedControl } from "../../ui/index.js";
import { MapPanel, usePositionPicker, ValueRows } from "../map/index.js";
import { useFormatters } from "../preferences/index.js";
import { measureShape } from "./measure-shape.js";
import { MeasureLayer } from "./MeasureLayer.jsx";
import { useStrings } from "./strings.js";

const SHAPES = ["line", "polygon", "circle"];

/** Measures a distance, an area or a radius. Nothing is saved. */
export function MeasurePanel({ onClose }) {
  const t = useStrings();
  const { formatDistance, formatArea } = useFormatters();
  const [shape, setShape] = useState(SHAPES[0]);
  const [positions, setPositions] = useState([]);
  const { outline, values, isSelfCrossing } = useMemo(
    () => measureShape(shape, positions),
    [shape, positions],
  );
  const isEmpty = positions.length === 0;

  usePositionPicker((position) =>
    setPositions([
      ...(shape === "circle" ? positions.slice(0, 1) : positions),
      position,
    ]),
  );

  function formatValue(key, value) {
    if (key === "areaM2") return formatArea(value);
    if (key === "bearingDeg")
      return t("trueBearing", { bearing: formatBearing(value) });
    return formatDistance(value);
  }

  return (
    <MapPanel
      side="left"
      title={t("title")}
      subtitle={t(`hints.${shape}`)}
      onClose={onClose}
    >
      <MeasureLayer
        positions={positions}
        outline={outline}
        isFilled={"areaM2" in values}
      />
      <SegmentedControl
        label={t("shape")}
        isLabelHidden
        options={SHAPES.map((value) => ({
          value,
          label: t(`shapes.${value}`),
        }))}
        value={shape}
        onChange={setShape}
      />
      <ValueRows
        rows={Object.entries(values).map(([key, value]) => ({
          label: t(`values.${key}`),
          value: formatValue(key, value),
        }))}
      />
      {isSelfCrossing && (
        <Banner tone="warning" title={t("selfCrossing.title")}>
          {t("selfCrossing.message")}
        </Banner>
      )}
      <Row isEven>
        <Button
          variant="secondary"
          icon={Undo2}
          disabled={isEmpty}
          onClick={() => setPositions(positions.slice(0, -1))}
        >
          {t("undo")}
        </Button>
        <Button
          variant="secondary"
          icon={Eraser}
          disabled={isEmpty}
          onClick={() => setPositions([])}
        >
          {t("clear")}
        </Button>
      </Row>
    </MapPanel>
  );
}
