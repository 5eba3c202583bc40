import { normalizeCharacters } from "../normalize/characters.js";
import { createQuery } from "../normalize/create-query.js";
import { findEastingNorthingMatches } from "./easting-northing.js";
import { findLatitudeLongitudeMatches } from "./latitude-longitude.js";
import { findLetteredSquareMatches } from "./lettered-square.js";
import { extractLinks } from "./links.js";
import {
  findContinuationMatches,
  findLocalReferenceMatches,
} from "./local-reference.js";
import { findMgrsMatches } from "./mgrs.js";
import { listNamedReadings } from "./named-readings.js";
import { findOffset } from "./offsets.js";
import { findPlusCodeMatches } from "./plus-code.js";
import { findPolarMgrsMatches } from "./polar-mgrs.js";
import { isTentative } from "./readings.js";
import { applySeparateSquares } from "./separate-squares.js";
import { findTopo50Matches } from "./topo50.js";
import { applyTrailingText } from "./trailing-text.js";

// When two parsers match the same span, the earlier one wins.
const PARSERS = [
  findPlusCodeMatches,
  findMgrsMatches,
  findPolarMgrsMatches,
  findTopo50Matches,
  findLetteredSquareMatches,
  findLocalReferenceMatches,
  findLatitudeLongitudeMatches,
  findEastingNorthingMatches,
];

// After an everyday phrase, a small number is no correction: "sorry, 20 min late".
const CORRECTION =
  /^\W*(?:CORRECTION\D*\d|(?:SORRY|I MEAN|SHOULD BE|MAKE THAT)\W+(?:\d{3}|\d+\.\d\d))/;

const getLength = ({ start, end }) => end - start;

/** Drops each match that overlaps a longer certain one. A tentative match displaces nothing. */
function selectMatches(matches, textLength) {
  const certainMatches = [];
  const isCharacterMatched = new Array(textLength).fill(false);
  const isDisplaced = ({ start, end }) =>
    isCharacterMatched.slice(start, end).includes(true);

  const longestFirst = matches
    .filter((match) => !isTentative(match))
    .sort((first, second) => getLength(second) - getLength(first));
  for (const match of longestFirst) {
    if (isDisplaced(match)) continue;
    certainMatches.push(match);
    isCharacterMatched.fill(true, match.start, match.end);
  }

  const tentativeMatches = matches.filter(
    (match) => isTentative(match) && !isDisplaced(match),
  );
  return [...certainMatches, ...tentativeMatches].sort(
    (first, second) => first.start - second.start,
  );
}

function findMatches(query, options) {
  const matches = selectMatches(
    PARSERS.flatMap((findFormatMatches) => findFormatMatches(query, options)),
    query.text.length,
  );
  return matches.flatMap((match) =>
    isTentative(match)
      ? [match]
      : [match, ...findContinuationMatches(query, match)],
  );
}

/** A link's value counts only if all of it is a position that is the same for every reader. */
function findLinkValueReadings(value) {
  // Whole numbers, such as "12 34", are a pin's label.
  if (/^[\d /-]+$/.test(value)) return [];

  const query = createQuery(normalizeCharacters(value));
  const isAbsolute = ({ kind, code }) =>
    kind === "angles" || kind === "mgrs" || code?.indexOf("+") === 8;
  return findMatches(query, {})
    .filter(({ start, end }) => query.isWhole(start, end))
    .flatMap(({ readings }) => readings.filter(isAbsolute));
}

/** Tests for figures that correct `match` but are not a position: "GR 553 727 correction 728". */
function hasPartialCorrection(query, match, allMatches) {
  const correction = CORRECTION.exec(query.getTextAfter(match.end));
  if (!correction) return false;

  const correctionEnd = match.end + correction[0].length;
  return !allMatches.some(
    ({ start }) => start >= match.end && start < correctionEnd,
  );
}

/** Returns the readings of `match`, as the text around it qualifies them. */
function listContextReadings(query, options, match, allMatches) {
  if (hasPartialCorrection(query, match, allMatches))
    return [{ kind: "invalid", reason: "partial_correction" }];

  const writtenReadings = applyTrailingText(
    query,
    match,
    applySeparateSquares(query, options, match),
  );
  const readings = listNamedReadings(query, match, writtenReadings, allMatches);
  const offset = findOffset(query, match.start);
  return offset
    ? [...readings.map((reading) => ({ ...reading, offset })), ...readings]
    : readings;
}

/** Yields the `Reading`s of each position in `text`, so that a long list is qualified only as far as it is read. */
export function* findReadings(text, options) {
  const links = extractLinks(normalizeCharacters(text), findLinkValueReadings);
  const query = createQuery(links.remainingText);
  const matches = findMatches(query, options);

  for (const match of matches)
    yield* listContextReadings(query, options, match, matches);
  yield* links.readings;
}
