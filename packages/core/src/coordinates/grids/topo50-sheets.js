export const SHEET_WIDTH_M = 24_000;
export const SHEET_HEIGHT_M = 36_000;

const SHEET_ZERO_WEST_M = 988_000;
const FIRST_ROW_NORTH_M = 6_234_000;
const MAX_SHEET_NUMBER = 47;

const buildRowCodes = (prefix, letters) =>
  [...letters].map((letter) => prefix + letter);
const ROW_CODES = [
  ...buildRowCodes("A", "STUVWXYZ"),
  ...buildRowCodes("B", "ABCDEFGHJKLMNPQRSTUVWXYZ"),
  ...buildRowCodes("C", "ABCDEFGHJKL"),
];

/** Tests whether a point lies on the NZTM grid. Its eastings and northings do not overlap. */
export function isOnNztmGrid({ easting, northing }) {
  return (
    easting >= 1_000_000 &&
    easting < 2_200_000 &&
    northing >= 4_700_000 &&
    northing < FIRST_ROW_NORTH_M
  );
}

/** Returns the code of the Topo50 sheet that holds an NZTM point, such as "BW21". */
export function getSheetCode({ easting, northing }) {
  const rowIndex =
    Math.ceil((FIRST_ROW_NORTH_M - northing) / SHEET_HEIGHT_M) - 1;
  const sheetNumber = Math.floor((easting - SHEET_ZERO_WEST_M) / SHEET_WIDTH_M);
  return ROW_CODES[rowIndex] + String(sheetNumber).padStart(2, "0");
}

/** Returns the south-west corner of a Topo50 sheet, or null when `sheetCode` names none. */
export function findSheetOrigin(sheetCode) {
  const rowIndex = ROW_CODES.indexOf(sheetCode.slice(0, 2));
  const sheetNumber = Number(sheetCode.slice(2));
  if (rowIndex < 0 || sheetNumber < 1 || sheetNumber > MAX_SHEET_NUMBER)
    return null;

  return {
    easting: SHEET_ZERO_WEST_M + sheetNumber * SHEET_WIDTH_M,
    northing: FIRST_ROW_NORTH_M - (rowIndex + 1) * SHEET_HEIGHT_M,
  };
}
