import { getToken } from "./tokens.js";

/**
 * One way to read the tokens from `startIndex` up to `endIndex` as a latitude or longitude.
 *
 * @typedef {object} Angle
 * @property {string[]} numbers Degrees, then any minutes and seconds.
 * @property {number} decimalCount Of the last of `numbers`.
 * @property {number} markCount How many of `numbers` have their ° ' or " mark.
 * @property {string} joiner The colon or hyphen between `numbers`, if any.
 * @property {"certain" | "possible"} [minus] "possible" is a hyphen that may only be punctuation.
 * @property {"N" | "S" | "E" | "W" | "O"} [hemisphere]
 * @property {string} [label]
 * @property {boolean} [isCompact] Written as DDMM or DDMMSS.
 * @property {number} startIndex
 * @property {number} endIndex
 */

export const UNIT_MARKS = ["°", "'", '"'];

/** O is west in Spanish, Portuguese and French, but east in German and Dutch. */
export const EAST_OR_WEST = "O";

const indexByWord = (wordsByValue) =>
  new Map(
    Object.entries(wordsByValue).flatMap(([value, words]) =>
      words.map((word) => [word, value]),
    ),
  );

const HEMISPHERE_WORDS = indexByWord({
  N: ["N", "NORTH", "NTH", "NORTE", "NORD"],
  S: ["S", "SOUTH", "STH", "SUR", "SUL", "SUD"],
  E: ["E", "EAST", "ESTE", "LESTE", "OST"],
  W: ["W", "WEST", "OESTE", "OUEST"],
  [EAST_OR_WEST]: ["O"],
});
const HEMISPHERE_AXES = { N: "lat", S: "lat", E: "lon", W: "lon", O: "lon" };
const LABEL_AXES = indexByWord({
  lat: ["LAT", "LATITUDE", "LATITUD", "Y"],
  lon: ["LON", "LONG", "LNG", "LONGITUDE", "LONGITUD", "X"],
});
const LABEL_PUNCTUATION = [":", "=", "."];
const COMPACT_START = /^\d{4}/;
const COMPACT_PATTERNS = {
  lat: /^(\d\d)(\d\d)(\d\d)?(\.\d+)?$/,
  lon: /^(\d{3})(\d\d)(\d\d)?(\.\d+)?$/,
};

/** Returns the axes ("lat" or "lon") that an angle's hemisphere and label give it. */
export function getAngleAxes({ hemisphere, label }) {
  return {
    hemisphereAxis: HEMISPHERE_AXES[hemisphere],
    labelAxis: LABEL_AXES.get(label),
  };
}

/** Returns "lat" or "lon" if the text fixes the angle's axis. */
export function getAngleAxis({ hemisphere, label }) {
  return HEMISPHERE_AXES[hemisphere] ?? LABEL_AXES.get(label);
}

/** Signs, unit marks, hemispheres and labels. */
export const ANGLE_MARKERS = [
  "-",
  ...UNIT_MARKS,
  ...HEMISPHERE_WORDS.keys(),
  ...LABEL_AXES.keys(),
];

/** Tests whether an angle can begin at the token `index`. A number never leaves its sign behind. */
export function canStartAngle(tokens, index) {
  const { type, text, isAttached } = tokens[index];
  if (type === "number") {
    const hasSign = isAttached && tokens[index - 1].text === "-";
    const lacksHemisphere =
      COMPACT_START.test(text) &&
      !HEMISPHERE_WORDS.has(getToken(tokens, index + 1).text);
    return !hasSign && !lacksHemisphere;
  }
  return (
    text === "-" ||
    text === "+" ||
    HEMISPHERE_WORDS.has(text) ||
    LABEL_AXES.has(text)
  );
}

/** A letter that touches only one of its neighbouring numbers belongs to that one. */
function getHemisphereSide(tokens, index) {
  const previous = getToken(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  const touchesPrevious =
    tokens[index].isAttached &&
    (previous.type === "number" || UNIT_MARKS.includes(previous.text));
  const touchesNext = next.isAttached && next.type === "number";
  if (touchesPrevious === touchesNext) return "either";
  return touchesPrevious ? "suffix" : "prefix";
}

function classifyHyphen(tokens, index) {
  const previous = getToken(tokens, index - 1);
  if (previous.text === "," || previous.text === ";") return "certain";

  const touchesPrevious =
    tokens[index].isAttached &&
    (previous.type !== "symbol" || UNIT_MARKS.includes(previous.text));
  return getToken(tokens, index + 1).isAttached && !touchesPrevious
    ? "certain"
    : "possible";
}

function readPrefix(tokens, startIndex) {
  const prefix = {
    label: undefined,
    hemisphere: undefined,
    minus: undefined,
    endIndex: startIndex,
  };
  const peekText = () => getToken(tokens, prefix.endIndex).text;
  const consumeWord = () => {
    const word = tokens[prefix.endIndex++].text;
    while (LABEL_PUNCTUATION.includes(peekText())) prefix.endIndex++;
    return word;
  };

  if (LABEL_AXES.has(peekText())) prefix.label = consumeWord();
  if (
    HEMISPHERE_WORDS.has(peekText()) &&
    getHemisphereSide(tokens, prefix.endIndex) !== "suffix"
  ) {
    prefix.hemisphere = HEMISPHERE_WORDS.get(consumeWord());
  }
  if (peekText() === "-")
    prefix.minus = classifyHyphen(tokens, prefix.endIndex);
  if (peekText() === "-" || peekText() === "+") prefix.endIndex++;
  return prefix;
}

/** Tests whether the token at `index` is a colon or hyphen that joins two numbers. */
export function isJoiner(tokens, index) {
  const { text, isAttached } = getToken(tokens, index);
  const next = getToken(tokens, index + 1);
  return (
    (text === ":" || text === "-") &&
    isAttached &&
    next.isAttached &&
    next.type === "number"
  );
}

/** Returns the angles of one, two and three numbers that follow `prefix`. */
function readNumbers(
  tokens,
  startIndex,
  { label, hemisphere, minus, endIndex: firstIndex },
) {
  const angles = [];
  let numbers = [];
  let markCount = 0;
  let joiner = "";
  let index = firstIndex;

  while (
    numbers.length < UNIT_MARKS.length &&
    getToken(tokens, index).type === "number"
  ) {
    const nextText = getToken(tokens, index + 1).text;
    const hasMark = nextText === UNIT_MARKS[numbers.length];
    if (!hasMark && UNIT_MARKS.includes(nextText)) break;

    const { text } = tokens[index];
    const decimalCount = text.includes(".")
      ? text.length - text.indexOf(".") - 1
      : 0;
    numbers = numbers.concat(text);
    if (hasMark) markCount++;
    index += hasMark ? 2 : 1;
    angles.push({
      label,
      hemisphere,
      minus,
      numbers,
      decimalCount,
      markCount,
      joiner,
      startIndex,
      endIndex: index,
    });

    if (decimalCount > 0) break;
    if (isJoiner(tokens, index)) joiner = tokens[index++].text;
  }
  return angles;
}

/** Returns `angle` as it is, and with each hemisphere and label that follows it. */
function listSuffixVariants(tokens, angle) {
  const variants = [angle];
  const nextText = getToken(tokens, angle.endIndex).text;
  if (
    !angle.hemisphere &&
    HEMISPHERE_WORDS.has(nextText) &&
    getHemisphereSide(tokens, angle.endIndex) !== "prefix"
  ) {
    variants.push({
      ...angle,
      hemisphere: HEMISPHERE_WORDS.get(nextText),
      endIndex: angle.endIndex + 1,
    });
  }

  const longest = variants.at(-1);
  const label = getToken(tokens, longest.endIndex).text;
  if (!angle.label && label.length > 1 && LABEL_AXES.has(label)) {
    variants.push({ ...longest, label, endIndex: longest.endIndex + 1 });
  }
  return variants;
}

/** Splits aviation's DDMM[SS]. Returns null for any other number of four or more whole digits. */
function expandCompactAngle(angle) {
  if (!COMPACT_START.test(angle.numbers[0])) return angle;
  if (!angle.hemisphere || angle.numbers.length > 1) return null;

  const occurrence = COMPACT_PATTERNS[HEMISPHERE_AXES[angle.hemisphere]].exec(
    angle.numbers[0],
  );
  if (!occurrence) return null;

  const [, degrees, minutes, seconds, fraction = ""] = occurrence;
  const numbers = seconds
    ? [degrees, minutes, seconds + fraction]
    : [degrees, minutes + fraction];
  return { ...angle, numbers, isCompact: true };
}

/** Returns every `Angle` that starts at the token `startIndex`. */
export function readAngles(tokens, startIndex) {
  return readNumbers(tokens, startIndex, readPrefix(tokens, startIndex))
    .flatMap((angle) => listSuffixVariants(tokens, angle))
    .map(expandCompactAngle)
    .filter(Boolean);
}
