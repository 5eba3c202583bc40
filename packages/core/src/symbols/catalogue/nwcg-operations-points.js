import { BLACK, BLUE, PURPLE, RED, WHITE, YELLOW } from "../drawing/colours.js";
import { drawInitials, drawRing, TRIANGLE_PATH } from "../drawing/frames.js";
import {
  mirrorPath,
  repeatRadially,
  traceArc,
  traceCircle,
  traceEllipse,
  traceRectangle,
  traceRoundedSquare,
  traceSaltire,
  transformPath,
} from "../drawing/paths.js";
import { AEROPLANE_PATH } from "../drawing/pictograms.js";
import {
  fillPath,
  outlinePath,
  strokeBar,
  strokePath,
} from "../drawing/shapes.js";
import { defineCategory, definePoint, ROTATABLE } from "./define-symbol.js";

const RING_INNER_RADIUS = 20.6;
const PURPLE_RING = drawRing(PURPLE);
const SQUARE_PATH = traceRoundedSquare(42, 2.5);
const BLUE_SQUARE = fillPath(SQUARE_PATH, BLUE);
const HAZARD_TRIANGLE = outlinePath(TRIANGLE_PATH, YELLOW, 3, RED);
const WATER = fillPath(
  `${traceArc(RING_INNER_RADIUS, 0, 180)}C-18 4 -14 4 -11 0C-8 4 -3 4 0 0C3 4 8 4 11 0C14 4 18 4 20.6 0Z`,
  BLUE,
);

const SAFETY = defineCategory("NWCG", "Safety", [
  definePoint("nwcg-hazard", "Hazard", [
    HAZARD_TRIANGLE,
    fillPath(`M-2.6 -9L2.6 -9 1.6 7 -1.6 7Z${traceCircle(2.6, 0, 12)}`),
  ]),
  definePoint("nwcg-hazard-tree", "Hazard Tree", [
    HAZARD_TRIANGLE,
    fillPath(
      "M0 -13L4.5 -5 2.3 -5 7 2 3.8 2 10 10 1.7 10 1.7 16 -1.7 16 -1.7 10 -10 10 -3.8 2 -7 2 -2.3 -5 -4.5 -5Z",
    ),
  ]),
  definePoint("nwcg-safety-zone", "Safety Zone", [
    outlinePath(TRIANGLE_PATH, YELLOW, 3),
    drawInitials("S", { height: 18, strokeWidth: 3, y: 4 }),
  ]),
]);

const FIRE = defineCategory("NWCG", "Fire", [
  definePoint("nwcg-hot-spot-spot-fire", "Hot Spot - Spot Fire", [
    drawRing(RED),
    fillPath(traceCircle(9), RED),
  ]),
  definePoint("nwcg-fire-origin", "Fire Origin", [
    drawRing(RED),
    strokeBar(traceSaltire(15.5), 3.6, RED),
  ]),
]);

const OPERATIONS = defineCategory("NWCG", "Ops", [
  definePoint("nwcg-lookout", "Lookout", [
    fillPath(SQUARE_PATH),
    fillPath(
      mirrorPath(
        `M3.5 -10L11 -10 16 9 16 15 4.5 15 3.5 0Z${traceRectangle(6, 4, 7, -13.5)}`,
      ),
      WHITE,
    ),
    fillPath(traceRectangle(4.4, 9, 0, -4), WHITE),
  ]),
]);

const ASSIGNMENT_BREAKS = defineCategory("NWCG", "Assignment Break", [
  definePoint(
    "nwcg-division-break",
    "Division Break",
    [strokeBar(mirrorPath("M16 -22C1 -10 1 10 16 22"), 4.5)],
    ROTATABLE,
  ),
  definePoint(
    "nwcg-branch-break",
    "Branch Break",
    [strokeBar(mirrorPath("M18 -21L5.5 -21 5.5 21 18 21"), 4)],
    ROTATABLE,
  ),
  definePoint(
    "nwcg-zone-break",
    "Zone Break",
    [
      strokeBar("M0 -17L0 17", 5),
      fillPath(repeatRadially(traceEllipse(12.5, 5.5, 0, 17.5), 2)),
    ],
    ROTATABLE,
  ),
]);

const AIR_OPERATIONS = defineCategory("NWCG", "Air Ops", [
  definePoint("nwcg-helispot", "Helispot", [fillPath(traceCircle(22), PURPLE)]),
  definePoint("nwcg-helibase", "Helibase", [
    PURPLE_RING,
    drawInitials("H", { height: 23, colour: PURPLE }),
  ]),
  definePoint("nwcg-aerial-hazard", "Aerial Hazard", [
    drawRing(PURPLE, { fill: YELLOW }),
    strokeBar("M-14 16L0 -19 14 16", 3.6, PURPLE),
    fillPath(traceCircle(5.5, 0, 11.5), RED),
  ]),
  definePoint("nwcg-airstrip-or-airport", "Airstrip or Airport", [
    PURPLE_RING,
    fillPath(
      transformPath(AEROPLANE_PATH, { scale: 1.1, rotateDeg: -45 }),
      PURPLE,
    ),
  ]),
  definePoint("nwcg-aviation-check-point", "Aviation Check Point", [
    PURPLE_RING,
    fillPath(
      "M-12 2L-7 -0.5 -4 7C1 -2 7 -9 14 -13C7 -5 1 4 -3 15L-6.5 15Z",
      PURPLE,
    ),
  ]),
  definePoint("nwcg-mobile-retardant-base", "Mobile Retardant Base", [
    PURPLE_RING,
    fillPath(`${traceArc(RING_INNER_RADIUS, 0, 180)}Z`, RED),
  ]),
  definePoint("nwcg-sling-site", "Sling Site", [
    PURPLE_RING,
    fillPath(`${traceArc(22, 22, 158)}Z`, PURPLE),
    strokeBar("M-11 9L0 -20 11 9", 2.4, PURPLE),
  ]),
  definePoint("nwcg-unimproved-landing-area", "Unimproved Landing Area", [
    PURPLE_RING,
    drawInitials("U", { height: 23, colour: PURPLE }),
  ]),
  definePoint("nwcg-uas-launch-and-recovery", "UAS Launch and Recovery", [
    PURPLE_RING,
    strokePath(
      repeatRadially("M0 0C5 -9 8 -19 13.5 -13.5C19 -8 9 -5 0 0Z", 4),
      2.6,
      PURPLE,
    ),
    fillPath(traceCircle(6), PURPLE),
  ]),
]);

const LOGISTICS = defineCategory("NWCG", "Logistics", [
  definePoint("nwcg-drop-point", "Drop Point", [BLUE_SQUARE]),
  definePoint("nwcg-medical", "Medical", [
    BLUE_SQUARE,
    strokeBar("M-15 0L15 0M0 -15L0 15", 8, WHITE),
  ]),
  definePoint("nwcg-incident-command-post", "Incident Command Post", [
    BLUE_SQUARE,
    fillPath("M-18 -18L17 -18 -18 17Z", WHITE),
  ]),
  definePoint("nwcg-closure", "Closure", [
    BLUE_SQUARE,
    strokeBar(traceSaltire(11), 8, WHITE),
  ]),
  definePoint("nwcg-camp", "Camp", [
    BLUE_SQUARE,
    strokePath("M5 -15L-13 14 13 14 -5 -15", 3.4, WHITE),
  ]),
  definePoint("nwcg-staging-area", "Staging Area", [
    BLUE_SQUARE,
    drawInitials("S", { height: 27, colour: WHITE }),
  ]),
]);

const WATER_SOURCES = defineCategory("NWCG", "Water", [
  definePoint("nwcg-dip-site", "Dip Site", [PURPLE_RING, WATER]),
  definePoint("nwcg-draft-site", "Draft Site", [
    drawRing(BLACK),
    WATER,
    strokeBar("M-19.5 -9L4 -9 4 14", 5),
  ]),
  definePoint("nwcg-hydrant", "Hydrant", [
    drawRing(BLACK),
    fillPath("M-6 13L-6 -9C-6 -16 6 -16 6 -9L6 13Z", BLUE),
    strokeBar("M-8.5 -8L8.5 -8M-9 14L9 14M0 -17L0 -13", 2.8, BLUE),
    strokeBar("M-10.5 -0.5L10.5 -0.5", 5, BLUE),
    strokePath(traceCircle(2.8, 0, -0.5), 1.4, WHITE),
  ]),
  definePoint("nwcg-restricted-water-source", "Restricted Water Source", [
    drawRing(BLUE),
    drawInitials("W", { height: 23, colour: BLUE, y: 1 }),
    strokeBar("M-17 -12L17 12", 4, RED),
  ]),
]);

export const NWCG_OPERATIONS_POINTS = [
  ...SAFETY,
  ...FIRE,
  ...OPERATIONS,
  ...ASSIGNMENT_BREAKS,
  ...AIR_OPERATIONS,
  ...LOGISTICS,
  ...WATER_SOURCES,
];
