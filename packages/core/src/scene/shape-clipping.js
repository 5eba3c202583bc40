import { bboxClip } from "@turf/bbox-clip";
import { containsBox, getBoxSize } from "./boxes.js";
import { getWorldPaths, listHolesInView } from "./viewport.js";

/** Parts this close together are joined along the clip edge, which is off screen. */
const MAX_JOIN_DISTANCE_PT = 80;
/** A smaller hole is narrower than its own outline. */
const MIN_HOLE_SIZE_PT = 2;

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
 * @param {object} holeLimits
 * @param {number} holeLimits.maxOutlinedCount This many of the largest holes are among the `outlines`.
 * @param {number} holeLimits.maxClearedCount This many are cut out of the `fillRings`.
 * @returns {import("./shape-drawing.js").ClippedShape & { paths: number[][][], smallHoles: object[] }}
 *   `paths` is `outlines` unclipped. Each other hole has its `box` in `smallHoles`, with its `path` if it is cut out.
 */
export function clipShape(
  entry,
  viewport,
  { maxOutlinedCount, maxClearedCount },
) {
  const { item } = entry;
  const { minX, minY, maxX, maxY } = viewport.box;
  const clipBounds = [minX, minY, maxX, maxY].map(
    (edge) => edge * viewport.scale,
  );
  const holes = listHolesInView(entry, viewport).filter(
    ({ box }, index) =>
      index < maxOutlinedCount ||
      getBoxSize(box) * viewport.scale >= MIN_HOLE_SIZE_PT,
  );
  const allPaths = getWorldPaths(
    entry,
    viewport,
    holes.slice(0, maxClearedCount),
  );
  const smallHoles = holes
    .map(({ box }, index) => ({ box, path: allPaths[index + 1] }))
    .slice(maxOutlinedCount);

  const isLine = item.type === "line";
  const paths = isLine ? allPaths : allPaths.slice(0, maxOutlinedCount + 1);
  // Simplification can collapse a tiny hole, which Android would reject.
  const rings = isLine ? [] : allPaths.filter((path) => path.length >= 4);
  if (containsBox(viewport.box, entry))
    return { item, paths, smallHoles, outlines: paths, fillRings: rings };

  return {
    item,
    paths,
    smallHoles,
    outlines: paths
      .flatMap((path) => clipPath(path, clipBounds))
      .filter((outline) => outline.length > 1),
    fillRings: clipRings(rings, clipBounds),
  };
}
