import { BLACK, NEAR_BLACK, WHITE } from "../drawing/colours.js";
import { CIRCLE, DASHED_CIRCLE, DIAMOND } from "../drawing/frames.js";
import { transformPath } from "../drawing/paths.js";
import { BROADLEAF_TREE_PATH } from "../drawing/pictograms.js";
import { fillPath, strokeBar, strokePath } from "../drawing/shapes.js";
import {
  defineArea,
  defineCategory,
  defineLine,
  definePoint,
  varyByStatus,
} from "./define-symbol.js";
import { defineHatch, defineStroke, HORIZONTAL_DEG } from "./line-layers.js";

const WAVE_PATH =
  "M-12 7C-9 3.5 -7 10.5 -4 7C-1 3.5 1 10.5 4 7C7 3.5 9 10.5 12 7";
const COW_PATH =
  "M-17 -2.5L-13.5 -7.5 -14.5 -11 -11.5 -8.5 -9 -10 -8.5 -7 11 -7C14 -7 15.5 -5 15.5 -2L15.8 5 14.4 5 13.6 -2 13 11 10.3 11 9.3 4.5 7.5 6 5 4 -3.5 4 -4 11 -6.8 11 -7.8 2 -11 -1.5 -15.5 0Z";

function defineReportedPoint(code, name, pictogram) {
  return definePoint(
    code,
    name,
    varyByStatus({
      confirmed: [CIRCLE, ...pictogram],
      unconfirmed: [DASHED_CIRCLE, ...pictogram],
    }),
  );
}

function defineFloodedStyle(dashPt) {
  return {
    strokes: [defineStroke(NEAR_BLACK, 3.5, dashPt)],
    hatches: [defineHatch(NEAR_BLACK, 1.5, HORIZONTAL_DEG, 6)],
  };
}

export const AAHS_SES = defineCategory("AAHS", "SES", [
  defineReportedPoint("aahs-tree-down", "Tree Down", [
    fillPath(transformPath(BROADLEAF_TREE_PATH, { rotateDeg: 45 })),
  ]),
  definePoint("aahs-flood", "Flood", [
    DIAMOND,
    fillPath(
      "M-22 2C-17 3 -13 1 -11 -3.5C-8 3 -3 3 0 -3.5C3 3 8 3 11 -3.5C13 1 17 3 22 2L0 24Z",
    ),
  ]),
  defineReportedPoint(
    "aahs-flood-affected-property",
    "Flood Affected Property",
    [
      fillPath("M0 -16L13 -5 -13 -5Z"),
      strokeBar("M-8 -5L-8 3M8 -5L8 3", 2.4),
      strokePath(WAVE_PATH + transformPath(WAVE_PATH, { y: 5.5 }), 2.2),
    ],
  ),
  defineReportedPoint(
    "aahs-flood-affected-livestock",
    "Flood Affected Livestock",
    [fillPath(COW_PATH)],
  ),
  defineReportedPoint("aahs-flood-rescue-boat", "Flood Rescue Boat", [
    strokePath("M-16 -2L9 -2 9 6 -8 6Z", 2.2),
    fillPath(
      "M9 -8.5L16.5 -8.5 16.5 -3 14 -3 14 6 16.5 5 16.5 9.5 11.5 8.5 11.5 -3 9 -3Z",
    ),
  ]),
  defineReportedPoint(
    "aahs-storm-affected-property",
    "Storm Affected Property",
    [
      fillPath("M0 -15L15 -2 11 -2 11 12 -11 12 -11 -2 -15 -2Z"),
      strokeBar("M1.5 -16L-2.5 -6 3 -2 -2.5 5 1.5 13", 2.4, WHITE),
    ],
  ),

  defineLine("aahs-temporary-levee", "Temporary Levee", {
    stamp: { stampId: "levee-block", periodPt: 22 },
    summary: defineStroke(BLACK, 4, [19, 3]),
  }),

  defineArea(
    "aahs-flooded-area",
    "Flooded Area",
    varyByStatus({
      confirmed: defineFloodedStyle(),
      predicted: defineFloodedStyle([12, 5]),
      unconfirmed: defineFloodedStyle([12, 5]),
    }),
  ),
]);
