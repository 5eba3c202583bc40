import { countAxes, resemblesOtherNumbers } from "./angle-pair-rules.js";
import { listNextIndexes, listPairs } from "./angle-pairs.js";
import { getAngleAxis } from "./angle.js";
import { markTentative, REGIONAL_DISTANCE_M } from "./readings.js";
import { tokenizeText } from "./tokens.js";

const MAX_PAIR_LENGTH = 120;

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
