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
import { findPlusCodeMatches } from "./plus-code.js";
import { findPolarMgrsMatches } from "./polar-mgrs.js";
import { findTopo50Matches } from "./topo50.js";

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

const getLength = ({ start, end }) => end - start;
const isTentative = ({ readings }) =>
  readings.every(({ maxDistanceM }) => maxDistanceM !== undefined);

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

/** Returns the `Reading`s of every position in `text`, each with the grid name that applies to it. */
export function findReadings(text, options) {
  const links = extractLinks(normalizeCharacters(text), findLinkValueReadings);
  const query = createQuery(links.remainingText);
  const matches = findMatches(query, options);

  const textReadings = matches.flatMap((match) =>
    listNamedReadings(query, match, matches),
  );
  return [...textReadings, ...links.readings];
}
