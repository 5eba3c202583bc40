import { bboxClip } from "@turf/bbox-clip";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";

/** @typedef {number[][]} Ring The `[x, y]` vertices of a planar polygon, without a closing vertex. */
/** @typedef {number[]} Box Minimum x, minimum y, maximum x, maximum y. */

const buildPolygon = (ring) => ({
  type: "Polygon",
  coordinates: [[...ring, ring[0]]],
});

/** Groups a flat list of numbers into `[first, second]` pairs. */
export function groupIntoPairs(values) {
  return Array.from({ length: Math.floor(values.length / 2) }, (_, index) =>
    values.slice(2 * index, 2 * index + 2),
  );
}

/** @returns {Box} */
export function getBoundingBox(points) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    box[0] = Math.min(box[0], x);
    box[1] = Math.min(box[1], y);
    box[2] = Math.max(box[2], x);
    box[3] = Math.max(box[3], y);
  }
  return box;
}

/** Returns the centre of a ring's bounding box. */
export function getRingCentre(ring) {
  const [minX, minY, maxX, maxY] = getBoundingBox(ring);
  return [(minX + maxX) / 2, (minY + maxY) / 2];
}

/** @returns {Ring} */
export function convertBoxToRing([minX, minY, maxX, maxY]) {
  return [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ];
}

/** Returns the area of a ring of either winding. */
export function measureRingArea(ring) {
  let doubleArea = 0;
  for (const [index, [x, y]] of ring.entries()) {
    const [nextX, nextY] = ring[(index + 1) % ring.length];
    doubleArea += x * nextY - nextX * y;
  }
  return Math.abs(doubleArea) / 2;
}

/** @returns {Ring} The part of `ring` inside `box`; empty if there is none. */
export function clipRing(ring, box) {
  if (ring.length < 3) return [];

  const [closedRing = []] = bboxClip(buildPolygon(ring), box).geometry
    .coordinates;
  return closedRing.filter(([x, y], index) => {
    const next = closedRing[index + 1];
    return next !== undefined && (x !== next[0] || y !== next[1]);
  });
}

/** Tests whether `[x, y]` is inside a ring or on its boundary. */
export function isPointInRing(point, ring) {
  return (
    point.every(Number.isFinite) &&
    booleanPointInPolygon(point, buildPolygon(ring))
  );
}

/** Divides each edge into segments no longer than `maxLength`, so that it can bend when projected. */
export function densifyRing(ring, maxLength) {
  return ring.flatMap(([x, y], index) => {
    const [nextX, nextY] = ring[(index + 1) % ring.length];
    const segmentCount = Math.ceil(
      Math.hypot(nextX - x, nextY - y) / maxLength,
    );
    return Array.from({ length: segmentCount }, (_, step) => [
      x + ((nextX - x) * step) / segmentCount,
      y + ((nextY - y) * step) / segmentCount,
    ]);
  });
}

/** Returns the length of the diagonal of the points' bounding box. */
export function measureDiagonal(points) {
  const [minX, minY, maxX, maxY] = getBoundingBox(points);
  return Math.hypot(maxX - minX, maxY - minY);
}
