import { computeSignedArea } from "../ring-orientation.js";

function containsPoint(ring, [x, y]) {
  let isInside = false;
  for (let index = 1; index < ring.length; index++) {
    const start = ring[index - 1];
    const end = ring[index];
    if (start[1] > y === end[1] > y) continue;

    const crossingX =
      start[0] + ((y - start[1]) / (end[1] - start[1])) * (end[0] - start[0]);
    if (x < crossingX) isInside = !isInside;
  }
  return isInside;
}

/** A hole may touch its outer ring at a vertex, so two of three vertices decide. */
function containsRing(outerRing, ring) {
  return (
    ring.slice(0, 3).filter((vertex) => containsPoint(outerRing, vertex))
      .length >= 2
  );
}

/**
 * Groups the rings of a Shapefile polygon. Clockwise rings are outer rings. Each other ring is a hole
 * in the smallest outer ring that contains it, or a polygon of its own if there is none.
 *
 * @param {number[][][]} rings
 * @returns {number[][][][]} The rings of each polygon, outer ring first, wound as in GeoJSON.
 */
export function groupRings(rings) {
  if (rings.length === 1)
    return [computeSignedArea(rings[0]) < 0 ? [rings[0].reverse()] : rings];

  const measuredRings = rings.map((ring) => ({
    ring,
    area: computeSignedArea(ring),
    holes: [],
  }));
  const polygons = measuredRings.filter(({ area }) => area < 0);
  const smallestFirst = [...polygons].sort(
    (first, second) => second.area - first.area,
  );
  const unenclosedRings = [];

  for (const { ring } of measuredRings.filter(({ area }) => !(area < 0))) {
    const polygon = smallestFirst.find((candidate) =>
      containsRing(candidate.ring, ring),
    );
    if (polygon) polygon.holes.push(ring);
    else unenclosedRings.push([ring]);
  }

  const reversedPolygons = polygons.map(({ ring, holes }) =>
    [ring, ...holes].map((member) => member.reverse()),
  );
  return [...reversedPolygons, ...unenclosedRings];
}
