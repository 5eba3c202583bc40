import { findBritishSquareOrigin } from "../grids/british-squares.js";
import {
  getApplicableGridSystem,
  isInGridRegion,
} from "../grids/grid-systems.js";
import { MIN_MESSAGE_FIGURE_COUNT, readFigures } from "./figures.js";
import { collectMatches, LOCAL_DISTANCE_M, markTentative } from "./readings.js";

// "GR" is the label of a local reference.
const SQUARE_LETTERS =
  /\b(?!GR)([A-Z]) ?([A-Z])(?=[ ,(-]{0,2}[OIL]?\d)(?![A-Z] )/g;
const ZONE_WITHOUT_BAND = /^ *(?:ZONE )?(\d{1,2}) $/;
const MIN_WHOLE_FIGURE_COUNT = 4;

/** Tests whether `letters` are a British square and not an MGRS one. */
export function isBritishSquare(letters, query, { reference, gridSystem }) {
  if (query.names.length > 0)
    return query.names.some((name) => name.gridSystem === "bng");
  if (gridSystem === "bng") return true;
  return reference
    ? isInGridRegion("bng", reference)
    : findBritishSquareOrigin(letters) !== null;
}

/** Unless the British grid is in force, the position readout shows MGRS letters, so both are tried. */
function addMgrsReading(reading, query, { reference, gridSystem }) {
  const mayBeMgrs =
    reading.kind === "british" &&
    query.names.length === 0 &&
    reference &&
    gridSystem &&
    getApplicableGridSystem(gridSystem, reference) !== "bng";
  if (!mayBeMgrs) return [reading];

  const mgrsReading = markTentative(
    { ...reading, kind: "truncated-mgrs" },
    LOCAL_DISTANCE_M,
  );
  return findBritishSquareOrigin(reading.letters)
    ? [reading, mgrsReading]
    : [mgrsReading, { ...reading, isErrorMinor: true }];
}

function readSquare(query, options, occurrence) {
  const start = occurrence.index;
  const lettersEnd = start + occurrence[0].length;
  const { groups, figureCount, end, mayBeOtherFormat } = readFigures(
    query,
    start,
    lettersEnd,
  );
  // The letters are a word: "LZ 44.312, -121.612".
  if (mayBeOtherFormat) return null;

  const zoneText = ZONE_WITHOUT_BAND.exec(query.text.slice(0, start))?.[1];
  const isExplicit =
    query.isWhole(zoneText ? 0 : start, end) ||
    (figureCount >= MIN_WHOLE_FIGURE_COUNT && query.hasGridLabel(start));
  if (!isExplicit && figureCount < MIN_MESSAGE_FIGURE_COUNT) return null;
  // The letters are part of a label: "grid is 553 727".
  if (query.hasGridLabel(lettersEnd)) return null;

  const letters = occurrence[1] + occurrence[2];
  const isBritish = !zoneText && isBritishSquare(letters, query, options);
  const reading = {
    kind: isBritish ? "british" : "truncated-mgrs",
    letters,
    groups,
    zone: zoneText && Number(zoneText),
  };
  if (isExplicit && figureCount >= MIN_WHOLE_FIGURE_COUNT)
    return { start, end, readings: addMgrsReading(reading, query, options) };

  // A British square is unique, so it needs no reference, but "NO 123456" is an incident number.
  const isWordAndNumber = groups.length === 1 && query.text[lettersEnd] === " ";
  const maxDistanceM =
    isBritish && !isWordAndNumber ? Infinity : LOCAL_DISTANCE_M;
  const tentativeReading = markTentative(reading, maxDistanceM);
  return {
    start,
    end,
    readings: addMgrsReading(tentativeReading, query, options),
  };
}

/** Finds two letters and figures: a British reference, or MGRS without its zone. */
export function findLetteredSquareMatches(query, options) {
  return collectMatches(query, SQUARE_LETTERS, (occurrence) =>
    readSquare(query, options, occurrence),
  );
}
