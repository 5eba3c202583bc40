/**
 * A run of a formatted coordinate. Joining the `text` of all parts gives the whole coordinate.
 *
 * @typedef {object} CoordinatePart
 * @property {string} text
 * @property {boolean} emphasis True for the six figures that are read over the radio.
 * @property {boolean} isPrefix True for the grid name, zone and square before the figures.
 */

/** Returns a `CoordinatePart`. */
export function createPart(text, { emphasis = false, isPrefix = false } = {}) {
  return { text, emphasis, isPrefix };
}

/** Joins `CoordinatePart`s into text. */
export function joinParts(parts) {
  return parts.map(({ text }) => text).join("");
}
