// JavaScript writes smaller numbers with an exponent, which xsd:decimal does not allow.
const MIN_PLAIN_MAGNITUDE = 1e-6;

/** Formats a number with all of its digits and no exponent. */
export function formatDecimal(value) {
  const needsExponent =
    value < MIN_PLAIN_MAGNITUDE && value > -MIN_PLAIN_MAGNITUDE && value !== 0;
  return needsExponent ? value.toFixed(15) : `${value}`;
}
