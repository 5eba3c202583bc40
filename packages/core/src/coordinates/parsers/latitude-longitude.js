import {
  areWrittenAlike,
  countAxes,
  hasClearEnd,
  hasClearStart,
  rateMessagePair,
  resemblesOtherNumbers,
  scorePair,
} from "./angle-pair-rules.js";
import { canStartAngle, getAngleAxis, readAngles } from "./angle.js";
import { markTentative, REGIONAL_DISTANCE_M } from "./readings.js";
import { getToken, tokenizeText } from "./tokens.js";

const SEPARATORS = new Set([
  ",",
  ";",
  "/",
  "\\",
  "|",
  "&",
  "(",
  ")",
  "[",
  "]",
  "X",
  "BY",
  "AND",
]);
const MAX_SEPARATOR_COUNT = 3;
const MAX_PAIR_LENGTH = 120;
const ORDER_LABELS = new Map([
  ["LATLON", ["LAT", "LON"]],
  ["LONLAT", ["LON", "LAT"]],
]);

function isSeparator(tokens, index) {
  const { text } = getToken(tokens, index);
  const next = getToken(tokens, index + 1);
  // Before a number, a hyphen is read with the angle, as a possible minus sign.
  if (text === "-") return next.type !== "number";
  if (text === ".")
    return getToken(tokens, index - 1).type === "word" || next.type === "word";
  return SEPARATORS.has(text);
}

/** Lists the indexes at which the next item can start, after any separators from `index`. */
function listNextIndexes(tokens, index) {
  const indexes = [index];
  while (
    indexes.length <= MAX_SEPARATOR_COUNT &&
    isSeparator(tokens, indexes.at(-1))
  ) {
    indexes.push(indexes.at(-1) + 1);
  }
  return indexes;
}

/** Applies a preceding "Lat/Long", "Lon/Lat" or well-known text's "POINT(" to an unlabelled pair. */
function applyOrderLabel(tokens, pair) {
  let index = pair.first.startIndex - 1;
  while (getToken(tokens, index).type === "symbol") index--;

  const { text } = getToken(tokens, index);
  const isWellKnownText =
    text === "POINT" &&
    index === 0 &&
    tokens[1].text === "(" &&
    !pair.hasSeparator;
  const labels = ORDER_LABELS.get(isWellKnownText ? "LONLAT" : text);
  if (!labels || countAxes(pair) > 0) return pair;
  return {
    ...pair,
    first: { ...pair.first, label: labels[0] },
    second: { ...pair.second, label: labels[1] },
  };
}

function buildPair(query, tokens, first, second) {
  const start = tokens[first.startIndex].start;
  const end = tokens[second.endIndex - 1].end;
  const isWhole = query.isWhole(start, end);
  if (!areWrittenAlike(first, second, isWhole)) return null;

  const pair = applyOrderLabel(tokens, {
    first,
    second,
    start,
    end,
    hasSeparator: second.startIndex > first.endIndex,
  });
  const confidence = isWhole ? "certain" : rateMessagePair(pair);
  if (!confidence || !hasClearStart(tokens, pair) || !hasClearEnd(tokens, pair))
    return null;
  return { ...pair, confidence, score: scorePair(pair) };
}

function listPairs(query, tokens) {
  const anglesByIndex = tokens.map((_, index) =>
    canStartAngle(tokens, index) ? readAngles(tokens, index) : [],
  );
  const pairs = [];

  for (const first of anglesByIndex.flat()) {
    for (const secondIndex of listNextIndexes(tokens, first.endIndex)) {
      for (const second of anglesByIndex[secondIndex] ?? []) {
        const pair = buildPair(query, tokens, first, second);
        if (pair) pairs.push(pair);
      }
    }
  }
  return pairs;
}

/**
 * Returns the pair without a lone letter or label that may belong to the sentence, as in
 * "Smith Road South 44.1, -121.2". Returns null if it has none.
 */
function removeStrayMarker(tokens, pair) {
  if (countAxes(pair) !== 1) return null;

  const { first, second } = pair;
  const isLeading =
    tokens[first.startIndex].type === "word" &&
    first.startIndex > 0 &&
    !tokens[first.startIndex + 1].isAttached;
  const lastToken = tokens[second.endIndex - 1];
  const isTrailing =
    lastToken.type === "word" &&
    !lastToken.isAttached &&
    second.endIndex < tokens.length;
  const endsSentence =
    tokens[first.startIndex].type === "word" &&
    first.startIndex > 0 &&
    tokens[first.startIndex + 1].type === "symbol";
  if (!isLeading && !isTrailing && !endsSentence) return null;

  const removeMarker = (angle) => ({
    ...angle,
    hemisphere: undefined,
    label: undefined,
  });
  return { ...pair, first: removeMarker(first), second: removeMarker(second) };
}

function buildReading({ first, second, confidence }) {
  const reading = { kind: "angles", angles: [first, second] };
  if (confidence === "certain") return reading;
  return markTentative(
    reading,
    confidence === "probable" ? Infinity : REGIONAL_DISTANCE_M,
  );
}

/** Returns the readings of `best` and of the `rivals` that read the same text another way. */
function buildReadings(tokens, best, rivals, { reference }) {
  if (reference && resemblesOtherNumbers(best))
    return [buildReading({ ...best, confidence: "possible" })];

  const plainPair = removeStrayMarker(tokens, best);
  if (plainPair) {
    return [
      buildReading(plainPair),
      buildReading({
        ...best,
        confidence: reference ? "possible" : "probable",
      }),
    ];
  }

  // In "3.2 W 51.5" the letter can belong to either number.
  const sharesMarker = (rival) =>
    countAxes(best) === 1 &&
    countAxes(rival) === 1 &&
    getAngleAxis(rival.first) !== getAngleAxis(best.first);
  const equalRivals = rivals.filter((rival) => {
    const hasSameSpan = rival.start === best.start && rival.end === best.end;
    const isNested = (rival.start - best.start) * (rival.end - best.end) <= 0;
    return hasSameSpan
      ? sharesMarker(rival)
      : !isNested && rival.score === best.score;
  });
  if (equalRivals.length === 0) return [buildReading(best)];

  const removeCertainty = (pair) =>
    pair.confidence === "certain" ? { ...pair, confidence: "probable" } : pair;
  return [best, ...equalRivals].map(removeCertainty).map(buildReading);
}

function countPairsBefore(sortedPairs, offset) {
  const index = sortedPairs.findIndex(({ start }) => start >= offset);
  return index < 0 ? sortedPairs.length : index;
}

const compareByQuality = (first, second) =>
  second.score - first.score ||
  first.start - second.start ||
  second.end - first.end;

/** Finds latitude and longitude in decimal degrees, degrees and minutes, DMS and aviation form. */
export function findLatitudeLongitudeMatches(query, options) {
  const tokens = tokenizeText(query.text);
  const matches = [];
  let pairs = listPairs(query, tokens);

  while (pairs.length > 0) {
    const leftmostStart = pairs[0].start;
    const nearbyPairs = pairs.slice(
      0,
      countPairsBefore(pairs, leftmostStart + MAX_PAIR_LENGTH),
    );
    const [leftmost] = nearbyPairs
      .filter(({ start }) => start === leftmostStart)
      .sort(compareByQuality);

    // In a list of positions, the end of one and the start of the next are not a rival pair.
    const nextIndexes = listNextIndexes(tokens, leftmost.second.endIndex);
    const isListed = nearbyPairs.some(
      ({ first, score }) =>
        nextIndexes.includes(first.startIndex) && score >= leftmost.score - 1,
    );
    const isRival = ({ start, end, score }) =>
      start < leftmost.end &&
      (!isListed || end <= leftmost.end || score > leftmost.score + 1);
    const [best, ...rivals] = nearbyPairs
      .filter(isRival)
      .sort(compareByQuality);

    matches.push({
      start: best.start,
      end: best.end,
      readings: buildReadings(tokens, best, rivals, options),
    });
    pairs = pairs.slice(countPairsBefore(pairs, best.end));
  }
  return matches;
}
