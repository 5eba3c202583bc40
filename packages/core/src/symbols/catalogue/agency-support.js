import { BLUE, GREY, RED, WHITE } from "../drawing/colours.js";
import {
  CIRCLE,
  drawLetteredCircle,
  PENTAGON_PATH,
  SQUARE,
} from "../drawing/frames.js";
import {
  mirrorPath,
  traceArc,
  traceCircle,
  traceEllipse,
  traceRectangle,
  traceSaltire,
  transformPath,
} from "../drawing/paths.js";
import {
  drawRadioMast,
  drawWeatherStation,
  TICK_PATH,
} from "../drawing/pictograms.js";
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
  ROTATABLE,
  UNCONFIRMED,
  varyByStatus,
} from "./define-symbol.js";
import { defineHatch, defineSimpleStyle, RISING_DEG } from "./line-layers.js";

const BOAT_ON_RAMP_PATH = `${transformPath("M-17 -7L-5 -7 -3 -13 5 -13 9 -7 21 -7C18 -1 14 2 9 2L-17 2Z", { rotateDeg: -28 })}M-22 20L22 -3.5 22 20Z`;
const GATE = [
  SQUARE,
  strokeBar("M-13 -11L-13 11M13 -11L13 11M-13 -7L13 -7 -13 7 13 7", 2.6),
];
const PADLOCK = [
  fillPath(traceCircle(11.5, 13, 13), WHITE),
  strokeBar(`${traceArc(4, 180, 360, 13, 9)}L17 12M9 9L9 12`, 2.4),
  fillPath(traceRectangle(14, 10, 13, 16)),
];
const FIRE_TRAIL_STYLE = defineSimpleStyle("#8A5526", 3);

function defineLetteredPoint(code, name, text) {
  const lettering =
    text.length === 1
      ? { height: 23, strokeWidth: 5 }
      : { height: 17, strokeWidth: 3.8 };
  return definePoint(code, name, drawLetteredCircle(text, lettering));
}

const COMMAND = defineCategory("agency", "Command", [
  defineLetteredPoint("agency-control-centre", "Control Centre", "CC"),
  defineLetteredPoint("agency-control-point", "Control Point", "CP"),
  definePoint(
    "agency-division-boundary",
    "Division Boundary",
    [strokeBar(mirrorPath("M15 -22C-2.5 -11 -2.5 11 15 22"), 5)],
    ROTATABLE,
  ),
  definePoint(
    "agency-sector-boundary",
    "Sector Boundary",
    [
      outlinePath(
        [-18, -9, 0, 9, 18].map((x) => traceEllipse(4.5, 10, x)).join(""),
        WHITE,
        2.8,
      ),
    ],
    ROTATABLE,
  ),
]);

const LOGISTICS = defineCategory("agency", "Logistics", [
  defineLetteredPoint("agency-water-point", "Water Point", "W"),
  defineLetteredPoint(
    "agency-water-point-helicopter",
    "Water Point - Helicopter",
    "WH",
  ),
  defineLetteredPoint("agency-assembly-area", "Assembly Area", "AA"),
  defineLetteredPoint("agency-staging-area", "Staging Area", "SA"),
  defineLetteredPoint("agency-refuge-area", "Refuge Area", "R"),
  defineLetteredPoint("agency-helibase", "Helibase", "H"),
  definePoint("agency-remote-helipad", "Remote Helipad", [
    CIRCLE,
    fillPath(traceCircle(7)),
  ]),
  definePoint("agency-portable-radio-repeater", "Portable Radio Repeater", [
    drawRadioMast(1.45),
  ]),
  definePoint("agency-mobile-weather-station", "Mobile Weather Station", [
    drawWeatherStation(1.5),
  ]),
  definePoint("agency-boat-ramp", "Boat Ramp", [fillPath(BOAT_ON_RAMP_PATH)]),
]);

const ASSETS = defineCategory("agency", "Asset", [
  defineLetteredPoint(
    "agency-fire-sensitive-asset",
    "Fire Sensitive Asset",
    "S",
  ),
  defineLetteredPoint(
    "agency-machine-sensitive-asset",
    "Machine Sensitive Asset",
    "MS",
  ),
  definePoint("agency-structure", "Structure", [
    fillPath(traceRectangle(22, 22)),
  ]),
  definePoint("agency-defendable", "Defendable", [
    strokeBar(transformPath(TICK_PATH, { scale: 1.5 }), 7, "#00C000"),
  ]),
  definePoint("agency-potentially-defendable", "Potentially Defendable", [
    strokePath(traceCircle(18), 2.8, BLUE),
  ]),
  definePoint("agency-not-defendable", "Not Defendable", [
    strokeBar(traceSaltire(16), 8, RED),
  ]),
]);

const ACCESS = defineCategory("agency", "Access", [
  definePoint(
    "agency-gate",
    "Gate",
    varyByStatus({ unlocked: GATE, locked: [...GATE, ...PADLOCK] }),
    UNCONFIRMED,
  ),
  definePoint(
    "agency-turning-bay",
    "Turning Bay",
    [
      SQUARE,
      strokeBar("M-8 14L-8 -4C-8 -15 7 -15 7 -4L7 4", 4),
      fillPath("M7 14L0 3 14 3Z"),
    ],
    UNCONFIRMED,
  ),
  defineLine(
    "agency-fire-trail",
    "Fire Trail",
    varyByStatus({
      passable: FIRE_TRAIL_STYLE,
      impassable: {
        ...FIRE_TRAIL_STYLE,
        stamp: { stampId: "red-cross", periodPt: 40 },
      },
    }),
    UNCONFIRMED,
  ),
]);

const GENERAL = defineCategory("agency", "General", [
  definePoint("agency-point-marker", "Point Marker", [
    outlinePath(transformPath(PENTAGON_PATH, { scale: 0.9 }), WHITE, 3.4),
  ]),
  defineArea("agency-area-marker", "Area Marker", {
    hatches: [defineHatch(GREY, 1.2, RISING_DEG, 8)],
  }),
]);

export const AGENCY_SUPPORT = [
  ...COMMAND,
  ...LOGISTICS,
  ...ASSETS,
  ...ACCESS,
  ...GENERAL,
];
