import { getLongitudeSpan, wrapLongitude } from "../measurement/index.js";

const MIN_SNAP_DEG = 1 / 256;
// Up to this size, the server keeps a perimeter within about 50 m.
const MAX_DETAILED_SIZE_DEG = 2;
const COARSE_SIZE_RATIO = 4;

function expandBounds([west, south, wrappedEast, north], getLower, getUpper) {
  const minLon = getLower(west);
  const maxLon = getUpper(west + getLongitudeSpan(west, wrappedEast));
  const minLat = Math.max(-90, getLower(south));
  const maxLat = Math.min(90, getUpper(north));

  if (maxLon - minLon >= 360) return [-180, minLat, 180, maxLat];
  return [wrapLongitude(minLon), minLat, wrapLongitude(maxLon), maxLat];
}

/** Returns `bounds` with `marginDeg` added on every side. */
export function padBounds(bounds, marginDeg) {
  return expandBounds(
    bounds,
    (degrees) => degrees - marginDeg,
    (degrees) => degrees + marginDeg,
  );
}

/** Returns the longer side of `bounds`, in degrees. */
export function getBoundsSizeDeg([west, south, east, north]) {
  return Math.max(getLongitudeSpan(west, east), north - south);
}

/** Rounds `bounds` outwards to a grid of at least `snapFraction` of their size. */
export function snapBounds(bounds, snapFraction) {
  const minStepDeg = Math.max(
    MIN_SNAP_DEG,
    getBoundsSizeDeg(bounds) * snapFraction,
  );
  const stepDeg = 2 ** Math.ceil(Math.log2(minStepDeg));
  return expandBounds(
    bounds,
    (degrees) => Math.floor(degrees / stepDeg) * stepDeg,
    (degrees) => Math.ceil(degrees / stepDeg) * stepDeg,
  );
}

/** Tests whether a response for `responseBounds` is too simplified and aggregated for `viewBounds`. */
export function isCoarseForView(responseBounds, viewBounds) {
  const maxSizeDeg = Math.max(
    MAX_DETAILED_SIZE_DEG,
    COARSE_SIZE_RATIO * getBoundsSizeDeg(viewBounds),
  );
  return getBoundsSizeDeg(responseBounds) > maxSizeDeg;
}
