import { createCrsConverter } from "../crs/index.js";
import { applyAffine, invertAffine } from "./affine.js";
import { getRingCentre, isPointInRing } from "./rings.js";

/** Building a converter parses its definition, which costs far more than converting a point. */
const transformsByViewport = new WeakMap();

function getTransform(viewport) {
  if (!transformsByViewport.has(viewport)) {
    const converter = createCrsConverter(viewport.crs);
    transformsByViewport.set(viewport, {
      converter,
      crsToPage: invertAffine(viewport.pageToCrs),
      worldWidth: converter.measureWorldWidth(),
      centreX: applyAffine(
        viewport.pageToCrs,
        getRingCentre(viewport.neatline),
      )[0],
    });
  }
  return transformsByViewport.get(viewport);
}

/**
 * @param {import("./viewport.js").Viewport} viewport
 * @param {number[]} pagePoint `[x, y]` in raw PDF user space.
 * @returns {number[]} WGS 84 `[lon, lat]`, or `[NaN, NaN]` outside the projection's domain.
 */
export function convertPagePointToLonLat(viewport, pagePoint) {
  return getTransform(viewport).converter.toLonLat(
    applyAffine(viewport.pageToCrs, pagePoint),
  );
}

/** Inverts `convertPagePointToLonLat`. */
export function convertLonLatToPagePoint(viewport, lonLat) {
  const { converter, crsToPage, worldWidth, centreX } = getTransform(viewport);
  const [x, y] = converter.fromLonLat(lonLat);

  const wrapOffset = worldWidth
    ? worldWidth * Math.round((centreX - x) / worldWidth)
    : 0;
  return applyAffine(crsToPage, [x + wrapOffset, y]);
}

/** Tests whether a position is drawn on a viewport: inside its neatline, and not under an inset. */
export function isPositionOnViewport(viewport, { lat, lon }) {
  const pagePoint = convertLonLatToPagePoint(viewport, [lon, lat]);
  const isInside = (ring) => isPointInRing(pagePoint, ring);
  return isInside(viewport.neatline) && !viewport.insetNeatlines.some(isInside);
}
