// Point symbols are drawn on a 48-unit canvas centred on the origin, with y increasing downwards.
import { BLACK, WHITE } from "./colours.js";
import { drawText } from "./lettering.js";
import { traceCircle, traceRectangle } from "./paths.js";
import { outlinePath } from "./shapes.js";

const RING_RADIUS = 22;
const DIAMOND_SIDE = 24 * Math.SQRT2;
const DASHES_PER_FRAME = 12;

const LETTERING_BY_LETTER_COUNT = {
  1: { height: 20, strokeWidth: 3.6 },
  2: { height: 15.5, strokeWidth: 3.1, maxWidth: 27.5 },
  3: { height: 12, strokeWidth: 2.5, maxWidth: 31 },
  4: { height: 11, strokeWidth: 2.2, maxWidth: 32 },
};

export const DIAMOND_PATH = "M0 -24L24 0 0 24 -24 0Z";
export const TRIANGLE_PATH = "M0 -23L23 19 -23 19Z";
export const PENTAGON_PATH = "M0 -23L23 -6.3 14.2 20.7 -14.2 20.7 -23 -6.3Z";

/** Returns a ring that fills the canvas. */
export function drawRing(colour, { fill = WHITE, strokeWidth = 3 } = {}) {
  return outlinePath(traceCircle(RING_RADIUS), fill, strokeWidth, colour);
}

function dashFrame(frame, perimeter) {
  const period = perimeter / DASHES_PER_FRAME;
  return { ...frame, dash: [period * 0.6, period * 0.4] };
}

/** Returns a dashed ring, which marks a planned or unconfirmed feature. */
export function drawDashedRing(colour) {
  return dashFrame(drawRing(colour), 2 * Math.PI * RING_RADIUS);
}

export const CIRCLE = drawRing(BLACK);
export const DASHED_CIRCLE = drawDashedRing(BLACK);
export const SQUARE = outlinePath(traceRectangle(40, 40), WHITE, 3);
export const DIAMOND = outlinePath(DIAMOND_PATH, WHITE, 3);
// It starts part-way along a side, so that a dash is centred on each corner.
export const DASHED_DIAMOND = dashFrame(
  { ...DIAMOND, d: "M-2.4 -21.6L0 -24 24 0 0 24 -24 0Z" },
  4 * DIAMOND_SIDE,
);

/** Returns one to four capitals, sized to fit a frame. */
export function drawInitials(text, overrides) {
  return drawText(text, {
    ...LETTERING_BY_LETTER_COUNT[text.length],
    ...overrides,
  });
}

/** Returns the shapes of a circle that holds `text`. */
export function drawLetteredCircle(text, overrides) {
  return [CIRCLE, drawInitials(text, overrides)];
}
