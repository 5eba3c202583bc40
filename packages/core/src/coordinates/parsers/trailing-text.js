import { markTentative } from "./readings.js";

// Each shows that the last group is not the end of a reference.
const UNCLEAR_ENDINGS = [
  // "GR 5572 1430 hrs"
  /^ (?:HRS|HOURS|FT|FEET|HA|HECTARES|ACRES|LIT(?:RE|ER)S)\b/,
  // Dictation writes "two" and "four" as words: "5537 to 7".
  /^ (?:TOO?|FOR) \d{1,3}(?: OVER)?\W*$/,
];
// A map book's page and cell: "map ref 6442 E7".
const MAP_BOOK_CELL = /^ [A-Z]\d\d?\b/;

const LAST_GROUP = /^([ -])(\d{2}|\d{4})(?: OVER)?\W*$/;
const CLOCK_TIME = /^(?:[01]\d|2[0-3])[0-5]\d$/;
const MAX_FIGURE_COUNT = 10;

/** Dictation groups ten digits as a phone number, so "553-507-2750" can be 55350 72750. */
function listRegroupedReadings(readings, textAfter) {
  const [, separator, lastGroup] = LAST_GROUP.exec(textAfter) ?? [];
  if (!lastGroup || (separator === " " && CLOCK_TIME.test(lastGroup)))
    return [];

  return readings
    .map((reading) => ({
      ...reading,
      groups: [reading.groups.join("") + lastGroup],
    }))
    .filter(({ groups }) => groups[0].length <= MAX_FIGURE_COUNT)
    .map((reading) => markTentative(reading, reading.maxDistanceM ?? Infinity));
}

/** Returns the `readings` of a grid reference's `match`, as the text after its figures allows. */
export function applyTrailingText(query, match, readings) {
  const [{ kind, groups }] = readings;
  if (!groups || !/\d/.test(query.text[match.end - 1])) return readings;

  const textAfter = query.getTextAfter(match.end);
  const isMapBookPage =
    kind === "local" &&
    /^\d{4}$/.test(groups.join(" ")) &&
    MAP_BOOK_CELL.test(textAfter);
  const isUnclear =
    isMapBookPage || UNCLEAR_ENDINGS.some((pattern) => pattern.test(textAfter));
  return isUnclear
    ? readings.map((reading) => ({ ...reading, hasUnclearEnd: true }))
    : [...readings, ...listRegroupedReadings(readings, textAfter)];
}
