import { BLACK, BLUE, GREY, RED, YELLOW } from "../drawing/colours.js";
import { drawLetteredCircle, TRIANGLE_PATH } from "../drawing/frames.js";
import { transformPath } from "../drawing/paths.js";
import {
  ASTERISK_PATH,
  BROADLEAF_TREE_PATH,
  DOT_TRIANGLE_PATH,
} from "../drawing/pictograms.js";
import { fillPath, outlinePath, strokePath } from "../drawing/shapes.js";
import {
  BACK_BURN_STYLES,
  CONTROL_LINE_STYLES,
  drawLetteredArrow,
  MACHINE_CUT_TRACK_STYLE,
} from "./aahs-fire.js";
import {
  defineArea,
  defineCategory,
  defineLine,
  definePoint,
  DIRECTIONAL,
  ROTATABLE_ARROW,
  UNCONFIRMED,
  varyByStatus,
} from "./define-symbol.js";
import { defineHatch, defineSimpleStyle, VERTICAL_DEG } from "./line-layers.js";

const STAR_PATH =
  "M0 -23L5.4 -7.4 21.9 -7.1 8.7 2.8 13.5 18.6 0 9.2 -13.5 18.6 -8.7 2.8 -21.9 -7.1 -5.4 -7.4Z";
const WARNING_TRIANGLE = outlinePath(TRIANGLE_PATH, YELLOW, 3);
const SMALL_TREE = fillPath(
  transformPath(BROADLEAF_TREE_PATH, { scale: 0.72, y: 4.5 }),
);

function defineHandToolStyle(dashPt) {
  return {
    ...defineSimpleStyle(BLACK, 2, dashPt),
    stamp: { stampId: "completed-h", periodPt: 36 },
  };
}

function defineRetardantStyle(dashPt) {
  return {
    ...defineSimpleStyle("#FF7FB2", 6, dashPt),
    stamp: { stampId: "retardant-text", periodPt: 80 },
  };
}

const FIRE = defineCategory("agency", "Fire", [
  definePoint("agency-spot-fire", "Spot Fire", [
    strokePath(transformPath(ASTERISK_PATH, { scale: 1.3 }), 3, RED),
  ]),
  definePoint("agency-hot-spot", "Hot Spot", [fillPath(STAR_PATH, RED)]),
  definePoint(
    "agency-fire-origin",
    "Fire Origin",
    drawLetteredCircle("X", { height: 23, strokeWidth: 5 }),
  ),
  definePoint(
    "agency-fire-direction",
    "Fire Direction",
    [strokePath("M-22 0L22 0M10 -10L22 0 10 10", 4)],
    ROTATABLE_ARROW,
  ),
  definePoint(
    "agency-wind-direction",
    "Wind Direction",
    drawLetteredArrow("W", BLUE),
    { ...ROTATABLE_ARROW, ...UNCONFIRMED },
  ),
  defineLine(
    "agency-active-fire-edge",
    "Active Fire Edge",
    defineSimpleStyle(RED, 3),
  ),
  defineLine(
    "agency-fire-boundary",
    "Fire Boundary",
    defineSimpleStyle(BLACK, 5),
  ),
  defineLine(
    "agency-predicted-fire-edge",
    "Predicted Fire Edge",
    defineSimpleStyle(BLACK, 5, [14, 9]),
  ),
  defineArea("agency-burnt-area", "Burnt Area", {
    fillColour: GREY,
    fillOpacity: 0.15,
    hatches: [defineHatch(GREY, 1.5, VERTICAL_DEG, 7)],
  }),
]);

const SAFETY = defineCategory("agency", "Safety", [
  definePoint(
    "agency-hazardous-tree",
    "Hazardous Tree",
    varyByStatus({
      active: [WARNING_TRIANGLE, SMALL_TREE],
      completed: [
        outlinePath(TRIANGLE_PATH, "#C8C8C8", 3),
        SMALL_TREE,
        strokePath("M-20 21L19 -13", 3.6),
      ],
    }),
    UNCONFIRMED,
  ),
  definePoint(
    "agency-powerline-down",
    "Powerline Down",
    [WARNING_TRIANGLE, fillPath("M2.5 -11L-7 5 -1 5 -3.5 16 7.5 0 1.3 0Z")],
    UNCONFIRMED,
  ),
]);

// The legend's back burn and control line read as other things in AAHS, so both take the AAHS drawings.
const TACTICS = defineCategory("agency", "Tactics", [
  definePoint("agency-aerial-ignition", "Aerial Ignition - Proposed", [
    fillPath(transformPath(DOT_TRIANGLE_PATH, { scale: 1.7, x: -2 }), RED),
  ]),
  defineLine("agency-control-line", "Control Line", CONTROL_LINE_STYLES),
  defineLine("agency-backburn", "Backburn", BACK_BURN_STYLES, DIRECTIONAL),
  defineLine(
    "agency-machine-cut-track",
    "Machine Cut Track",
    MACHINE_CUT_TRACK_STYLE,
  ),
  defineLine(
    "agency-hand-tool-line",
    "Hand Tool Line",
    varyByStatus({
      planned: defineHandToolStyle([8, 6]),
      completed: defineHandToolStyle(),
    }),
    UNCONFIRMED,
  ),
  defineLine(
    "agency-retardant-line",
    "Retardant Line",
    varyByStatus({
      planned: defineRetardantStyle([12, 8]),
      completed: defineRetardantStyle(),
    }),
    UNCONFIRMED,
  ),
]);

export const AGENCY_FIRE = [...FIRE, ...SAFETY, ...TACTICS];
