import { readFigures } from "./figures.js";
import {
  collectMatches,
  markTentative,
  REGIONAL_DISTANCE_M,
} from "./readings.js";

const ZONE_BAND_SQUARE =
  /\b(?<!\d[.:])(\d{1,3})([ -]?)([A-Z])([ ,-]{0,2})([A-Z]) ?([A-Z])(?=[OIL]?\d|\b)/g;
const POLAR_BAND_SQUARE =
  /\b(?![A-Z]{2} )([ABYZ])([ -]?)([A-Z]) ?([A-Z])(?![A-Z])/g;
const MONTH = /^(?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)$/;

// One figure short of six still looks like a reference, and must be reported.
const MIN_MESSAGE_FIGURE_COUNT = 5;
const YEAR_LENGTH = 4;

function readUtmSquare(query, occurrence) {
  const [prefixText, zoneText, zoneGap, band, bandGap, column, row] =
    occurrence;
  const start = occurrence.index;
  const { groups, figureCount, end, mayBeOtherFormat } = readFigures(
    query,
    start,
    start + prefixText.length,
  );
  const reading = {
    kind: "mgrs",
    zone: Number(zoneText),
    band,
    letters: column + row,
    groups,
  };
  const buildMatch = (matchReading) => ({
    start,
    end,
    readings: [matchReading],
  });

  const isLabelled = query.hasGridLabel(start);
  const isSeparateWord = zoneGap !== "" && bandGap === "";
  const isDate =
    bandGap === "" &&
    MONTH.test(band + column + row) &&
    !(groups[0]?.length > YEAR_LENGTH);
  const mayBeDistance = band === "M" && (zoneGap !== "" || mayBeOtherFormat);
  if (mayBeOtherFormat && (zoneGap !== "" || mayBeDistance)) return null;
  if (query.isWhole(start, end))
    return isDate && isSeparateWord && !isLabelled ? null : buildMatch(reading);

  if (zoneText.length > 2 || figureCount === 0 || mayBeOtherFormat) return null;
  if (isLabelled) return buildMatch(reading);
  if (isDate) return null;

  // "24 INC 004512", "20 M AT 143000" and "sheet 8930-1S GR 553727" have the shape of a reference.
  const mayBeOtherText =
    isSeparateWord ||
    mayBeDistance ||
    reading.letters === "GR" ||
    "ABYZ".includes(band);
  const isUsualSpelling =
    zoneGap === "" &&
    (bandGap === "" ||
      (band !== "M" && !mayBeOtherText && groups.length === 2));
  if (!mayBeOtherText && figureCount >= MIN_MESSAGE_FIGURE_COUNT)
    return buildMatch(reading);
  if (!isUsualSpelling && figureCount < YEAR_LENGTH) return null;
  return buildMatch(
    markTentative(reading, isUsualSpelling ? Infinity : REGIONAL_DISTANCE_M),
  );
}

function readPolarSquare(query, occurrence) {
  const [prefixText, band, bandGap, column, row] = occurrence;
  const start = occurrence.index;
  const { groups, figureCount, end, mayBeOtherFormat } = readFigures(
    query,
    start,
    start + prefixText.length,
  );
  const reading = { kind: "polar-mgrs", band, letters: column + row, groups };

  if (mayBeOtherFormat) return null;

  // "Ash" and "Bay 12" are names.
  const isWord =
    bandGap === "" &&
    !/^\d/.test(query.getTextAfter(start + prefixText.length));
  const hasManyFigures = figureCount >= MIN_MESSAGE_FIGURE_COUNT;
  const isCertain =
    (figureCount > 0 && query.hasGridLabel(start)) ||
    (query.isWhole(start, end) && (!isWord || hasManyFigures));
  if (isCertain) return { start, end, readings: [reading] };
  return hasManyFigures
    ? { start, end, readings: [markTentative(reading, REGIONAL_DISTANCE_M)] }
    : null;
}

/** Finds MGRS and USNG references that have their zone, or a polar band. */
export function findMgrsMatches(query) {
  return [
    ...collectMatches(query, ZONE_BAND_SQUARE, (occurrence) =>
      readUtmSquare(query, occurrence),
    ),
    ...collectMatches(query, POLAR_BAND_SQUARE, (occurrence) =>
      readPolarSquare(query, occurrence),
    ),
  ];
}
