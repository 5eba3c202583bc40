import {
  BLACK,
  FIRE_EDGE_RED,
  MAGENTA,
  ORANGE,
  ROUTE_GREEN,
  VIOLET,
  WHITE,
  YELLOW,
} from "../drawing/colours.js";
import { defineCategory, defineLine, DIRECTIONAL } from "./define-symbol.js";
import {
  defineMotif,
  defineSimpleStyle,
  defineStroke,
  defineTicks,
} from "./line-layers.js";

const TAN = "#A88848";
const PLANNED_SUMMARY = defineStroke(MAGENTA, 2.5, [6, 5]);
const COMPLETED_SUMMARY = defineStroke(BLACK, 2.5);
const BURNOUT_MOTIF = "0 15, 0 3, 0 15, 1 15";
const UNCONTAINED_STROKES = [
  defineStroke(FIRE_EDGE_RED, 4),
  defineTicks(FIRE_EDGE_RED, 2, 16, 10),
];

function defineCompletedLetterLine(code, name, letter) {
  return defineLine(code, name, {
    strokes: [defineStroke(BLACK, 1.3)],
    stamp: { stampId: `completed-${letter}`, periodPt: 26 },
    summary: COMPLETED_SUMMARY,
  });
}

function definePlannedLine(code, name, stampId, periodPt = 26) {
  return defineLine(code, name, {
    stamp: { stampId, periodPt },
    summary: PLANNED_SUMMARY,
  });
}

function definePlannedLetterLine(code, name, letter) {
  const stamp = {
    stampId: `planned-${letter}`,
    alternateStampId: "planned-dot",
    periodPt: 13,
  };
  return defineLine(code, name, { stamp, summary: PLANNED_SUMMARY });
}

const FIRE = defineCategory("NWCG", "Fire", [
  defineLine(
    "nwcg-uncontained-fire-edge",
    "Uncontained Fire Edge",
    { strokes: UNCONTAINED_STROKES },
    DIRECTIONAL,
  ),
  defineLine(
    "nwcg-contained-fire-edge",
    "Contained Fire Edge",
    defineSimpleStyle(BLACK, 4),
  ),
  defineLine(
    "nwcg-fire-edge-field-collection",
    "Fire Edge (Field Collection)",
    { strokes: [...UNCONTAINED_STROKES, defineStroke(WHITE, 2, [5, 5])] },
    DIRECTIONAL,
  ),
]);

const COMPLETED = defineCategory("NWCG", "Ops Completed", [
  defineLine("nwcg-completed-dozer-line", "Completed Dozer Line", {
    strokes: [
      defineMotif(
        BLACK,
        0.9,
        5.5,
        "-0.25 -4.5, 1.25 4.5, 0.5 0, -0.25 4.5, 1.25 -4.5, 1 -3",
      ),
    ],
    summary: COMPLETED_SUMMARY,
  }),
  defineCompletedLetterLine(
    "nwcg-completed-hand-line",
    "Completed Hand Line",
    "h",
  ),
  defineLine(
    "nwcg-completed-burnout",
    "Completed Burnout",
    {
      strokes: [defineMotif(BLACK, 2, 15, BURNOUT_MOTIF)],
      stamp: { stampId: "completed-burnout-dot", periodPt: 15 },
    },
    DIRECTIONAL,
  ),
  defineLine("nwcg-completed-fuel-break", "Completed Fuel Break", {
    strokes: [defineMotif(BLACK, 1.3, 8, "0 6.5, 0.5 -6.5, 1 6.5")],
    summary: COMPLETED_SUMMARY,
  }),
  defineCompletedLetterLine(
    "nwcg-completed-mixed-construction-line",
    "Completed Mixed Construction Line",
    "m",
  ),
  defineCompletedLetterLine(
    "nwcg-completed-plow-line",
    "Completed Plow Line",
    "p",
  ),
  defineCompletedLetterLine(
    "nwcg-completed-road-as-line",
    "Completed Road as Line",
    "r",
  ),
  defineLine("nwcg-hoselay", "Hoselay", {
    strokes: [defineStroke(BLACK, 1.3)],
    stamp: { stampId: "water-drop", periodPt: 35 },
  }),
]);

const PLANNED = defineCategory("NWCG", "Planning", [
  definePlannedLine(
    "nwcg-planned-dozer-line",
    "Planned Dozer Line",
    "lattice-patch",
    20,
  ),
  definePlannedLetterLine("nwcg-planned-hand-line", "Planned Hand Line", "h"),
  defineLine(
    "nwcg-planned-burnout",
    "Planned Burnout",
    {
      strokes: [
        defineMotif(MAGENTA, 2, 30, "0 15, 0.25 15, 0.25 3, 0.25 15, 1 15"),
      ],
      stamp: { stampId: "planned-burnout-dot", periodPt: 30 },
      summary: PLANNED_SUMMARY,
    },
    DIRECTIONAL,
  ),
  definePlannedLine(
    "nwcg-planned-fuel-break",
    "Planned Fuel Break",
    "chevron-pair",
    32,
  ),
  definePlannedLetterLine(
    "nwcg-planned-mixed-construction-line",
    "Planned Mixed Construction Line",
    "m",
  ),
  definePlannedLetterLine("nwcg-planned-plow-line", "Planned Plow Line", "p"),
  definePlannedLetterLine(
    "nwcg-planned-road-as-line",
    "Planned Road as Line",
    "r",
  ),
  definePlannedLine(
    "nwcg-proposed-line",
    "Proposed Line",
    "proposed-square",
    18,
  ),
]);

const SAFETY = defineCategory("NWCG", "Safety", [
  defineLine("nwcg-escape-route", "Escape Route", {
    strokes: [
      defineStroke(ROUTE_GREEN, 2),
      defineStroke(ROUTE_GREEN, 8, [8, 10]),
    ],
  }),
]);

const AIR_OPERATIONS = defineCategory("NWCG", "Air Ops", [
  defineLine("nwcg-aerial-hazard-line", "Aerial Hazard", {
    strokes: [defineStroke(VIOLET, 2)],
    stamp: { stampId: "hazard-towers", periodPt: 60 },
  }),
  defineLine(
    "nwcg-aviation-route",
    "Aviation Route",
    defineSimpleStyle(VIOLET, 4, [4, 4]),
  ),
  defineLine("nwcg-retardant-drop", "Retardant Drop", {
    strokes: [defineStroke(VIOLET, 2)],
    stamp: { stampId: "retardant-square", periodPt: 30, placement: "ends" },
  }),
  defineLine(
    "nwcg-temporary-flight-restriction",
    "Temporary Flight Restriction",
    defineSimpleStyle("#7AB6F5", 7, [20, 14]),
  ),
]);

const REFERENCE = defineCategory("NWCG", "Reference", [
  defineLine("nwcg-access-route", "Access Route", {
    strokes: [defineStroke(BLACK, 4.2, [8, 3]), defineStroke("#55FF00", 2.6)],
    summary: defineStroke("#55FF00", 2.6),
  }),
  defineLine("nwcg-break-line", "Break Line", {
    strokes: [
      defineStroke(YELLOW, 8),
      defineStroke(BLACK, 6, [8, 4, 4, 4, 4, 4]),
    ],
    stamp: { stampId: "break-diamond", placement: "ends" },
  }),
  defineLine("nwcg-fence", "Fence", defineSimpleStyle("#CC0017", 1.5, [8, 2])),
  defineLine("nwcg-highlighted-feature", "Highlighted Feature", {
    strokes: [defineStroke(BLACK, 2, [4.5, 5])],
    stamp: { stampId: "highlight-disc", periodPt: 38 },
  }),
  defineLine("nwcg-management-action-point", "Management Action Point", {
    strokes: [defineStroke(BLACK, 5), defineStroke(ORANGE, 3)],
    stamp: { stampId: "action-disc", placement: "ends" },
    summary: defineStroke(ORANGE, 3),
  }),
  defineLine(
    "nwcg-other-line",
    "Other",
    defineSimpleStyle("#6E6E6E", 2, [6, 3, 3, 3]),
  ),
]);

const REPAIR = defineCategory("NWCG", "Repair", [
  defineLine("nwcg-repair-line", "Repair Line", defineSimpleStyle(TAN, 4)),
  defineLine(
    "nwcg-road-repair-line",
    "Road Repair",
    defineSimpleStyle(TAN, 4, [7, 3]),
  ),
]);

export const NWCG_LINES = [
  ...FIRE,
  ...COMPLETED,
  ...PLANNED,
  ...SAFETY,
  ...AIR_OPERATIONS,
  ...REFERENCE,
  ...REPAIR,
];
