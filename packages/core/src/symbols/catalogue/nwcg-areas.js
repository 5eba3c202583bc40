import { GREEN, GREY, NEAR_BLACK, RED, YELLOW } from "../drawing/colours.js";
import { defineArea, defineCategory, UNCONFIRMED } from "./define-symbol.js";
import {
  defineHatch,
  defineSimpleStyle,
  defineStroke,
  FALLING_DEG,
  HORIZONTAL_DEG,
  RISING_DEG,
} from "./line-layers.js";

function defineTintedStyle(colour) {
  return {
    strokes: [defineStroke(colour, 2)],
    fillColour: colour,
    fillOpacity: 0.35,
  };
}

const EVENT_POLYGONS = defineCategory("NWCG", "Event Polygon", [
  defineArea(
    "nwcg-wildfire-daily-fire-perimeter",
    "Wildfire Daily Fire Perimeter",
    defineTintedStyle(RED),
  ),
  defineArea(
    "nwcg-prescribed-fire",
    "Prescribed Fire",
    defineTintedStyle("#F0A000"),
  ),
  defineArea("nwcg-hazard-polygon", "Hazard Area", {
    strokes: [defineStroke(GREY, 2.5)],
    hatches: [
      defineHatch(YELLOW, 2, RISING_DEG, 14),
      defineHatch(RED, 2, RISING_DEG, 14, { offsetPt: 7 }),
    ],
  }),
  defineArea("nwcg-other-polygon", "Other", defineSimpleStyle(GREY, 1.5)),
]);

const PERIMETER_HISTORY = defineCategory("NWCG", "Perimeter history", [
  defineArea(
    "nwcg-wildfire-final-fire-perimeter",
    "Wildfire Final Fire Perimeter",
    defineTintedStyle(RED),
    UNCONFIRMED,
  ),
]);

const INFRARED = defineCategory("NWCG", "IR", [
  defineArea(
    "nwcg-ir-heat-perimeter",
    "IR Heat Perimeter",
    defineSimpleStyle(RED, 2),
  ),
  defineArea("nwcg-ir-intense-heat", "IR Intense Heat", {
    strokes: [defineStroke(RED, 1.2)],
    hatches: [defineHatch(RED, 1.2, RISING_DEG, 6)],
  }),
  defineArea("nwcg-ir-scattered-heat", "IR Scattered Heat", {
    strokes: [defineStroke(RED, 2)],
    hatches: [defineHatch(RED, 2, HORIZONTAL_DEG, 9, { dashPt: [2, 14] })],
  }),
  defineArea("nwcg-area-covered-by-ir-flight", "Area Covered by IR Flight", {
    strokes: [defineStroke(GREEN, 2)],
    hatches: [defineHatch(GREEN, 1.2, HORIZONTAL_DEG, 8)],
  }),
  defineArea("nwcg-cloud-cover", "Cloud Cover", {
    strokes: [defineStroke(NEAR_BLACK, 1.5)],
    hatches: [
      defineHatch(NEAR_BLACK, 1, RISING_DEG, 9),
      defineHatch(NEAR_BLACK, 1, FALLING_DEG, 9),
    ],
  }),
]);

export const NWCG_AREAS = [
  ...EVENT_POLYGONS,
  ...PERIMETER_HISTORY,
  ...INFRARED,
];
