import { getBritishSquareLetters } from "./british-squares.js";
import { getPolarSquare, getUtmSquareLetters } from "./mgrs-squares.js";
import { getSheetCode } from "./topo50-sheets.js";
import { getBandLetter } from "./utm-zones.js";

/** Returns the zone and band of a point at latitude `lat`, such as "56H", or a polar band alone. */
export function getZoneName(grid, point, lat) {
  if (grid.projection === "ups")
    return getPolarSquare(grid.isSouth, point).band;

  return String(grid.zone).padStart(2, "0") + getBandLetter(lat);
}

/** Returns what precedes the figures of a grid reference: "56H KH", "Z FF", "SX" or "BW21". */
export function getSquareName(grid, point, lat) {
  if (grid.projection === "bng") return getBritishSquareLetters(point);
  if (grid.projection === "nztm") return getSheetCode(point);

  const letters =
    grid.projection === "ups"
      ? getPolarSquare(grid.isSouth, point).letters
      : getUtmSquareLetters(grid.zone, point);
  return `${getZoneName(grid, point, lat)} ${letters}`;
}
