/**
 * @typedef {object} Stroke
 * @property {string} colour
 * @property {number} widthPt
 * @property {number[]} [dashPt] Dash and gap lengths.
 * @property {number} [periodPt] With `motif`, the distance at which it repeats.
 * @property {number[][]} [motif] One period of a continuous pattern, as pairs of the fraction of
 *   the period and the offset, in points, to the right of the line.
 *
 * @typedef {object} Stamp A small marker repeated along a line.
 * @property {string} stampId
 * @property {number} [periodPt]
 * @property {string} [alternateStampId] Drawn in every second period instead.
 * @property {"ends" | "last"} [placement] The end vertices that carry a stamp.
 *
 * @typedef {object} LineStyle
 * @property {Stroke[]} [strokes] Bottom first.
 * @property {Stamp} [stamp]
 * @property {Stroke} [summary] The one-stroke approximation, where that is not the first stroke.
 *
 * @typedef {Stroke & { angleDeg: number, spacingPt: number, offsetPt?: number }} Hatch
 *
 * @typedef {LineStyle & { fillColour?: string, fillOpacity?: number, hatches?: Hatch[] }} AreaStyle
 */

export const RISING_DEG = -45;
export const FALLING_DEG = 45;
export const HORIZONTAL_DEG = 0;
export const VERTICAL_DEG = 90;

/** Returns a solid or dashed Stroke. */
export function defineStroke(colour, widthPt, dashPt) {
  return dashPt ? { colour, widthPt, dashPt } : { colour, widthPt };
}

/** Returns the LineStyle of a single Stroke. */
export function defineSimpleStyle(colour, widthPt, dashPt) {
  return { strokes: [defineStroke(colour, widthPt, dashPt)] };
}

/** Returns a Stroke that repeats a motif, written as "fraction offset, fraction offset". */
export function defineMotif(colour, widthPt, periodPt, motifText) {
  const motif = motifText
    .split(", ")
    .map((pair) => pair.split(" ").map(Number));
  return { colour, widthPt, periodPt, motif };
}

/** Returns a Stroke with a perpendicular tick on its right in every period. */
export function defineTicks(colour, widthPt, periodPt, lengthPt) {
  return defineMotif(
    colour,
    widthPt,
    periodPt,
    `0 0, 0.5 0, 0.5 ${lengthPt}, 0.5 0, 1 0`,
  );
}

/** Returns a Hatch of parallel lines. */
export function defineHatch(colour, widthPt, angleDeg, spacingPt, options) {
  return { colour, widthPt, angleDeg, spacingPt, ...options };
}
