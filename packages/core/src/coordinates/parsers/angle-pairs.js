import {
  areWrittenAlike,
  countAxes,
  hasClearEnd,
  hasClearStart,
  rateMessagePair,
  scorePair,
} from "./angle-pair-rules.js";
import { ANGLE_MARKERS, canStartAngle, readAngles } from "./angle.js";
import { MAX_CERTAIN_MATCH_COUNT } from "./readings.js";
import { getToken } from "./tokens.js";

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
const ORDER_LABELS = new Map([
  ["LATLON", ["LAT", "LON"]],
  ["LONLAT", ["LON", "LAT"]],
]);

const PAIR_MARKERS = new Set([
  ...ANGLE_MARKERS,
  ...ORDER_LABELS.keys(),
  "POINT",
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
export function listNextIndexes(tokens, index) {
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

/**
 * Lists the runs of tokens, between ordinary words, that can hold a pair. Inside a message that
 * takes a decimal or a marker, so dates, times and phone numbers are never read as angles.
 */
function listCandidateRuns(query, tokens) {
  const runs = [];
  let startIndex = 0;
  let numberCount = 0;
  let hasMarker = false;

  for (let index = 0; index <= tokens.length; index++) {
    const { type, text } = getToken(tokens, index);
    if (type === "number") {
      numberCount++;
      hasMarker ||= text.includes(".");
    } else if (PAIR_MARKERS.has(text)) {
      hasMarker = true;
    } else if (type !== "symbol" && !SEPARATORS.has(text)) {
      if (
        numberCount >= 2 &&
        (hasMarker ||
          query.isWhole(tokens[startIndex].start, tokens[index - 1].end))
      ) {
        runs.push({ startIndex, endIndex: index });
      }
      startIndex = index + 1;
      numberCount = 0;
      hasMarker = false;
    }
  }
  return runs;
}

function listRunPairs(query, tokens, { startIndex, endIndex }) {
  const anglesByIndex = new Map();
  for (let index = startIndex; index < endIndex; index++) {
    if (canStartAngle(tokens, index))
      anglesByIndex.set(index, readAngles(tokens, index));
  }

  const pairs = [];
  for (const first of [...anglesByIndex.values()].flat()) {
    for (const secondIndex of listNextIndexes(tokens, first.endIndex)) {
      for (const second of anglesByIndex.get(secondIndex) ?? []) {
        const pair = buildPair(query, tokens, first, second);
        if (pair) pairs.push(pair);
      }
    }
  }
  return pairs;
}

/** Lists every way to read two adjacent angles as a position, in order. A long list is cut short. */
export function listPairs(query, tokens) {
  const pairs = [];
  let certainRunCount = 0;

  for (const run of listCandidateRuns(query, tokens)) {
    const runPairs = listRunPairs(query, tokens, run);
    pairs.push(...runPairs);
    if (runPairs.some(({ confidence }) => confidence === "certain"))
      certainRunCount++;
    if (certainRunCount === MAX_CERTAIN_MATCH_COUNT) break;
  }
  return pairs;
}
