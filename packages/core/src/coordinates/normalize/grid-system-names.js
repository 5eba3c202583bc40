import { findLabelledDatum } from "./datum-label.js";
import { NAME_RULES } from "./name-rules.js";

/**
 * A grid or datum that the text names.
 *
 * @typedef {import("./name-rules.js").NameMeaning & { text: string, start: number, end: number }} GridSystemName
 */

const NAME_PATTERN = new RegExp(
  `\\b(?=[A-Z1])(?:${NAME_RULES.map(({ source }) => `(${source})`).join("|")})(?=Z?\\d|\\b)`,
  "g",
);
const NEGATION_AT_END = /\bNOT (?:IN |ON )?$/;
const NEGATION_LENGTH = 8;

const isNegated = (text, { start }) =>
  NEGATION_AT_END.test(text.slice(Math.max(0, start - NEGATION_LENGTH), start));

const blankName = (text, { start, end }) =>
  text.slice(0, start) + " ".repeat(end - start) + text.slice(end);

function listNames(text) {
  const names = Array.from(text.matchAll(NAME_PATTERN), (occurrence) => {
    const [nameText, ...captures] = occurrence;
    return {
      ...NAME_RULES[captures.indexOf(nameText)],
      text: nameText,
      start: occurrence.index,
      end: occurrence.index + nameText.length,
    };
  });
  if (names.some(({ isGeneric, mayBeWord }) => !isGeneric && !mayBeWord))
    return names.filter(({ mayBeWord }) => !mayBeWord);

  const labelledName = findLabelledDatum(text);
  return labelledName
    ? [...names.filter(({ isGeneric }) => isGeneric), labelledName]
    : names;
}

/** Returns the `GridSystemName`s that apply in `text`, and `text` with spaces in place of every name. */
export function extractGridSystemNames(text) {
  const names = listNames(text);
  return {
    names: names.filter((name) => !isNegated(text, name)),
    remainingText: names.reduce(blankName, text),
  };
}

const measureGap = (first, second) =>
  Math.max(first.start - second.end, second.start - first.end);

function findNearest(spans, origin) {
  return spans.reduce((nearest, span) =>
    measureGap(span, origin) <= measureGap(nearest, origin) ? span : nearest,
  );
}

/** Returns the name that applies to `match`: one of those nearest to it, or else any in the text. */
export function findNameForMatch(names, match, allMatches) {
  if (names.length === 0) return undefined;

  const ownNames = names.filter(
    (name) => findNearest(allMatches, name) === match,
  );
  const eligibleNames = ownNames.length > 0 ? ownNames : names;
  const datumNames = eligibleNames.filter(({ isGeneric }) => !isGeneric);
  return findNearest(datumNames.length > 0 ? datumNames : eligibleNames, match);
}
