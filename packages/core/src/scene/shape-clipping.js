import { bboxClip } from "@turf/bbox-clip";
import { containsBox } from "./boxes.js";
import { getWorldPaths } from "./viewport.js";

/** Parts this close together are joined along the clip edge, which is off screen. */
const MAX_JOIN_DISTANCE_PT = 80;

/** A ragged perimeter can cross the clip edge hundreds of times, and each part costs primitives. */
function joinNearbyParts(parts) {
  const joinedParts = [];
  for (const part of parts) {
    const previousEnd = joinedParts.at(-1)?.at(-1);
    const isNear =
      previousEnd &&
      Math.hypot(part[0][0] - previousEnd[0], part[0][1] - previousEnd[1]) <=
        MAX_JOIN_DISTANCE_PT;
    joinedParts.push(isNear ? joinedParts.pop().concat(part) : part);
  }
  return joinedParts;
}

function clipPath(path, clipBounds) {
  const { type, coordinates } = bboxClip(
    { type: "LineString", coordinates: path },
    clipBounds,
  ).geometry;
  return type === "LineString" ? [coordinates] : joinNearbyParts(coordinates);
}

function clipRings(rings, clipBounds) {
  return bboxClip({ type: "Polygon", coordinates: rings }, clipBounds).geometry
    .coordinates;
}

/**
 * Simplifies a line or an area and clips it to the viewport's margin.
 *
 * @returns {import("./shape-drawing.js").ClippedShape & { paths: number[][][] }} `paths` is unclipped.
 */
export function clipShape(entry, viewport, maxHoleCount) {
  const { item } = entry;
  const { minX, minY, maxX, maxY } = viewport.box;
  const clipBounds = [minX, minY, maxX, maxY].map(
    (edge) => edge * viewport.scale,
  );
  const paths = getWorldPaths(entry, viewport, maxHoleCount);
  // Simplification can collapse a tiny hole, which Android would reject.
  const rings =
    item.type === "line" ? [] : paths.filter((path) => path.length >= 4);
  if (containsBox(viewport.box, entry))
    return { item, paths, outlines: paths, fillRings: rings };

  return {
    item,
    paths,
    outlines: paths
      .flatMap((path) => clipPath(path, clipBounds))
      .filter((outline) => outline.length > 1),
    fillRings: clipRings(rings, clipBounds),
  };
}
