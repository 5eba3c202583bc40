import { hasDatumShift } from "../grids/datums.js";
import { getSquareName, getZoneName } from "../grids/grid-names.js";
import { DEFAULT_GRID_SYSTEM, getGridSystem } from "../grids/grid-systems.js";
import {
  getGridAt,
  projectToGrid,
  SQUARE_SIZE_M,
} from "../grids/projection.js";
import { isUtmEasting, offsetZone } from "../grids/utm-zones.js";
import { createPart } from "./parts.js";

const SQUARE_DIGIT_COUNT = 5;
const RADIO_DIGIT_COUNT = 3;
const MAX_NORTHING_M = 9_999_999;

// Projecting there and back can turn 255350 into 255349.999999, which must not truncate to 255349.
// A datum shift drops the height on the way, so its round trip is less exact.
const ROUND_TRIP_ERROR_M = 1e-6;
const SHIFTED_ROUND_TRIP_ERROR_M = 0.01;

function projectToWholeMetres(grid, position) {
  const errorM = hasDatumShift(grid)
    ? SHIFTED_ROUND_TRIP_ERROR_M
    : ROUND_TRIP_ERROR_M;
  const { easting, northing } = projectToGrid(grid, position);
  return {
    easting: Math.floor(easting + errorM),
    northing: Math.min(Math.floor(northing + errorM), MAX_NORTHING_M),
  };
}

/** A sheet prints its own zone's grid past the zone's edge, as far as that grid has letters. */
function locateOnGrid(position, { gridSystem, sheetZone }) {
  const grid = getGridAt(position, gridSystem);
  const { lat } = position;

  if ([-1, 1].some((offset) => offsetZone(grid.zone, offset) === sheetZone)) {
    const sheetGrid = { ...grid, zone: sheetZone };
    const point = projectToWholeMetres(sheetGrid, position);
    if (isUtmEasting(point.easting)) return { grid: sheetGrid, point, lat };
  }
  return { grid, point: projectToWholeMetres(grid, position), lat };
}

/** Splits `digits` around the three radio figures, which start at `startIndex`. */
function buildDigitParts(digits, startIndex) {
  const endIndex = startIndex + RADIO_DIGIT_COUNT;
  return [
    createPart(` ${digits.slice(0, startIndex)}`),
    createPart(digits.slice(startIndex, endIndex), { emphasis: true }),
    createPart(digits.slice(endIndex)),
  ].filter(({ text }) => text !== "");
}

/** Returns the parts of the reference of the `figureCount`-figure cell that holds `point`. */
export function buildCellParts({ grid, point, lat, figureCount }) {
  const { name, isLegacy } = getGridSystem(grid.gridSystem);
  const squareName = getSquareName(grid, point, lat);
  const prefix = createPart(isLegacy ? `${name} ${squareName}` : squareName, {
    isPrefix: true,
  });
  if (figureCount === 0) return [prefix];

  const digitParts = [point.easting, point.northing].flatMap((valueM) => {
    const digits = String(Math.floor(valueM) % SQUARE_SIZE_M).padStart(
      SQUARE_DIGIT_COUNT,
      "0",
    );
    return buildDigitParts(digits.slice(0, figureCount / 2), 0);
  });
  return [prefix, ...digitParts];
}

/** Returns the parts of "56H KH 54351 73208", "SX 63880 78127" or "BW21 01812 01634". */
export function buildGridReferenceParts(
  position,
  { figureCount = 10, ...options },
) {
  return buildCellParts({ ...locateOnGrid(position, options), figureCount });
}

/** Returns the parts of the full easting and northing of `point`. */
export function buildPointParts({ grid, point, lat }) {
  const prefixWords = [];
  if (grid.gridSystem !== DEFAULT_GRID_SYSTEM)
    prefixWords.push(getGridSystem(grid.gridSystem).name);
  if (grid.projection === "ups") prefixWords.push("UPS");
  if (["utm", "ups"].includes(grid.projection))
    prefixWords.push(getZoneName(grid, point, lat));

  const minNorthingLength = grid.projection === "bng" ? 6 : 7;
  const digitGroups = [
    String(Math.floor(point.easting)).padStart(6, "0"),
    String(Math.floor(point.northing)).padStart(minNorthingLength, "0"),
  ];
  return [
    createPart(prefixWords.join(" "), { isPrefix: true }),
    ...digitGroups.flatMap((digits) =>
      buildDigitParts(digits, digits.length - SQUARE_DIGIT_COUNT),
    ),
  ];
}

/** Returns the parts of "56H 254351 6273208" or "NZTM 1565669 5171195". */
export function buildEastingNorthingParts(position, options) {
  return buildPointParts(locateOnGrid(position, options));
}
