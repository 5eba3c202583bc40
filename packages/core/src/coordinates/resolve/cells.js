import { buildCellParts } from "../format/grid-references.js";
import { joinParts } from "../format/parts.js";
import { SQUARE_SIZE_M, unprojectFromGrid } from "../grids/projection.js";
import { QueryError } from "./query-error.js";

const MAX_FIGURE_COUNT = 10;
const MIN_SUGGESTED_GROUP_LENGTH = 2;
const LOOKALIKE_DIGITS = { O: "0", I: "1", L: "1" };
const CORNER_DIRECTIONS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

function validateFigures(groups, squareName) {
  const buildSuggestion = (suggestedGroups) =>
    [squareName, ...suggestedGroups].join(" ").trim();
  const digits = groups.join("");

  const letter = /\D/.exec(digits)?.[0];
  if (letter) {
    const correctedGroups = groups.map((group) =>
      group.replace(/[OIL]/g, (lookalike) => LOOKALIKE_DIGITS[lookalike]),
    );
    throw new QueryError("invalid_letter", {
      part: "figures",
      text: letter,
      suggestion: buildSuggestion(correctedGroups),
    });
  }

  const isOdd = digits.length % 2 === 1;
  const isUnequal =
    groups.length > 2 ||
    (groups.length === 2 && groups[0].length !== groups[1].length);
  if (isOdd || isUnequal) {
    const sharedLength = Math.min(...groups.map((group) => group.length));
    const canTruncate =
      groups.length === 2 &&
      sharedLength >= MIN_SUGGESTED_GROUP_LENGTH &&
      digits.length <= MAX_FIGURE_COUNT;
    throw new QueryError(isOdd ? "odd_digit_count" : "unequal_digit_groups", {
      groups,
      suggestion: canTruncate
        ? buildSuggestion(groups.map((group) => group.slice(0, sharedLength)))
        : undefined,
    });
  }
  if (digits.length > MAX_FIGURE_COUNT)
    throw new QueryError("outside_grid", { part: "figures", text: digits });
}

/**
 * Validates the digit groups of a reference and returns the centre of their cell, measured from the
 * south-west corner of the 100 km square.
 *
 * @param {string[]} groups
 * @param {string} squareName What precedes the figures in a suggested correction.
 * @returns {{ easting: number, northing: number, precisionM: number, figureCount: number }}
 */
export function readCell(groups, squareName) {
  validateFigures(groups, squareName);

  const digits = groups.join("");
  const axisLength = digits.length / 2;
  const precisionM = SQUARE_SIZE_M / 10 ** axisLength;
  return {
    easting: (Number(digits.slice(0, axisLength)) + 0.5) * precisionM,
    northing: (Number(digits.slice(axisLength)) + 0.5) * precisionM,
    precisionM,
    figureCount: digits.length,
  };
}

/** Returns the centre of `cell` in the 100 km square whose south-west corner is `origin`. */
export function locateCell(origin, cell) {
  return {
    easting: origin.easting + cell.easting,
    northing: origin.northing + cell.northing,
  };
}

/** Returns the candidate for the cell whose centre is `point`. */
export function buildCellCandidate({
  format,
  grid,
  point,
  cell,
  position = unprojectFromGrid(grid, point),
}) {
  const { precisionM, figureCount } = cell;
  const parts = buildCellParts({ grid, point, lat: position.lat, figureCount });
  return {
    ...position,
    precisionM,
    format,
    figureCount,
    text: joinParts(parts),
    squareName: parts[0].text,
    grid,
    point,
  };
}

/** Returns the four `{ lat, lon }` corners of a candidate's square, or null if it is a point. */
export function getCellCorners({ grid, point, precisionM }) {
  if (!precisionM) return null;

  return CORNER_DIRECTIONS.map(([east, north]) =>
    unprojectFromGrid(grid, {
      easting: point.easting + (east * precisionM) / 2,
      northing: point.northing + (north * precisionM) / 2,
    }),
  );
}
