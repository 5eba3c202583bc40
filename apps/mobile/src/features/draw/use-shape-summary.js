import { measureGeometry } from "@flankline/core/measurement";
import { getItemCentre } from "@flankline/core/scene";
import { useMemo } from "react";
import { useFormatters } from "../preferences/index.js";
import { useStrings } from "./strings.js";

/** Returns a shape's main measurements in a few words, or a point's position. */
export function useShapeSummary(shape) {
  const t = useStrings();
  const { formatArea, formatDistance, formatPosition } = useFormatters();
  const { lengthM, radiusM, perimeterM, areaM2 } = useMemo(
    () => measureGeometry(shape),
    [shape],
  );

  if (shape.type === "line") return formatDistance(lengthM);
  if (shape.type === "circle")
    return t("form.circleSummary", {
      radius: formatDistance(radiusM ?? 0),
      area: formatArea(areaM2 ?? 0),
    });
  if (shape.type === "polygon")
    return t("form.areaSummary", {
      area: formatArea(areaM2),
      perimeter: formatDistance(perimeterM),
    });
  return formatPosition(getItemCentre(shape));
}
