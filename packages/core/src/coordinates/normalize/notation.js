const LATITUDE_WORD = "LAT(?:ITUDE)?";
const LONGITUDE_WORD = "(?:LONGITUDE|LONG|LON|LNG)";
const LABEL_JOINER = "(?: AND |[ /,&_-]{0,3})";

const GROUPED_EASTING_NORTHING =
  /\b(?<!\.)((?:[012][, ])?\d{3}[, ]\d{3})(\D{1,14})(\d[, ]\d{3}[, ]\d{3})(?!\d)/g;
const LONE_COMMA_NUMBER = /(?<![\d.]|\d,)(\d+),(\d+)(?![.,]?\d)/g;

const removeGrouping = (digits) => digits.replace(/[, ]/g, "");

const NOTATION_REPLACEMENTS = [
  // Quotation marks, as in JSON and GPX, are not minute or second marks.
  [/(["'*])(?<![\dA-Z].)([^"'°*]*)\1/g, "$2"],
  [/(\d) ?\*/g, "$1°"],
  [
    new RegExp(`\\b${LATITUDE_WORD}${LABEL_JOINER}${LONGITUDE_WORD}\\b`, "g"),
    "LATLON",
  ],
  [
    new RegExp(`\\b${LONGITUDE_WORD}${LABEL_JOINER}${LATITUDE_WORD}\\b`, "g"),
    "LONLAT",
  ],
  // Nautical 42'.75, NMEA's comma-separated hemispheres, and a fraction without its zero.
  [/(\d)([°'"])(\.\d+)/g, "$1$3$2"],
  [/(\d),([NS]),([\d.]+),([EW])\b/g, "$1$2 $3$4"],
  [/(^|[ ,(-])\.(?=\d)/g, "$10."],
  [
    GROUPED_EASTING_NORTHING,
    (match, easting, separator, northing) =>
      removeGrouping(easting) + separator + removeGrouping(northing),
  ],
  [/^(-?\d{1,3}),(\d{3,}),(\d{1,3}),(\d{3,})$/, "$1.$2,$3.$4"],
  [/(\d),(\d+['"])/g, "$1.$2"],
];

/** One comma between digits separates a pair. Two such numbers have decimal commas. */
function convertDecimalCommas(text) {
  const commaNumberCount = /\d,\d/.test(text)
    ? (text.match(LONE_COMMA_NUMBER)?.length ?? 0)
    : 0;
  return commaNumberCount >= 2
    ? text.replace(LONE_COMMA_NUMBER, "$1.$2")
    : text;
}

/** Converts "26D37M03S" to marks. */
function convertUnitLetters(text) {
  const markedText = text
    .replace(/(\d) ?D(?= ?\d{1,2}(?!\d))/g, "$1°")
    .replace(/(\.\d+) ?D(?=[NSEW]?\b)/g, "$1°")
    .replace(/(° ?[\d.]+) ?M(?=[NSEW]?(?![A-Z]))/g, "$1'");
  if (markedText === text) return text;

  // In "33D42M45S 150D18M39E" the longitude has no seconds letter, so the S is south.
  const hasUnmarkedSeconds = /' ?[\d.]+ ?[EW]\b/.test(markedText);
  return hasUnmarkedSeconds
    ? markedText
    : markedText.replace(/(' ?[\d.]+) ?S(?=[NSEW]?(?![A-Z]))/g, '$1"');
}

/** Reduces the ways of writing numbers, units and labels in upper-case `text` to one. */
export function normalizeNotation(text) {
  const replacedText = NOTATION_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  return convertUnitLetters(convertDecimalCommas(replacedText));
}
