// Pictograms that more than one symbol uses.
import {
  mirrorPath,
  repeatRadially,
  traceArc,
  traceCircle,
  traceRectangle,
  transformPath,
} from "./paths.js";
import { fillPath, strokePath } from "./shapes.js";

/** Seen from above, nose to the right. */
export const AEROPLANE_PATH =
  "M15 0C15 1.4 12.5 2 11 2L4 2 -4.5 13.5 -7.5 13.5 -2.8 2 -9.5 1.7 -12.5 5.6 -14.6 5.6 -13 0 -14.6 -5.6 -12.5 -5.6 -9.5 -1.7 -2.8 -2 -7.5 -13.5 -4.5 -13.5 4 -2 11 -2C12.5 -2 15 -1.4 15 0Z";

export const BROADLEAF_TREE_PATH =
  "M-1.8 7L-5 2.5C-10 3.5 -13 -0.5 -10.3 -4C-12.5 -8 -9 -12 -5.6 -11.4C-4 -17.5 4 -17.5 5.6 -11.4C9 -12 12.5 -8 10.3 -4C13 -0.5 10 3.5 5 2.5L1.8 7 2 13 5 16 -5 16 -2 13ZM0 4.5L2.2 1 -2.2 1Z";

export const TICK_PATH = "M-12 1L-4 9.5 12 -10.5";

export const ASTERISK_PATH = repeatRadially("M0 0L0 -15.5", 8);

/** Six dots in a 3-2-1 triangle that points right. */
export const DOT_TRIANGLE_PATH =
  [-8, 0, 8].map((y) => traceCircle(3.3, -4.6, y)).join("") +
  traceCircle(3.3, 2.3, -4) +
  traceCircle(3.3, 2.3, 4) +
  traceCircle(3.3, 9.2, 0);

const WEATHER_STATION_PATH =
  traceRectangle(14, 10, -2, 9) +
  traceRectangle(2.2, 20, -2, -5) +
  "M-2 -15L12 -9.5 -2 -4Z";
const RADIO_MAST_PATH =
  mirrorPath("M0 -7L5.5 15 -3.7 8 2 1") +
  mirrorPath(traceArc(5.5, -42, 42, 0, -7)) +
  mirrorPath(traceArc(10, -42, 42, 0, -7)) +
  traceCircle(1, 0, -7);

/** Returns a box with a mast and a pennant. */
export function drawWeatherStation(scale) {
  return fillPath(transformPath(WEATHER_STATION_PATH, { scale }));
}

/** Returns a lattice mast with radio arcs. */
export function drawRadioMast(scale) {
  return strokePath(transformPath(RADIO_MAST_PATH, { scale }), 1.9 * scale);
}
