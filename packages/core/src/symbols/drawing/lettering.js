import { BLACK } from "./colours.js";
import { transformPath } from "./paths.js";
import { strokePath } from "./shapes.js";

const GLYPH_HEIGHT = 10;

// Each glyph is its width and its centre line. Lettering is drawn as strokes so that a symbol looks
// the same in every renderer, with no font to load or embed.
const GLYPHS = {
  A: [7.6, "M0 10L3.8 0 7.6 10M1.3 7L6.3 7"],
  B: [
    6.3,
    "M0 4.8L3.3 4.8C6.7 4.8 6.7 0 3.3 0L0 0 0 10 3.5 10C7.2 10 7.2 4.8 3.3 4.8",
  ],
  C: [
    7.2,
    "M7.2 2C6.6 0.6 5.4 0 3.9 0C1.2 0 0 2 0 5C0 8 1.2 10 3.9 10C5.4 10 6.6 9.4 7.2 8",
  ],
  D: [7, "M0 0L2.8 0C5.8 0 7 2 7 5C7 8 5.8 10 2.8 10L0 10Z"],
  E: [5.6, "M5.6 0L0 0 0 10 5.6 10M0 4.9L5 4.9"],
  F: [5.5, "M5.5 0L0 0 0 10M0 5L4.9 5"],
  H: [6.8, "M0 0L0 10M6.8 0L6.8 10M0 5L6.8 5"],
  I: [0, "M0 0L0 10"],
  L: [5.2, "M0 0L0 10 5.2 10"],
  M: [8.6, "M0 10L0 0 4.3 7.5 8.6 0 8.6 10"],
  O: [
    7.8,
    "M3.9 0C6.6 0 7.8 2 7.8 5C7.8 8 6.6 10 3.9 10C1.2 10 0 8 0 5C0 2 1.2 0 3.9 0Z",
  ],
  P: [6.2, "M0 10L0 0 3.2 0C7.2 0 7.2 5.7 3.2 5.7L0 5.7"],
  R: [6.4, "M0 10L0 0 3.2 0C7.1 0 7.1 5.5 3.2 5.5L0 5.5M3.5 5.5L6.4 10"],
  S: [
    6.4,
    "M6.1 1.8C5.6 0.5 4.5 0 3.2 0C1.4 0 0.3 1 0.3 2.5C0.3 5.9 6.4 3.9 6.4 7.4C6.4 9 5.1 10 3.2 10C1.7 10 0.4 9.4 0 8",
  ],
  T: [7, "M0 0L7 0M3.5 0L3.5 10"],
  U: [6.8, "M0 0L0 6.4C0 11.2 6.8 11.2 6.8 6.4L6.8 0"],
  V: [7.4, "M0 0L3.7 10 7.4 0"],
  W: [11, "M0 0L2.6 10 5.5 1.5 8.4 10 11 0"],
  X: [7.4, "M0 0L7.4 10M7.4 0L0 10"],
  Z: [6.4, "M0.2 0L6.3 0 0 10 6.4 10"],
};

/** Returns capitals as one Shape centred on `x`, `y`, condensed if they would exceed `maxWidth`. */
export function drawText(
  text,
  { height, strokeWidth, maxWidth = Infinity, colour = BLACK, x = 0, y = 0 },
) {
  const glyphs = [...text].map((letter) => GLYPHS[letter]);
  const gap = strokeWidth * 1.65;
  const totalGap = gap * (glyphs.length - 1);
  const totalGlyphWidth = glyphs.reduce((sum, [width]) => sum + width, 0);
  const scale = height / GLYPH_HEIGHT;
  const scaleX = Math.min(scale, (maxWidth - totalGap) / totalGlyphWidth);

  let left = x - (totalGlyphWidth * scaleX + totalGap) / 2;
  let d = "";
  for (const [width, glyphPath] of glyphs) {
    d += transformPath(glyphPath, {
      scale,
      scaleX,
      x: left,
      y: y - height / 2,
    });
    left += width * scaleX + gap;
  }
  return strokePath(d, strokeWidth, colour);
}
