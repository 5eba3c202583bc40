/** @typedef {{ x: number, y: number, z: number }} Vector Along the phone's right edge, top edge and screen normal. */

/** Returns the dot product. */
export function computeDotProduct(first, second) {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

/** Returns the right-handed cross product. */
export function computeCrossProduct(first, second) {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

/** Returns the length of `vector`. */
export function measureVector({ x, y, z }) {
  return Math.hypot(x, y, z);
}

/** Returns `vector` at length 1. The zero vector stays zero. */
export function normalizeVector(vector) {
  const length = measureVector(vector) || 1;
  return { x: vector.x / length, y: vector.y / length, z: vector.z / length };
}

/** Returns the vector that is `fraction` of the way from `from` to `to`. */
export function interpolateVector(from, to, fraction) {
  const interpolateAxis = (axis) =>
    from[axis] + fraction * (to[axis] - from[axis]);
  return {
    x: interpolateAxis("x"),
    y: interpolateAxis("y"),
    z: interpolateAxis("z"),
  };
}
