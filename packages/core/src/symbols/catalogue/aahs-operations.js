import { BLACK, DARK_RED, NEAR_BLACK, WHITE } from "../drawing/colours.js";
import {
  CIRCLE,
  DASHED_CIRCLE,
  drawInitials,
  drawLetteredCircle,
} from "../drawing/frames.js";
import { mirrorPath, traceCircle, traceSaltire } from "../drawing/paths.js";
import { drawWeatherStation } from "../drawing/pictograms.js";
import { fillPath, strokeBar } from "../drawing/shapes.js";
import {
  defineArea,
  defineCategory,
  defineLine,
  definePoint,
  DIRECTIONAL,
  ROTATABLE,
  varyByStatus,
} from "./define-symbol.js";
import {
  defineHatch,
  defineMotif,
  defineStroke,
  FALLING_DEG,
  RISING_DEG,
} from "./line-layers.js";

const CLOSURE_CROSS = strokeBar(traceSaltire(11), 8);

// The pen passes over the left half twice, so that it ends where the next ellipse starts.
const LEFT_HALF_ELLIPSE =
  "0 0, 0.07 -3.5, 0.25 -6, 0.5 -7, 0.75 -6, 0.93 -3.5, 1 0";
const RIGHT_HALF_ELLIPSE = "0.93 3.5, 0.75 6, 0.5 7, 0.25 6, 0.07 3.5";
const ELLIPSE_MOTIF = `${LEFT_HALF_ELLIPSE}, ${RIGHT_HALF_ELLIPSE}, ${LEFT_HALF_ELLIPSE}`;

function defineLetteredPoint(code, name, text) {
  return definePoint(code, name, drawLetteredCircle(text));
}

function definePlannablePoint(code, name, text) {
  return definePoint(
    code,
    name,
    varyByStatus({
      established: drawLetteredCircle(text),
      planned: [DASHED_CIRCLE, drawInitials(text)],
    }),
  );
}

export const AAHS_OPERATIONS = defineCategory("AAHS", "Operations", [
  defineLetteredPoint("aahs-access-point", "Access Point", "AP"),
  defineLetteredPoint("aahs-airbase", "Airbase", "AIR"),
  defineLetteredPoint("aahs-animal-shelter", "Animal Shelter", "AS"),
  defineLetteredPoint("aahs-assembly-area", "Assembly Area", "AA"),
  defineLetteredPoint("aahs-base-camp", "Base Camp", "BC"),
  defineLetteredPoint("aahs-control-centre", "Control Centre", "CC"),
  defineLetteredPoint(
    "aahs-control-operations-point",
    "Control/Operations Point",
    "CP",
  ),
  definePoint(
    "aahs-divisional-boundary",
    "Divisional Boundary",
    [
      fillPath(
        mirrorPath(
          "M9.5 -24C-3.3 -12 -3.3 12 9.5 24L10.5 23C2.5 11 2.5 -11 10.5 -23Z",
        ),
      ),
    ],
    ROTATABLE,
  ),
  defineLetteredPoint("aahs-divisional-command", "Divisional Command", "DC"),
  defineLetteredPoint("aahs-drop-zone", "Drop Zone", "DZ"),
  definePlannablePoint(
    "aahs-escape-route-point",
    "Evacuation/Escape Route",
    "ER",
  ),
  definePlannablePoint("aahs-evacuation-area", "Evacuation Area", "EA"),
  definePlannablePoint("aahs-evacuation-centre", "Evacuation Centre", "EC"),
  defineLetteredPoint("aahs-helibase", "Helibase", "HELI"),
  definePoint(
    "aahs-helipad",
    "Helipad",
    drawLetteredCircle("H", { height: 21, strokeWidth: 5 }),
  ),
  defineLetteredPoint(
    "aahs-fire-appliance",
    "Location - Fire Appliance",
    "FIRE",
  ),
  defineLetteredPoint("aahs-ambulance", "Location - Ambulance", "AMB"),
  defineLetteredPoint(
    "aahs-police-vehicle",
    "Location - Police Vehicle",
    "POL",
  ),
  defineLetteredPoint("aahs-ses-vehicle", "Location - SES Vehicle", "SES"),
  definePoint("aahs-medical", "Medical", [
    fillPath(traceCircle(23.5), "#008000"),
    strokeBar("M-18 0L18 0M0 -18L0 18", 11, WHITE),
  ]),
  definePoint("aahs-mobile-weather-station", "Mobile Weather Station", [
    CIRCLE,
    drawWeatherStation(1),
  ]),
  defineLetteredPoint("aahs-refuge-area", "Refuge Area", "R"),
  definePoint(
    "aahs-traffic-control-point",
    "Road Closure Traffic Control Point",
    varyByStatus({
      active: [CIRCLE, CLOSURE_CROSS],
      planned: [DASHED_CIRCLE, CLOSURE_CROSS],
    }),
  ),
  defineLetteredPoint("aahs-sector-command", "Sector Command", "SC"),
  defineLetteredPoint("aahs-staging-area", "Staging Area", "SA"),

  defineLine(
    "aahs-escape-route",
    "Evacuation/Escape Route",
    {
      strokes: [
        defineStroke(NEAR_BLACK, 6),
        defineStroke("#FFFF33", 3, [5, 5]),
      ],
      stamp: { stampId: "arrowhead", placement: "last" },
    },
    DIRECTIONAL,
  ),
  defineLine("aahs-sector-boundary", "Sector Boundary", {
    strokes: [defineMotif(BLACK, 1.2, 7, ELLIPSE_MOTIF)],
  }),
  defineLine("aahs-road-closed", "Road Closed Line", {
    strokes: [defineStroke(BLACK, 1.5, [5, 3])],
    stamp: { stampId: "closure-disc", periodPt: 45 },
  }),

  defineArea("aahs-area-of-interest", "Area of Interest", {
    strokes: [defineStroke(BLACK, 2)],
    hatches: [defineHatch(BLACK, 1.2, RISING_DEG, 8.5)],
  }),
  defineArea("aahs-control-area", "Control Area", {
    strokes: [defineStroke(DARK_RED, 2)],
    hatches: [defineHatch(DARK_RED, 1.5, FALLING_DEG, 8.5)],
  }),
  defineArea("aahs-declaration-area", "Declaration Area", {
    strokes: [defineStroke(BLACK, 7.5), defineStroke(WHITE, 3, [8, 5])],
  }),
  defineArea(
    "aahs-emergency-alert-warning-area",
    "Emergency Alert Warning Area",
    {
      strokes: [defineStroke(DARK_RED, 1)],
      fillColour: DARK_RED,
      fillOpacity: 0.45,
    },
  ),
]);
