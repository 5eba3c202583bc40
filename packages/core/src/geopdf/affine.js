/** @typedef {number[]} Affine `[a, b, c, d, e, f]` in PDF order: X = a·x + c·y + e, Y = b·x + d·y + f. */

const COLLINEARITY_THRESHOLD = 1e-9;

/** Transforms `[x, y]`. */
export function applyAffine([a, b, c, d, e, f], [x, y]) {
  return [a * x + c * y + e, b * x + d * y + f];
}

/** @returns {Affine} */
export function invertAffine([a, b, c, d, e, f]) {
  const determinant = a * d - b * c;
  return [d, -b, -c, a, c * f - d * e, b * e - a * f].map(
    (value) => value / determinant,
  );
}

function subtractMean(points, axis) {
  const mean =
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { mean, offsets: points.map((point) => point[axis] - mean) };
}

function sumProducts(first, second) {
  return first.offsets.reduce(
    (sum, offset, index) => sum + offset * second.offsets[index],
    0,
  );
}

/**
 * Fits a transform by least squares.
 *
 * @returns {Affine | null} Null if `sourcePoints` are collinear or a coordinate is not finite.
 */
export function fitAffine(sourcePoints, targetPoints) {
  const x = subtractMean(sourcePoints, 0);
  const y = subtractMean(sourcePoints, 1);
  const [xx, xy, yy] = [
    sumProducts(x, x),
    sumProducts(x, y),
    sumProducts(y, y),
  ];
  const determinant = xx * yy - xy * xy;
  if (!(determinant > COLLINEARITY_THRESHOLD * xx * yy)) return null;

  function solveAxis(axis) {
    const target = subtractMean(targetPoints, axis);
    const xFactor =
      (sumProducts(x, target) * yy - sumProducts(y, target) * xy) / determinant;
    const yFactor =
      (sumProducts(y, target) * xx - sumProducts(x, target) * xy) / determinant;
    return [
      xFactor,
      yFactor,
      target.mean - xFactor * x.mean - yFactor * y.mean,
    ];
  }

  const [a, c, e] = solveAxis(0);
  const [b, d, f] = solveAxis(1);
  const affine = [a, b, c, d, e, f];
  return affine.every(Number.isFinite) ? affine : null;
}
