const LATITUDE_WORD = "LAT(?:ITUDE?)?";
const LONGITUDE_WORD = "(?:LONGITUDE?|LONG|LON|LNG)";
const AXIS_WORD = `(?:${LATITUDE_WORD}|${LONGITUDE_WORD}|EASTING|NORTHING)`;
const LABEL_JOINER = "(?: AND |[ /,&-]{0,3})";
const LABEL_UNIT = " ?\\((?:DEG(?:REES)?|DD|DDM|DMS|M|°)\\)";

const GROUPED_EASTING_NORTHING =
  /\b(?<!\.)((?:[012][, .'])?\d{3}([, .'])\d{3})(\D{1,14})(\d\2\d{3}\2\d{3})(?!\d)/g;
const LONE_COMMA_NUMBER = /(?<![\d.]|\d,)(\d+),(\d+)(?![.,]?\d)/g;

const removeGrouping = (digits) => digits.replace(/\D/g, "");

const NOTATION_REPLACEMENTS = [
  [/_/g, " "],
  // Quotation marks, as in JSON and GPX, are not minute or second marks.
  [/(["'*])(?<![\dA-Z].)([^"'°*]*)\1/g, "$2"],
  // Substitutes for the degree mark: 33*39' and 33o39'.
  [/(\d)(?: ?\*|O(?= ?\d\d?(?:\.\d+)?'))/g, "$1°"],
  // "GPS Latitude (deg)" and "latitude is".
  [
    new RegExp(`\\b(?:GPS ?)?(${AXIS_WORD})\\b(?:${LABEL_UNIT}| IS\\b)?`, "g"),
    "$1",
  ],
  [
    new RegExp(`\\b${LATITUDE_WORD}${LABEL_JOINER}${LONGITUDE_WORD}\\b`, "g"),
    "LATLON",
  ],
  [
    new RegExp(`\\b${LONGITUDE_WORD}${LABEL_JOINER}${LATITUDE_WORD}\\b`, "g"),
    "LONLAT",
  ],
  // A pause inside one angle: 33°, 39' and 25".
  [/°(?:,| AND)(?= \d\d?(?:\.\d+)?')/g, "°"],
  [/'(?:,| AND)(?= \d\d?(?:\.\d+)?")/g, "'"],
  // 33.657(S).
  [/\(([NSEW])\)/g, "$1"],
  // Nautical 42'.75.
  [/(\d)([°'"])(\.\d+)/g, "$1$3$2"],
  // NMEA: 3339.4,S,15021.7,E.
  [/(\d),([NS]),([\d.]+),([EW])\b/g, "$1$2 $3$4"],
  // ISO 6709: +44.3127-121.6119/.
  [/^([+-]\d\d\.\d+)([+-]\d{3}\.\d+)(?:[+-][\d.]+)?\/$/, "$1, $2"],
  // A stray space before a decimal point: 33 .657, but not .5 ha.
  [/\b(?<!\.)(\d{1,3}) \.(?=\d)(?!\d+ ?(?:HA|HECT|AC|KM|MI|NM))/g, "$1."],
  // A fraction without its zero: -.42.
  [/(^|[ ,(-])\.(?=\d)/g, "$10."],
  // 56H/KH/553/727.
  [/\b(\d\d?[C-X])([/.])([A-Z]{2})\2(?=\d)/g, "$1 $3 "],
  // UTM without spaces: 56H2553506272750.
  [/\b(\d\d?[C-X]) ?(0?[1-8]\d{5})(\d{7})\b/g, "$1 $2 $3"],
  // 255,350 6,272,750.
  [
    GROUPED_EASTING_NORTHING,
    (match, easting, groupSeparator, gap, northing) =>
      removeGrouping(easting) + gap + removeGrouping(northing),
  ],
  // Decimal commas that `convertDecimalCommas` cannot count: -33,657,150,361 and 39,4'.
  [/^([([]?-?\d{1,3}),(\d{3,}),(\d{1,3}),(\d{3,}[)\]]?)$/, "$1.$2,$3.$4"],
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
