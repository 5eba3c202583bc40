import { DEFAULT_GRID_SYSTEM, isInGridRegion } from "../grids/grid-systems.js";
import { findUtmSquareOrigin } from "../grids/mgrs-squares.js";
import { findSheetOrigin } from "../grids/topo50-sheets.js";
import { isValidZone } from "../grids/utm-zones.js";
import { isBritishSquare } from "./lettered-square.js";
import { LOCAL_DISTANCE_M, markTentative } from "./readings.js";
import { isNewZealandQuery } from "./topo50.js";

const LABELS = "(?:\\W*(?:GRID|GR|REF(?:ERENCE)?|FIGURES))*\\W*$";
const LETTERS = "\\b(?!AT|BY|GR|I[NST]|O[FKNR]|TO|UP)([A-Z] ?[A-Z])\\b";
const FULL_SQUARE_BEFORE = new RegExp(
  `\\b(\\d\\d?) ?([C-X]) (?:SQUARE )?${LETTERS}${LABELS}`,
);
const LETTERS_BEFORE = new RegExp(LETTERS + LABELS);
const LETTERS_AFTER = new RegExp(`^\\W+(?:SQUARE )?${LETTERS}\\W*$`);
const TOPO50_SHEET = /\b[ABC][A-Z]\d\d\b/g;
// The series before Topo50, on the New Zealand Map Grid: "M35 GR 805 421".
const NZMS_260_SHEET_BEFORE = new RegExp(`\\b[A-Z][0-4]\\d${LABELS}`);

const NATIONAL_GRID_SYSTEMS = ["bng", "nztm"];

const removeSpace = (letters) => letters.replace(" ", "");

function readFullSquare(textBefore, groups) {
  const [, zoneText, band, lettersText] =
    FULL_SQUARE_BEFORE.exec(textBefore) ?? [];
  const zone = Number(zoneText);
  if (!isValidZone(zone, band)) return undefined;

  const letters = removeSpace(lettersText);
  return (
    findUtmSquareOrigin(zone, letters) && {
      kind: "mgrs",
      zone,
      band,
      letters,
      groups,
    }
  );
}

function listSheetReadings(text, groups) {
  return (text.match(TOPO50_SHEET) ?? [])
    .filter((sheetCode) => findSheetOrigin(sheetCode))
    .map((sheetCode) =>
      markTentative({ kind: "topo50", sheetCode, groups }, Infinity),
    );
}

/** Paper maps in Britain and New Zealand print the national grid, whichever grid is in force. */
function listNationalReadings(
  query,
  { reference, gridSystem = DEFAULT_GRID_SYSTEM },
  reading,
) {
  if (
    !reference ||
    gridSystem !== DEFAULT_GRID_SYSTEM ||
    query.names.length > 0
  )
    return [];

  return NATIONAL_GRID_SYSTEMS.filter((id) =>
    isInGridRegion(id, reference),
  ).map((id) =>
    markTentative(
      { ...reading, gridName: { gridSystem: id } },
      LOCAL_DISTANCE_M,
    ),
  );
}

/**
 * Returns the readings of `match`. A local reference gains those of any square or sheet that the
 * text names apart from its figures, as in "56H LH grid 553 727".
 */
export function applySeparateSquares(query, options, match) {
  const [reading] = match.readings;
  if (reading.kind !== "local") return match.readings;

  const { groups } = reading;
  const textBefore = query.getTextBefore(match.start);
  const textAfter = query.getTextAfter(match.end);
  const fullReading = readFullSquare(textBefore, groups);
  if (fullReading) return [fullReading];

  const readings = [
    ...match.readings,
    ...listNationalReadings(query, options, reading),
  ];
  if (isNewZealandQuery(query, options)) {
    return NZMS_260_SHEET_BEFORE.test(textBefore)
      ? [
          {
            kind: "invalid",
            reason: "unsupported_datum",
            faultText: "NZMS 260",
          },
        ]
      : [
          ...readings,
          ...listSheetReadings(`${textBefore} ${textAfter}`, groups),
        ];
  }

  const letters = (LETTERS_BEFORE.exec(textBefore) ??
    LETTERS_AFTER.exec(textAfter))?.[1];
  if (!letters) return readings;

  const squareReading = {
    kind: isBritishSquare(removeSpace(letters), query, options)
      ? "british"
      : "truncated-mgrs",
    letters: removeSpace(letters),
    groups,
  };
  return [...readings, markTentative(squareReading, LOCAL_DISTANCE_M)];
}
