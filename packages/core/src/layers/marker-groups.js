import {
  containsPosition,
  projectToMercator,
  TILE_SIZE_PT,
} from "../measurement/index.js";
import { getBoundsSizeDeg, padBounds } from "./request-bounds.js";

const VIEW_MARGIN_FRACTION = 0.05;
const SPACING_GROWTH = 1.4;

/** Returns null as soon as there would be more than `maxCount` groups. */
function groupWithinSpacing(points, spacingPt, maxCount) {
  const groups = [];
  for (const { record, x, y } of points) {
    const nearbyGroup = groups.find(
      (group) =>
        Math.abs(group.x - x) < spacingPt && Math.abs(group.y - y) < spacingPt,
    );
    if (nearbyGroup) nearbyGroup.records.push(record);
    else groups.push({ x, y, records: [record] });

    if (groups.length > maxCount) return null;
  }
  return groups.map((group) => group.records);
}

/**
 * Divides the `{ lat, lon }` records in a view into at most `maxCount` groups. A group is drawn at
 * its first record, so pass the most important first: a marker is then always at a real position.
 *
 * @returns {object[][]}
 */
export function groupMarkers(
  records,
  { bounds, zoom },
  { minSpacingPt, maxCount },
) {
  const visibleBounds = padBounds(
    bounds,
    getBoundsSizeDeg(bounds) * VIEW_MARGIN_FRACTION,
  );
  const worldSizePt = TILE_SIZE_PT * 2 ** zoom;
  const points = records
    .filter((record) => containsPosition(visibleBounds, record))
    .map((record) => {
      const [x, y] = projectToMercator([record.lon, record.lat]);
      return { record, x: x * worldSizePt, y: y * worldSizePt };
    });

  let groups = null;
  for (let spacingPt = minSpacingPt; !groups; spacingPt *= SPACING_GROWTH) {
    groups = groupWithinSpacing(points, spacingPt, maxCount);
  }
  return groups;
}
