/** Returns twice the planar area of a closed ring: positive when it runs anticlockwise. */
export function computeSignedArea(ring) {
  const originX = ring[0][0];
  const originY = ring[0][1];
  let area = 0;

  for (let index = 2; index < ring.length; index++) {
    const previous = ring[index - 1];
    const vertex = ring[index];
    area +=
      (previous[0] - originX) * (vertex[1] - originY) -
      (vertex[0] - originX) * (previous[1] - originY);
  }
  return area;
}

function isNearLongitude(path, lon) {
  for (let index = 0; index < path.length; index++) {
    if (Math.abs(path[index][0] - lon) > 90) return false;
  }
  return true;
}

/** Continues longitudes past ±180°, so that a GIS does not draw a path the long way round the world. */
export function unwrapPath(path, originLon = path[0][0]) {
  if (isNearLongitude(path, originLon)) return path;

  let previousLon = originLon;
  return path.map(([lon, lat]) => {
    previousLon = lon - 360 * Math.round((lon - previousLon) / 360);
    return [previousLon, lat];
  });
}

/**
 * Returns polygon rings with continuous longitudes and with the holes wound against the outer ring.
 *
 * @param {number[][][]} rings
 * @param {"clockwise" | "anticlockwise"} outerDirection
 */
export function orientRings(rings, outerDirection) {
  return rings.map((ring, index) => {
    const path = unwrapPath(ring, rings[0][0][0]);
    const shouldBeClockwise =
      (index === 0) === (outerDirection === "clockwise");
    return computeSignedArea(path) < 0 === shouldBeClockwise
      ? path
      : path.slice().reverse();
  });
}
