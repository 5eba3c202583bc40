import { isInGridRegion } from "../grids/grid-systems.js";
import { findSheetOrigin } from "../grids/topo50-sheets.js";
import { readFigures } from "./figures.js";
import { collectMatches } from "./readings.js";

const SHEET_CODE = /\b([ABC]) ?([A-Z]) ?(\d\d)(?:[ ,]+(?:GRID REF|GRID|GR))?/g;
const MIN_FIGURE_COUNT = 5;

/** Tests whether figures may be on a Topo50 sheet, by the named grid, the chosen one or the reference. */
export function isNewZealandQuery(query, { reference, gridSystem }) {
  if (query.names.length > 0)
    return query.names.some((name) => name.gridSystem === "nztm");
  return (
    gridSystem === "nztm" ||
    Boolean(reference && isInGridRegion("nztm", reference))
  );
}

function readSheetReference(query, options, occurrence) {
  const sheetCode = occurrence.slice(1).join("");
  if (!findSheetOrigin(sheetCode)) return null;

  const start = occurrence.index;
  const codeEnd = start + occurrence[0].length;
  const { groups, figureCount, end } = readFigures(query, start, codeEnd);
  if (figureCount < MIN_FIGURE_COUNT) return null;

  // Without a space after the sheet number, "BU37105661" is also MGRS without its zone.
  const isJoined = /\d\d/.test(query.text.slice(codeEnd - 1, codeEnd + 1));
  if (isJoined && groups.length > 1) return null;

  const isDistinctive =
    !isJoined &&
    query.isWhole(start, end) &&
    (groups.length === 2 || !options.reference);
  if (!isDistinctive && !isNewZealandQuery(query, options)) return null;
  return { start, end, readings: [{ kind: "topo50", sheetCode, groups }] };
}

/** Finds a New Zealand Topo50 sheet code followed by figures. */
export function findTopo50Matches(query, options) {
  return collectMatches(query, SHEET_CODE, (occurrence) =>
    readSheetReference(query, options, occurrence),
  );
}
