import { MIN_MESSAGE_FIGURE_COUNT, readFigures } from "./figures.js";
import {
  collectMatches,
  markTentative,
  REGIONAL_DISTANCE_M,
} from "./readings.js";

const BAND_AND_SQUARE =
  /\b(?![A-Z]{2} )([ABYZ])[ -]?([A-Z]) ?([A-Z])(?![A-Z])/g;

// "Ash" and "Bay 12" are names.
const NAME = /^[A-Z]{3}(?: [\d ]{1,5})?$/;

function readReference(query, occurrence) {
  const [prefixText, band, column, row] = occurrence;
  const start = occurrence.index;
  const { groups, figureCount, end, mayBeOtherFormat } = readFigures(
    query,
    start,
    start + prefixText.length,
  );
  if (mayBeOtherFormat) return null;

  const reading = { kind: "polar-mgrs", band, letters: column + row, groups };
  const isLabelled = figureCount > 0 && query.hasGridLabel(start);
  const isWholeReference =
    query.isWhole(start, end) && !NAME.test(query.text.slice(start, end));
  if (isLabelled || isWholeReference)
    return { start, end, readings: [reading] };

  if (figureCount < MIN_MESSAGE_FIGURE_COUNT) return null;
  return {
    start,
    end,
    readings: [markTentative(reading, REGIONAL_DISTANCE_M)],
  };
}

/** Finds MGRS references in the polar bands A, B, Y and Z, which have no zone. */
export function findPolarMgrsMatches(query) {
  return collectMatches(query, BAND_AND_SQUARE, (occurrence) =>
    readReference(query, occurrence),
  );
}
