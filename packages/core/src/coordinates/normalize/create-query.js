import { normalizeDictation } from "./dictation.js";
import { expandEpsgCodes } from "./epsg-codes.js";
import { extractGridSystemNames } from "./grid-system-names.js";
import { normalizeNotation } from "./notation.js";

const LEADING_FILLER =
  /^[^\dA-Z]*(?:(?:LOCATION|LOC|POSITION|POS|CO-?ORD(?:INATE)?S?|GPS|REF|GO ?TO)\b[^\dA-Z]*)*/;
const LAST_ALPHANUMERIC = /[\dA-Z][^\dA-Z]*$/;
const GRID_LABELS = [
  "G[./]?R",
  "(?<!CATTLE |STOCK |POWER )GRID",
  "(?:GRID|MAP) ?REF(?:ERENCE)?",
  "GRID CO-?ORD(?:INATE)?S?",
];
const GRID_LABEL_AT_END = new RegExp(
  `\\b(?:${GRID_LABELS.join("|")})(?: IS| OF| AT|,? FIGURES)?[ .,:=#(-]*$`,
);
const NAME_GAP = /^[ :=(-]*$/;
const CONTEXT_LENGTH = 32;

const WHOLE_MGRS =
  /^(\d{1,2}(?=[A-Z]{3}\d*$| ?[A-Z]{3} ?\d{3,5} ?\d{3,5}$) ?[C-X])(?=[A-Z]{2})/;
const COMPACT_MGRS =
  /\b(?<!\.)(\d{1,2}[C-X])(?=[A-Z]{2}(?:\d{6}| ?\d{3,5} \d{3}))/g;

/** A band and square can spell a word, as in "13SEC3145062661". A space keeps them letters. */
function separateBandLetter(text) {
  return text.replace(WHOLE_MGRS, "$1 ").replace(COMPACT_MGRS, "$1 ");
}

/**
 * Normalises `text` for the format parsers, and answers their questions about a span's context.
 *
 * @param {string} text The result of `normalizeCharacters`, without links.
 */
export function createQuery(text) {
  const spelledText = normalizeDictation(
    separateBandLetter(text.toUpperCase()),
  );
  const { names, remainingText } = extractGridSystemNames(
    normalizeNotation(expandEpsgCodes(spelledText)),
  );
  const contentStart = LEADING_FILLER.exec(remainingText)[0].length;
  const contentEnd = remainingText.search(LAST_ALPHANUMERIC) + 1;

  const getTextBefore = (start) =>
    remainingText.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const followsName = (start) =>
    names.some(
      ({ end }) =>
        end <= start && NAME_GAP.test(remainingText.slice(end, start)),
    );

  return {
    text: remainingText,
    names,
    getTextBefore,
    getTextAfter: (end) => remainingText.slice(end, end + CONTEXT_LENGTH),
    /** Tests whether the span is the whole query, as opposed to part of a message. */
    isWhole: (start, end) => start <= contentStart && end >= contentEnd,
    /** Tests whether "GR", "grid" or a grid system's name comes directly before `start`. */
    hasGridLabel: (start) =>
      GRID_LABEL_AT_END.test(getTextBefore(start)) || followsName(start),
  };
}
