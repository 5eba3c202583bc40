import { darkColors, lightColors } from "../design/index.js";
import { intersectsBox } from "./boxes.js";
import { buildPillLabel } from "./labels.js";
import { getWorldOffset } from "./viewport.js";

function getBoxCentre({ minX, minY, maxX, maxY }, offsetX = 0) {
  return [(minX + maxX) / 2 + offsetX, (minY + maxY) / 2];
}

/**
 * Returns the label that counts a drawing's `omittedHoles` in view, or none. It is on the one
 * nearest to the middle of the view.
 */
export function drawOmittedHoleLabels({ entry, omittedHoles }, viewport, tone) {
  const offsetX = getWorldOffset(entry, viewport);
  const centres = omittedHoles
    .filter(({ box }) => intersectsBox(box, offsetX, viewport.visibleBox))
    .map(({ box }) => getBoxCentre(box, offsetX));
  if (centres.length === 0) return [];

  const [viewX, viewY] = getBoxCentre(viewport.visibleBox);
  const measureOffset = (point) =>
    Math.hypot(point[0] - viewX, point[1] - viewY);
  const nearestCentre = centres.reduce((nearest, centre) =>
    measureOffset(centre) < measureOffset(nearest) ? centre : nearest,
  );
  const colors = tone === "dark" ? darkColors : lightColors;

  return [
    buildPillLabel({
      key: `${entry.item.id}/omitted-holes`,
      itemId: entry.item.id,
      coordinate: nearestCentre.map((value) => value * viewport.scale),
      text: `Zoom in for ${centres.length} more ${centres.length === 1 ? "gap" : "gaps"}`,
      colour: colors.colorWarning,
      haloColour: colors.colorWarning,
      backgroundColour: colors.colorWarningSurface,
    }),
  ];
}
