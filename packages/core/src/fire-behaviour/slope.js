/**
 * Returns the factor by which a slope changes the rate of spread: Noble, Bary and Gill (1980)
 * uphill, and Sullivan (2014) downhill, where the exponential would underpredict.
 */
export function calculateSlopeFactor(slopeDeg) {
  if (slopeDeg >= 0) return Math.exp(0.069 * slopeDeg);

  const uphillFactor = 2 ** (-slopeDeg / 10);
  return uphillFactor / (2 * uphillFactor - 1);
}
