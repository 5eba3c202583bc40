import { MIN_MESSAGE_FIGURE_COUNT, readFigures } from "./figures.js";
import {
  collectMatches,
  markTentative,
  REGIONAL_DISTANCE_M,
} from "./readings.js";

const ZONE_BAND_SQUARE =
  /\b(?<!\d[.:])(\d{1,3})[ -]?([A-Z])[ ,-]{0,2}([A-Z]) ?([A-Z])(?=[OIL]?\d|\b)/g;

// Each of these is tested on the text from the zone to the last figure.
const USUAL_SPELLING = /^\d\d?[C-X](?:[A-Z]{2}\d| [A-Z]{2} \d+ \d)/;
const DATE =
  /^\d\d?[ -](?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)(?:$|[ -](?:\d\d|\d{4})\b)/;
const LOOKALIKES = [
  /^\d+[ -][A-Z]{2}/, // 24 INC 004512
  /^\d+ ?M [NS][EW]/, // 50M NE 553 727
  / (?:AT|BY|IN|IS|OF|ON|TO|DP|LZ) /, // Tanker 1C AT 255350 6272750
  /^\d+ ?[ABYZ]/, // Tanker 1A KH 553 727
  / GR/, // Sheet 8930-1S GR 553727
  /^\d+(?:JAN|FEB|MAR|JUN|JUL|SEP|DEC) ?(?:\d\d|\d{4})\b/, // 16SEP26
];

/** Returns `reading` as certain or tentative, or null if the text is something else. */
function qualifyMessageReading(reading, text, figureCount) {
  if (figureCount === 0 || reading.zone >= 100) return null;
  if (LOOKALIKES.some((pattern) => pattern.test(text))) {
    return figureCount >= MIN_MESSAGE_FIGURE_COUNT
      ? markTentative(reading, REGIONAL_DISTANCE_M)
      : null;
  }
  if (figureCount >= MIN_MESSAGE_FIGURE_COUNT) return reading;
  return markTentative(
    reading,
    USUAL_SPELLING.test(text) ? Infinity : REGIONAL_DISTANCE_M,
  );
}

function readReference(query, occurrence) {
  const [prefixText, zoneText, band, column, row] = occurrence;
  const start = occurrence.index;
  const { groups, figureCount, end, mayBeOtherFormat } = readFigures(
    query,
    start,
    start + prefixText.length,
  );
  const text = query.text.slice(start, end);

  const isLabelled = figureCount > 0 && query.hasGridLabel(start);
  if (DATE.test(text) && !isLabelled) return null;
  if (mayBeOtherFormat && LOOKALIKES.some((pattern) => pattern.test(text)))
    return null;

  const writtenReading = {
    kind: "mgrs",
    zone: Number(zoneText),
    band,
    letters: column + row,
    groups,
  };
  const isCertain = isLabelled || query.isWhole(start, end);
  const reading = isCertain
    ? writtenReading
    : qualifyMessageReading(writtenReading, text, figureCount);
  return reading && { start, end, readings: [reading] };
}

/** Finds MGRS and USNG references that have their zone. */
export function findMgrsMatches(query) {
  return collectMatches(query, ZONE_BAND_SQUARE, (occurrence) =>
    readReference(query, occurrence),
  );
}
