// Stamps are drawn in points around the origin. The line runs along x, and its right side is +y.
import {
  BLACK,
  MAGENTA,
  RED,
  VIOLET,
  WHITE,
  YELLOW,
  ORANGE,
} from "../drawing/colours.js";
import { drawText } from "../drawing/lettering.js";
import {
  mirrorPath,
  repeatRadially,
  traceArc,
  traceCircle,
  traceRectangle,
  traceRoundedSquare,
  traceSaltire,
  transformPath,
} from "../drawing/paths.js";
import { DOT_TRIANGLE_PATH } from "../drawing/pictograms.js";
import {
  fillPath,
  outlinePath,
  strokeBar,
  strokePath,
} from "../drawing/shapes.js";

const IGNITION_DISC = fillPath(traceCircle(8.5), WHITE);
const IGNITION_DOTS = fillPath(
  transformPath(DOT_TRIANGLE_PATH, { scale: 0.5 }),
  RED,
);

function defineStamp(sizePt, ...shapes) {
  return { sizePt, shapes, isUpright: false };
}

function defineUprightStamp(sizePt, ...shapes) {
  return { sizePt, shapes, isUpright: true };
}

function defineLetterStamps(prefix, colour) {
  const entries = [..."HMPR"].map((letter) => [
    `${prefix}-${letter.toLowerCase()}`,
    defineUprightStamp(
      16,
      drawText(letter, { height: 8, strokeWidth: 1.9, colour }),
    ),
  ]);
  return Object.fromEntries(entries);
}

/** The marks that line styles repeat, by `stampId`. An upright one does not turn with its line. */
export const STAMPS = {
  ...defineLetterStamps("completed", BLACK),
  ...defineLetterStamps("planned", MAGENTA),
  "action-disc": defineUprightStamp(18, fillPath(traceCircle(6.75), ORANGE)),
  arrowhead: defineStamp(26, fillPath("M9 0L-8 -9 -8 9Z")),
  "barred-dash": defineStamp(
    26,
    strokeBar("M-11 0L11 0", 2.5),
    strokeBar("M3.5 -5L3.5 5M7.5 -5L7.5 5", 1.7),
  ),
  "break-diamond": defineStamp(
    32,
    outlinePath("M0 -13L6.5 0 0 13 -6.5 0Z", BLACK, 1.6, YELLOW),
  ),
  "broken-ignition-ring": defineUprightStamp(
    22,
    IGNITION_DISC,
    strokeBar(repeatRadially(traceArc(8.5, 20, 100), 3), 1.5),
    IGNITION_DOTS,
  ),
  "chevron-pair": defineStamp(
    30,
    strokePath("M-12 6L-8 -6 -4 6M4 -6L8 6 12 -6", 1.5, MAGENTA),
  ),
  "closure-disc": defineUprightStamp(
    20,
    outlinePath(traceCircle(7.5), YELLOW, 1.3),
    strokeBar(traceSaltire(3.8), 2.6),
  ),
  "comb-tooth": defineStamp(
    26,
    strokeBar("M-5 0L5 0", 3),
    strokeBar("M0 0L0 10.5", 1.6),
  ),
  "completed-burnout-dot": defineStamp(26, fillPath(traceCircle(2.7, 0, 8))),
  "cross-and-dash": defineStamp(
    24,
    strokePath("M-8.5 -4.5L-0.5 4.5M-8.5 4.5L-0.5 -4.5M3.5 0L7.5 0", 1.9),
  ),
  "hazard-towers": defineUprightStamp(
    34,
    fillPath(mirrorPath("M2.5 7L8.5 -7 14.5 7Z"), YELLOW),
    strokePath(mirrorPath("M2.5 7L8.5 -7 14.5 7"), 1.6, VIOLET),
    fillPath(mirrorPath(traceCircle(2, 8.5, 4)), RED),
  ),
  "highlight-disc": defineUprightStamp(
    12,
    outlinePath(traceCircle(3.6), YELLOW, 1.1),
  ),
  "ignition-ring": defineUprightStamp(
    22,
    IGNITION_DISC,
    strokePath(traceCircle(8.5), 1.5),
    IGNITION_DOTS,
  ),
  "lattice-patch": defineStamp(
    18,
    strokePath(mirrorPath(traceSaltire(4.2, 2.3)), 1, MAGENTA),
  ),
  "levee-block": defineStamp(24, strokePath(traceRectangle(18, 7.5), 1.5)),
  "planned-burnout-dot": defineStamp(
    26,
    fillPath(traceCircle(2.7, 0, 8), MAGENTA),
  ),
  "planned-dot": defineUprightStamp(8, fillPath(traceRectangle(3, 3), MAGENTA)),
  "proposed-square": defineStamp(
    12,
    fillPath(traceRectangle(6.7, 6.7), MAGENTA),
  ),
  "red-cross": defineStamp(16, strokePath(traceSaltire(5), 2.4, RED)),
  "retardant-square": defineStamp(
    12,
    fillPath(traceRoundedSquare(8, 2), "#FF7F7F"),
  ),
  "retardant-text": defineUprightStamp(
    28,
    drawText("RET", { height: 8, strokeWidth: 1.7 }),
  ),
  "water-drop": defineUprightStamp(
    18,
    outlinePath(
      "M0 -7C1 -3.5 4 -1 4 2C4 7 -4 7 -4 2C-4 -1 -1 -3.5 0 -7Z",
      "#0070FF",
      0.9,
    ),
  ),
};
