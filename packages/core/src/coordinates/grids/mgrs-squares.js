import { SQUARE_SIZE_M } from "./projection.js";

// Lettering of the 100 km squares, from NGA.STND.0037. The `mgrs` package neither validates these
// letters nor covers the poles.
const COLUMN_LETTER_SETS = ["ABCDEFGH", "JKLMNPQR", "STUVWXYZ"];
const ROW_LETTERS = "ABCDEFGHJKLMNPQRSTUV";
const EVEN_ZONE_ROW_OFFSET = 5;

/** The row letters repeat at this interval of northing. */
export const ROW_CYCLE_M = ROW_LETTERS.length * SQUARE_SIZE_M;

const POLAR_WEST = {
  isWest: true,
  columnLetters: "JKLPQRSTUXYZ",
  firstColumn: 8,
};
const POLAR_EAST = {
  isWest: false,
  columnLetters: "ABCFGHJKLPQR",
  firstColumn: 20,
};
const POLAR_SOUTH = {
  isSouth: true,
  rowLetters: "ABCDEFGHJKLMNPQRSTUVWXYZ",
  firstRow: 8,
};
const POLAR_NORTH = {
  isSouth: false,
  rowLetters: "ABCDEFGHJKLMNP",
  firstRow: 13,
};

/** The lettering of each polar band. */
export const POLAR_BANDS = {
  A: { ...POLAR_SOUTH, ...POLAR_WEST },
  B: { ...POLAR_SOUTH, ...POLAR_EAST },
  Y: { ...POLAR_NORTH, ...POLAR_WEST },
  Z: { ...POLAR_NORTH, ...POLAR_EAST },
};

const getRowOffset = (zone) => (zone % 2 === 0 ? EVEN_ZONE_ROW_OFFSET : 0);

/** Returns the eight column letters that `zone` uses, from west to east. */
function getColumnLetters(zone) {
  return COLUMN_LETTER_SETS[(zone - 1) % COLUMN_LETTER_SETS.length];
}

/** Returns the two letters of the 100 km square that holds a point of a UTM zone. */
export function getUtmSquareLetters(zone, { easting, northing }) {
  const columnIndex = Math.floor(easting / SQUARE_SIZE_M) - 1;
  const rowIndex = Math.floor(northing / SQUARE_SIZE_M) + getRowOffset(zone);
  return (
    getColumnLetters(zone)[columnIndex] +
    ROW_LETTERS[rowIndex % ROW_LETTERS.length]
  );
}

/**
 * Returns the south-west corner of a square, with the northing modulo `ROW_CYCLE_M`, or null when
 * `zone` does not use `letters`.
 */
export function findUtmSquareOrigin(zone, letters) {
  const columnIndex = getColumnLetters(zone).indexOf(letters[0]);
  const letterIndex = ROW_LETTERS.indexOf(letters[1]);
  if (columnIndex < 0 || letterIndex < 0) return null;

  const rowIndex =
    (letterIndex - getRowOffset(zone) + ROW_LETTERS.length) %
    ROW_LETTERS.length;
  return {
    easting: (columnIndex + 1) * SQUARE_SIZE_M,
    northing: rowIndex * SQUARE_SIZE_M,
  };
}

/** Returns the `{ band, letters }` of the square that holds a point of a polar grid. */
export function getPolarSquare(isSouth, { easting, northing }) {
  const column = Math.floor(easting / SQUARE_SIZE_M);
  const row = Math.floor(northing / SQUARE_SIZE_M);
  const isWest = column < POLAR_EAST.firstColumn;
  const [band, { columnLetters, firstColumn, rowLetters, firstRow }] =
    Object.entries(POLAR_BANDS).find(
      ([, lettering]) =>
        lettering.isSouth === isSouth && lettering.isWest === isWest,
    );
  return {
    band,
    letters: columnLetters[column - firstColumn] + rowLetters[row - firstRow],
  };
}

/** Returns the south-west corner of a polar square, or null when `band` does not use `letters`. */
export function findPolarSquareOrigin(band, letters) {
  const { columnLetters, firstColumn, rowLetters, firstRow } =
    POLAR_BANDS[band];
  const columnIndex = columnLetters.indexOf(letters[0]);
  const rowIndex = rowLetters.indexOf(letters[1]);
  if (columnIndex < 0 || rowIndex < 0) return null;

  return {
    easting: (firstColumn + columnIndex) * SQUARE_SIZE_M,
    northing: (firstRow + rowIndex) * SQUARE_SIZE_M,
  };
}
