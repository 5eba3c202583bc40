import { measureGeometry, measureLengthM } from "@flankline/core/measurement";
import { memo } from "react";
import { ReadoutValues } from "../../ui/index.js";
import { useLiveCamera } from "../map/index.js";
import { useFormatters } from "../preferences/index.js";
import { convertSketchToShape } from "./sketch-model.js";
import { findSketchCrossing, includeCrosshair } from "./sketch-preview.js";
import { useStrings } from "./strings.js";

/** A sketch's measurements, with the previewed leg, or the crosshair's position until there are any. */
export function SketchReadout({ sketch }) {
  const t = useStrings();
  const { centre } = useLiveCamera();
  const { formatPosition } = useFormatters();
  const liveSketch = includeCrosshair(sketch, centre);

  if (liveSketch.vertices.length > 1)
    return <Measurements sketch={liveSketch} />;
  return (
    <ReadoutValues
      values={[
        { label: t("readout.crosshair"), value: formatPosition(centre) },
      ]}
    />
  );
}

const Measurements = memo(function Measurements({ sketch }) {
  const t = useStrings();
  const { formatArea, formatDistance } = useFormatters();
  const { type, vertices, insertAt } = sketch;
  const buildDistance = (name, distanceM) => ({
    label: t(`readout.${name}`),
    value: formatDistance(distanceM),
  });

  function listValues() {
    const shape = convertSketchToShape(sketch);
    if (!shape) return [buildDistance("length", measureLengthM(vertices))];

    const { lengthM, radiusM, perimeterM, areaM2 } = measureGeometry(shape);
    if (type === "line") {
      const lastLeg =
        insertAt === "start" ? vertices.slice(0, 2) : vertices.slice(-2);
      return [
        buildDistance("total", lengthM),
        buildDistance("lastLeg", measureLengthM(lastLeg)),
      ];
    }

    const area = {
      label: t("readout.area"),
      value: findSketchCrossing(sketch)
        ? t("readout.crossed")
        : formatArea(areaM2),
    };
    return type === "circle"
      ? [buildDistance("radius", radiusM), area]
      : [area, buildDistance("perimeter", perimeterM)];
  }

  return <ReadoutValues values={listValues()} />;
});
