/** @typedef {{ minX: number, minY: number, maxX: number, maxY: number }} Box */

/** Returns the Box around `[x, y]` points, from `startIndex` to `endIndex` inclusive. */
export function measureBox(
  points,
  startIndex = 0,
  endIndex = points.length - 1,
) {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;

  for (let index = startIndex; index <= endIndex; index++) {
    const x = points[index][0];
    const y = points[index][1];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY };
}

/** Returns the Box of a size that is centred on `x`, `y`. */
export function buildCentredBox(x, y, width, height = width) {
  return {
    minX: x - width / 2,
    minY: y - height / 2,
    maxX: x + width / 2,
    maxY: y + height / 2,
  };
}

/** Tests whether `box`, moved by `offsetX`, overlaps `other`. */
export function intersectsBox(box, offsetX, other) {
  return (
    box.minY <= other.maxY &&
    box.maxY >= other.minY &&
    box.minX + offsetX <= other.maxX &&
    box.maxX + offsetX >= other.minX
  );
}

/** Returns the Box around two others. */
export function uniteBoxes(first, second) {
  return {
    minX: Math.min(first.minX, second.minX),
    minY: Math.min(first.minY, second.minY),
    maxX: Math.max(first.maxX, second.maxX),
    maxY: Math.max(first.maxY, second.maxY),
  };
}

/** Tests whether `inner` lies wholly within `outer`. */
export function containsBox(outer, inner) {
  return (
    inner.minX >= outer.minX &&
    inner.maxX <= outer.maxX &&
    inner.minY >= outer.minY &&
    inner.maxY <= outer.maxY
  );
}

/** Returns the longer side of a Box. */
export function getBoxSize({ minX, minY, maxX, maxY }) {
  return Math.max(maxX - minX, maxY - minY);
}
