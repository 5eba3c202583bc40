import { BLACK, WHITE, YELLOW } from "../drawing/colours.js";
import {
  DASHED_DIAMOND,
  DIAMOND,
  drawInitials,
  SQUARE,
} from "../drawing/frames.js";
import {
  mirrorPath,
  repeatRadially,
  traceCircle,
  traceRectangle,
  traceSaltire,
  transformPath,
} from "../drawing/paths.js";
import { AEROPLANE_PATH, TICK_PATH } from "../drawing/pictograms.js";
import {
  fillPath,
  outlinePath,
  strokeBar,
  strokePath,
} from "../drawing/shapes.js";
import { defineCategory, definePoint, varyByStatus } from "./define-symbol.js";

export const AAHS_INCIDENTS = defineCategory("AAHS", "Incident", [
  definePoint(
    "aahs-general-incident",
    "General Incident",
    varyByStatus({ confirmed: [DIAMOND], unconfirmed: [DASHED_DIAMOND] }),
  ),
  definePoint("aahs-air-incident", "Air Incident", [
    DIAMOND,
    fillPath(transformPath(AEROPLANE_PATH, { scale: 0.95, x: 1.5 })),
  ]),
  definePoint("aahs-landslide", "Landslide", [
    DIAMOND,
    fillPath("M-10 -10L-6 -10 -4 -3 -1.5 0 0 5 4 10 -10 10Z"),
    fillPath(traceCircle(1.8, 0, -9) + traceCircle(2.3, 3, -3.5)),
    fillPath(traceCircle(1.5, 8.5, -2) + traceCircle(1.9, 5, 3)),
    fillPath(traceCircle(2.3, 10, 5.5)),
  ]),
  definePoint("aahs-marine-incident", "Marine Incident", [
    DIAMOND,
    fillPath("M-15 1L-10 1 -10 -2.5 9 -2.5 9 1 16 0 10.5 8 -11.5 8Z"),
    fillPath(
      [-6, -0.5, 5].map((x) => traceRectangle(3.2, 7, x, -5.5)).join(""),
    ),
  ]),
  definePoint("aahs-rail-incident", "Rail Incident", [
    DIAMOND,
    fillPath(
      "M-11.5 -8L-2.5 -8 -2.5 -3 5 -3 4.3 -8.5 8.7 -8.5 8 -3 11 -3 11 1.5 14 4.5 -11.5 4.5Z",
    ),
    fillPath(traceRectangle(4.4, 3.6, -7, -4), WHITE),
    fillPath([-7, 0, 7].map((x) => traceCircle(2.7, x, 8)).join("")),
  ]),
  definePoint("aahs-storm-surge", "Storm Surge", [
    DIAMOND,
    fillPath(
      "M-22 -2C-14 0 -11 -9 -3 -10C-6 -6 -4 -2 0 -2C4 -2 5 -8 12 -8.5C10 -4 14 -1 22 -2L24 0 0 24 -24 0Z",
    ),
  ]),
  definePoint("aahs-thunderstorm", "Thunderstorm", [
    DIAMOND,
    strokeBar("M-7 11L-7 -9M-10 -9L7 -9 0.5 -0.5 5.5 6", 2.6),
    fillPath("M8.8 10.6L1.2 8 8.2 2.6Z"),
  ]),
  definePoint("aahs-tropical-cyclone", "Tropical Cyclone", [
    DIAMOND,
    strokePath(traceCircle(5.2), 4),
    fillPath(
      repeatRadially(
        "M-7.2 0C-7.5 -8 -3 -13.5 5 -14.5C0.5 -12 -1 -9.5 0 -6Z",
        2,
      ),
    ),
  ]),
  definePoint("aahs-tsunami", "Tsunami", [
    DIAMOND,
    fillPath(
      "M-21 3C-11 3 -10 -12 1 -12C7 -12 10 -8 9.5 -4C6 -8 0 -6.5 0 -1.5C0 4 10 5.5 21 3L0 24Z",
    ),
  ]),
  definePoint("aahs-vehicle-incident", "Vehicle Incident", [
    DIAMOND,
    fillPath("M-15 4.5L-15 -1 -10 -2 -6.5 -7.5 4 -7.5 8.5 -2 15 -0.5 15 4.5Z"),
    fillPath(
      "M-7.5 -2L-5.3 -5.7 -1.8 -5.7 -1.8 -2ZM-0.2 -2L-0.2 -5.7 3 -5.7 6 -2Z",
      WHITE,
    ),
    outlinePath(mirrorPath(traceCircle(3.4, 8, 4.8)), BLACK, 1, WHITE),
  ]),
]);

export const AAHS_ASSETS = defineCategory("AAHS", "Asset", [
  definePoint(
    "aahs-general-asset",
    "General Assets",
    varyByStatus({
      unassessed: [SQUARE],
      defendable: [SQUARE, strokeBar(TICK_PATH, 5.5)],
      "potentially-defendable": [SQUARE, strokePath(traceCircle(12), 3.4)],
      "not-defendable": [SQUARE, strokeBar(traceSaltire(11.5), 5.5)],
    }),
  ),
  definePoint("aahs-hazmat", "HAZMAT", [
    SQUARE,
    fillPath("M-16 0L0 -16 16 0Z", YELLOW),
    fillPath(
      mirrorPath(
        "M0 0L0 -16 1.5 -14.5 1.5 0ZM4.5 0L4.5 -11.5 7.5 -8.5 7.5 0ZM10.5 0L10.5 -5.5 13.5 -2.5 13.5 0Z",
      ),
    ),
    strokePath("M-16 0L0 -16 16 0 0 16ZM-16 0L16 0", 1.8),
  ]),
  definePoint("aahs-historic-site", "Historic Site", [
    SQUARE,
    drawInitials("HS"),
  ]),
  definePoint("aahs-indigenous-site", "Indigenous Site", [
    SQUARE,
    drawInitials("IS"),
  ]),
  definePoint("aahs-significant-flora", "Significant Flora", [
    SQUARE,
    drawInitials("FL"),
  ]),
  definePoint("aahs-significant-fauna", "Significant Fauna", [
    SQUARE,
    drawInitials("FA"),
  ]),
  definePoint("aahs-threatened-asset", "Threatened Asset", [
    SQUARE,
    drawInitials("TA"),
  ]),
]);
