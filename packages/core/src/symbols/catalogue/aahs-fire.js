import {
  BLACK,
  BLUE,
  NAVY,
  NEAR_BLACK,
  RED,
  WHITE,
  YELLOW,
} from "../drawing/colours.js";
import {
  CIRCLE,
  DIAMOND,
  drawDashedRing,
  drawInitials,
  drawLetteredCircle,
  drawRing,
} from "../drawing/frames.js";
import { drawText } from "../drawing/lettering.js";
import { traceCircle, traceRectangle, traceSaltire } from "../drawing/paths.js";
import { ASTERISK_PATH, drawRadioMast } from "../drawing/pictograms.js";
import {
  fillPath,
  outlinePath,
  strokeBar,
  strokePath,
} from "../drawing/shapes.js";
import {
  defineArea,
  defineCategory,
  defineLine,
  definePoint,
  DIRECTIONAL,
  ROTATABLE_ARROW,
  varyByStatus,
} from "./define-symbol.js";
import {
  defineHatch,
  defineMotif,
  defineSimpleStyle,
  defineStroke,
  defineTicks,
  FALLING_DEG,
  RISING_DEG,
} from "./line-layers.js";

const FLAME_PATH =
  "M0 12.5C-7 12.5 -10.5 6 -11 -1.5C-9.5 0 -8.5 1 -7 1.5C-8 -3 -7.5 -6 -5.5 -9.5C-5 -7 -4.3 -5.3 -3 -4C-3.2 -8.5 -2 -12 0.8 -15.5C0.8 -11 3 -8.5 3.3 -4C4.8 -5.3 5.7 -7 6 -9C8 -5.5 8 -2.5 7 1.5C8.5 1 9.8 0 11 -1.5C10.5 6 7 12.5 0 12.5Z";
const ORIGIN_CROSS = strokeBar(traceSaltire(10.5), 4.5, RED);
const PLANNED_SUMMARY = defineStroke(BLACK, 2, [6, 5]);
const COMPLETED_SUMMARY = defineStroke(BLACK, 3);

/** The agency set draws its back burn this way too. */
export const BACK_BURN_STYLES = varyByStatus({
  planned: {
    stamp: { stampId: "comb-tooth", periodPt: 15 },
    summary: PLANNED_SUMMARY,
  },
  completed: {
    strokes: [defineStroke(BLACK, 3), defineTicks(BLACK, 1.5, 7, 10.5)],
  },
});

/** The agency set draws its control line this way too. */
export const CONTROL_LINE_STYLES = varyByStatus({
  planned: {
    stamp: { stampId: "cross-and-dash", periodPt: 20 },
    summary: PLANNED_SUMMARY,
  },
  completed: {
    strokes: [defineMotif(BLACK, 1.8, 9, "0 -5, 1 5, 0.5 0, 0 5, 1 -5")],
    summary: COMPLETED_SUMMARY,
  },
});

/** The agency set draws its machine cut track this way too. */
export const MACHINE_CUT_TRACK_STYLE = {
  stamp: { stampId: "barred-dash", periodPt: 26 },
  summary: defineStroke(BLACK, 2.5, [22, 4]),
};

/** Returns a letter followed by an arrow that points right. */
export function drawLetteredArrow(letter, colour) {
  return [
    drawText(letter, {
      height: 17,
      strokeWidth: 3.4,
      maxWidth: 14,
      colour,
      x: -16,
    }),
    strokeBar("M-5 0L14 0", 4.5, colour),
    fillPath("M24 0L7 -10 11.5 0 7 10Z", colour),
  ];
}

function drawFlame(colour) {
  return [DIAMOND, outlinePath(FLAME_PATH, colour, 1.1)];
}

function defineBurntStyle(angleDeg, fillOpacity) {
  return {
    fillColour: NEAR_BLACK,
    fillOpacity,
    hatches: [defineHatch(NEAR_BLACK, 0.8, angleDeg, 9)],
  };
}

export const AAHS_FIRE = defineCategory("AAHS", "Fire", [
  definePoint("aahs-spot-fire", "Spot Fire", [
    drawRing(RED),
    strokeBar(ASTERISK_PATH, 4.6, RED),
  ]),
  definePoint("aahs-hot-spot", "Fire Hot Spot", [
    fillPath(traceCircle(16), RED),
  ]),
  definePoint(
    "aahs-fire-origin",
    "Fire - Point of Origin",
    varyByStatus({
      confirmed: [drawRing(RED), ORIGIN_CROSS],
      unconfirmed: [drawDashedRing(RED), ORIGIN_CROSS],
    }),
  ),
  definePoint(
    "aahs-fire-direction",
    "Fire Direction",
    drawLetteredArrow("F", RED),
    ROTATABLE_ARROW,
  ),
  definePoint("aahs-water-point", "Water Point", [
    drawRing(BLACK, { strokeWidth: 4.4 }),
    drawInitials("W", { strokeWidth: 4.4, y: 1 }),
  ]),
  definePoint(
    "aahs-water-point-helicopter",
    "Water Point Helicopter",
    drawLetteredCircle("WH"),
  ),
  definePoint(
    "aahs-water-point-vehicle",
    "Water Point Vehicle",
    drawLetteredCircle("WV"),
  ),
  definePoint("aahs-hydrant", "Hydrant", [fillPath(traceCircle(8), NAVY)]),
  definePoint("aahs-plant-machinery", "Plant Machinery", [
    CIRCLE,
    fillPath("M-13 2.5L-13 -11 -3 -11 -2 -4 2 -4 2 -9 4 -9 4 -4 7 -4 7 2.5Z"),
    fillPath(traceRectangle(5.5, 4.5, -8, -6.5), WHITE),
    strokePath("M-11 7L4.5 7", 6.5),
    fillPath(
      [-11, -5.8, -0.7, 4.5].map((x) => traceCircle(1.3, x, 7)).join(""),
      WHITE,
    ),
    strokeBar("M6 0L12 3", 2.2),
    fillPath("M11 -4L14.5 -4C13 1 14 6 16.5 10L11 10Z"),
  ]),
  definePoint(
    "aahs-remote-access-fire-team",
    "Remote Access Fire Team",
    drawLetteredCircle("RAFT"),
  ),
  definePoint(
    "aahs-portable-communications",
    "Portable Communications Installation",
    [CIRCLE, drawRadioMast(1)],
  ),
  definePoint(
    "aahs-fire-emergency-warning",
    "Fire - Emergency Warning",
    drawFlame(RED),
  ),
  definePoint(
    "aahs-fire-watch-and-act",
    "Fire - Watch and Act",
    drawFlame(YELLOW),
  ),
  definePoint("aahs-fire-advice", "Fire - Advice", drawFlame(BLUE)),

  defineLine(
    "aahs-fire-edge",
    "Fire Edge",
    varyByStatus({
      active: defineSimpleStyle(RED, 5, [4.5, 2.5]),
      predicted: defineSimpleStyle(RED, 3, [12, 7]),
      contained: defineSimpleStyle(RED, 3),
    }),
  ),
  defineLine(
    "aahs-fire-control-line",
    "Fire Control Line",
    CONTROL_LINE_STYLES,
  ),
  defineLine("aahs-back-burn", "Back Burn", BACK_BURN_STYLES, DIRECTIONAL),
  defineLine(
    "aahs-machine-cut-track",
    "Machine Cut Track",
    MACHINE_CUT_TRACK_STYLE,
  ),
  defineLine(
    "aahs-aerial-ignition",
    "Aerial Ignition",
    varyByStatus({
      planned: {
        stamp: { stampId: "broken-ignition-ring", periodPt: 22 },
        summary: PLANNED_SUMMARY,
      },
      completed: {
        stamp: { stampId: "ignition-ring", periodPt: 22 },
        summary: COMPLETED_SUMMARY,
      },
    }),
  ),

  defineArea(
    "aahs-burnt-area",
    "Burnt Area",
    varyByStatus({
      current: defineBurntStyle(RISING_DEG, 0.22),
      previous: defineBurntStyle(FALLING_DEG, 0.08),
    }),
  ),
]);
