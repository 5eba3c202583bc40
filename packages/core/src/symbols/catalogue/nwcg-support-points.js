import { GREEN, GREY, NAVY, RED, WHITE } from "../drawing/colours.js";
import {
  DIAMOND_PATH,
  drawInitials,
  drawRing,
  PENTAGON_PATH,
} from "../drawing/frames.js";
import {
  mirrorPath,
  repeatRadially,
  traceArc,
  traceCircle,
  traceEllipse,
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
import { defineCategory, definePoint } from "./define-symbol.js";

const PLUM = "#3E1340";
const NAVY_DIAMOND = outlinePath(DIAMOND_PATH, NAVY, 2, NAVY);
const HEXAGON = fillPath(
  "M-23.5 0L-11.8 -20.4 11.8 -20.4 23.5 0 11.8 20.4 -11.8 20.4Z",
  GREY,
);
const PENTAGON = outlinePath(PENTAGON_PATH, GREEN, 1.4);
const PROPERTY_SQUARE = outlinePath(
  traceRoundedSquare(42, 8),
  WHITE,
  2.2,
  NAVY,
);
const EXCLAMATION_MARK = fillPath(
  `M-3.4 -14L3.4 -14 1.7 7 -1.7 7Z${traceCircle(3, 0, 13)}`,
  WHITE,
);
const STREAM_PATH = mirrorPath("M2.5 0C6 -4.5 9 3.5 14 -1");

const COMMUNICATIONS = defineCategory("NWCG", "Communications", [
  definePoint("nwcg-mobile-weather-unit", "Mobile Weather Unit", [
    NAVY_DIAMOND,
    strokePath(`${repeatRadially("M0 0L0 -13", 3)}M0 0L0 18`, 2.2, WHITE),
    fillPath(repeatRadially(traceCircle(3.8, 0, -13), 3), WHITE),
  ]),
  definePoint("nwcg-internet-access", "Internet Access", [
    NAVY_DIAMOND,
    strokePath(
      [8, 14, 20].map((radius) => traceArc(radius, -132, -48, 0, 10)).join(""),
      3,
      WHITE,
    ),
    fillPath(traceCircle(3.4, 0, 10), WHITE),
  ]),
  definePoint("nwcg-repeater", "Repeater", [
    NAVY_DIAMOND,
    strokeBar(mirrorPath(traceArc(12, -45, 45)), 4.4, WHITE),
    fillPath(traceCircle(5), WHITE),
  ]),
]);

const REFERENCE = defineCategory("NWCG", "Reference", [
  definePoint("nwcg-value-at-risk", "Value at Risk", [
    HEXAGON,
    EXCLAMATION_MARK,
  ]),
  definePoint("nwcg-landmark", "Landmark", [
    HEXAGON,
    fillPath(traceCircle(11), WHITE),
  ]),
  definePoint("nwcg-gate", "Gate", [
    HEXAGON,
    strokeBar(
      "M-11 -12L-11 12M11 -12L11 12M-11 -8L11 -8 -11 8 11 8",
      2.6,
      WHITE,
    ),
  ]),
  definePoint("nwcg-fire-station", "Fire Station", [
    HEXAGON,
    drawInitials("F", { height: 18, colour: WHITE, x: 0.5 }),
    strokeBar(mirrorPath("M8.5 -13L11.5 -18M8.5 13L11.5 18"), 2.4, WHITE),
  ]),
  definePoint("nwcg-bridge", "Bridge", [
    HEXAGON,
    strokePath(mirrorPath("M9.5 -13L5 -8.5 5 8.5 9.5 13"), 2.8, WHITE),
  ]),
  definePoint("nwcg-other", "Other", [HEXAGON]),
]);

const REPAIR = defineCategory("NWCG", "Repair", [
  definePoint("nwcg-repair-point", "Repair Point", [PENTAGON]),
  definePoint("nwcg-structure-wrap", "Structure Wrap", [
    PENTAGON,
    fillPath(
      "M0 -14L14 0 9 0 9 13 3 13 3 4 -3 4 -3 13 -9 13 -9 0 -14 0Z",
      WHITE,
    ),
  ]),
  definePoint("nwcg-stream-crossing", "Stream Crossing", [
    PENTAGON,
    strokeBar(
      [-6, 2, 10].map((y) => transformPath(STREAM_PATH, { y })).join(""),
      3,
      WHITE,
    ),
  ]),
  definePoint("nwcg-road-repair", "Road Repair", [
    PENTAGON,
    strokeBar(
      `${mirrorPath("M4.5 -13L11 16")}M0 -12L0 -6M0 -2L0 5M0 9L0 16`,
      3,
      WHITE,
    ),
  ]),
  definePoint(
    "nwcg-retardant-in-avoidance-area",
    "Retardant in Avoidance Area",
    [PENTAGON, strokeBar(transformPath(traceSaltire(9), { y: 1.5 }), 7, WHITE)],
  ),
  definePoint("nwcg-resource-location", "Resource Location", [
    PENTAGON,
    EXCLAMATION_MARK,
  ]),
  definePoint("nwcg-landing-or-log-deck", "Landing or Log Deck", [
    PENTAGON,
    fillPath(
      transformPath(DOT_TRIANGLE_PATH, { scale: 1.15, rotateDeg: -90, y: 2 }),
      WHITE,
    ),
  ]),
  definePoint("nwcg-slash-pile", "Slash Pile", [
    PENTAGON,
    strokeBar(`${mirrorPath("M-4.5 -14L11 15")}M0 -6L0 16`, 3, WHITE),
  ]),
  definePoint("nwcg-fence-cut-damaged", "Fence - Cut/Damaged", [
    PENTAGON,
    strokePath("M-10 -8L-10 13M-2 -8L-2 13M10 -8L10 13", 2.8, WHITE),
    strokeBar("M-14 -2L2 -2M6 -2L14 -2M-14 7L2 7M6 7L14 7", 2.2, WHITE),
  ]),
  definePoint("nwcg-invasive-plant", "Invasive Plant", [
    PENTAGON,
    fillPath("M11 -12C13 3 7 14 -7 12C-15 0 -4 -9 11 -12Z", WHITE),
    strokePath("M-10 16L-6.5 11", 2, WHITE),
    strokePath("M-6 10.5C-3 4 0 0 4 -4", 1.4, GREEN),
  ]),
  definePoint("nwcg-dozer-push", "Dozer Push", [
    PENTAGON,
    fillPath("M-5 -13L10 7C12 11 10 14 6 14L-5 14Z", WHITE),
  ]),
  definePoint("nwcg-culvert", "Culvert", [
    PENTAGON,
    strokeBar("M-15 6L-9 6C-9 -11 9 -11 9 6L15 6", 3.4, WHITE),
  ]),
  definePoint("nwcg-clean-up-area", "Clean Up Area", [
    PENTAGON,
    strokePath(
      "M-11 -7L11 -7M-4 -7L-3 -11 3 -11 4 -7M-9 -7L-7 15 7 15 9 -7M-2.8 -1L-2.4 10M2.8 -1L2.4 10",
      2.3,
      WHITE,
    ),
  ]),
]);

const INFRARED = defineCategory("NWCG", "IR", [
  definePoint("nwcg-ir-isolated-heat-source", "IR Isolated Heat Source", [
    fillPath(traceCircle(12), "#EF4036"),
  ]),
  definePoint("nwcg-possible-ir-heat-source", "Possible IR Heat Source", [
    outlinePath("M0 -17L10 0 0 17 -10 0Z", RED, 1.6),
  ]),
]);

const PROPERTY = defineCategory("NWCG", "Accountable Property", [
  definePoint("nwcg-pump", "Pump", [
    PROPERTY_SQUARE,
    drawInitials("P", { height: 24, strokeWidth: 5.5, colour: NAVY, x: 1 }),
  ]),
  definePoint("nwcg-water-tank", "Water Tank", [
    PROPERTY_SQUARE,
    strokePath(
      `${traceEllipse(14, 5, 0, -8)}M-14 -8L-14 8C-14 15 14 15 14 8L14 -8`,
      2.4,
      NAVY,
    ),
  ]),
  definePoint("nwcg-other-property", "Other Property", [
    PROPERTY_SQUARE,
    fillPath(traceCircle(10.5), NAVY),
  ]),
]);

const STRATEGIC_OPERATIONS = defineCategory("NWCG", "Strategic Operations", [
  definePoint("nwcg-strategic-action", "Strategic Action", [
    drawRing(PLUM, { strokeWidth: 4 }),
    fillPath(
      "M-6 -4L5 -5.5 1 10C0.7 12 3 11 5.5 8.5L6 10C1 17 -6.5 16 -5 10L-2 -1.5 -6.3 -2.3Z",
      PLUM,
    ),
    fillPath(traceCircle(3.5, 3, -11.5), PLUM),
  ]),
]);

export const NWCG_SUPPORT_POINTS = [
  ...COMMUNICATIONS,
  ...REFERENCE,
  ...REPAIR,
  ...INFRARED,
  ...PROPERTY,
  ...STRATEGIC_OPERATIONS,
];
