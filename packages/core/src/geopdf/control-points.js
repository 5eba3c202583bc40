import { applyAffine, fitAffine, invertAffine } from "./affine.js";
import { GeoPdfError } from "./geopdf-error.js";
import { measureDiagonal } from "./rings.js";

/** Correct files fit a hundred times better than this fraction of the frame's diagonal. */
const MAX_RELATIVE_RESIDUAL = 0.005;

/**
 * Fits the transform from user space to CRS coordinates.
 *
 * @returns {import("./affine.js").Affine}
 * @throws {GeoPdfError} If the control points are too few, collinear or inconsistent.
 */
export function fitControlPoints(pagePoints, crsPoints) {
  const pageToCrs =
    pagePoints.length === crsPoints.length && fitAffine(pagePoints, crsPoints);
  if (!pageToCrs) {
    throw new GeoPdfError(
      "invalid_georeferencing",
      `${pagePoints.length} page points and ${crsPoints.length} ground points define no transform`,
    );
  }

  const crsToPage = invertAffine(pageToCrs);
  const maxResidual = MAX_RELATIVE_RESIDUAL * measureDiagonal(pagePoints);
  for (const [index, [x, y]] of pagePoints.entries()) {
    const [fittedX, fittedY] = applyAffine(crsToPage, crsPoints[index]);
    const residual = Math.hypot(fittedX - x, fittedY - y);
    if (!(residual <= maxResidual)) {
      throw new GeoPdfError(
        "invalid_georeferencing",
        `residual of control point ${index} must be at most ${maxResidual}, got ${residual}`,
      );
    }
  }
  return pageToCrs;
}
