import { BLACK } from "./colours.js";

/**
 * @typedef {object} Shape
 * @property {string} d SVG path data.
 * @property {string} [fill]
 * @property {string} [stroke]
 * @property {number} [strokeWidth]
 * @property {number[]} [dash]
 * @property {"butt" | "round"} [lineCap]
 */

/** Returns a filled Shape. */
export function fillPath(d, fill = BLACK) {
  return { d, fill };
}

/** Returns a stroked Shape with round ends. */
export function strokePath(d, strokeWidth, stroke = BLACK) {
  return { d, stroke, strokeWidth, lineCap: "round" };
}

/** Returns a stroked Shape with square ends. */
export function strokeBar(d, strokeWidth, stroke = BLACK) {
  return { d, stroke, strokeWidth, lineCap: "butt" };
}

/** Returns a filled Shape with an outline. */
export function outlinePath(d, fill, strokeWidth, stroke = BLACK) {
  return { d, fill, stroke, strokeWidth, lineCap: "butt" };
}
