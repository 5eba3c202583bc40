import { SQUARE_SIZE_M } from "./projection.js";

// Both letters index a 5 by 5 block, from its north-west corner: 500 km blocks, then 100 km squares.
const LETTERS = "ABCDEFGHJKLMNOPQRSTUVWXYZ";
const BLOCK_SIZE = 5;

// The position of square SV, the grid's origin, counted in squares from square AA.
const ORIGIN_COLUMN = 10;
const ORIGIN_ROW = 19;

const MAX_EASTING_M = 700_000;
const MAX_NORTHING_M = 1_300_000;

/** Tests whether a point lies on the British National Grid. */
export function isOnBritishGrid({ easting, northing }) {
  return (
    easting >= 0 &&
    easting < MAX_EASTING_M &&
    northing >= 0 &&
    northing < MAX_NORTHING_M
  );
}

/** Returns the two letters of the British 100 km square that holds a point. */
export function getBritishSquareLetters({ easting, northing }) {
  const column = ORIGIN_COLUMN + Math.floor(easting / SQUARE_SIZE_M);
  const row = ORIGIN_ROW - Math.floor(northing / SQUARE_SIZE_M);
  const blockIndex =
    Math.floor(row / BLOCK_SIZE) * BLOCK_SIZE + Math.floor(column / BLOCK_SIZE);
  const squareIndex = (row % BLOCK_SIZE) * BLOCK_SIZE + (column % BLOCK_SIZE);
  return LETTERS[blockIndex] + LETTERS[squareIndex];
}

/** Returns the south-west corner of a British square, or null when `letters` name none. */
export function findBritishSquareOrigin(letters) {
  const blockIndex = LETTERS.indexOf(letters[0]);
  const squareIndex = LETTERS.indexOf(letters[1]);
  if (blockIndex < 0 || squareIndex < 0) return null;

  const column =
    (blockIndex % BLOCK_SIZE) * BLOCK_SIZE + (squareIndex % BLOCK_SIZE);
  const row =
    Math.floor(blockIndex / BLOCK_SIZE) * BLOCK_SIZE +
    Math.floor(squareIndex / BLOCK_SIZE);
  const origin = {
    easting: (column - ORIGIN_COLUMN) * SQUARE_SIZE_M,
    northing: (ORIGIN_ROW - row) * SQUARE_SIZE_M,
  };
  return isOnBritishGrid(origin) ? origin : null;
}
