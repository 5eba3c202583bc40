import { EAST_OR_WEST, getAngleAxis, isJoiner, UNIT_MARKS } from "./angle.js";
import { getToken } from "./tokens.js";

const RADIO_FREQUENCY = /\.\d\d(?:00?|25|50?|75)$/;

// Weather readings and prices have one or two decimals.
const MIN_MESSAGE_DECIMAL_COUNT = 2;
const DISTINCTIVE_DECIMAL_COUNT = 3;
const MAX_DAY_OF_MONTH = 31;

const isFullyMarked = ({ numbers, markCount }) => markCount === numbers.length;
const isDelimited = (angle) =>
  angle.markCount > 0 || getAngleAxis(angle) !== undefined;

/** Counts the angles of a pair whose axis the text fixes. */
export function countAxes({ first, second }) {
  return (getAngleAxis(first) ? 1 : 0) + (getAngleAxis(second) ? 1 : 0);
}

/** Tests whether two angles are written alike, so that neither has taken in an unrelated number. */
export function areWrittenAlike(first, second, isWhole) {
  // X is a label only opposite Y. Otherwise it separates the angles.
  if (
    (first.label === "X" || second.label === "X") !==
    (first.label === "Y" || second.label === "Y")
  )
    return false;
  // O is a hemisphere only opposite another. Otherwise it is a mistyped zero or a word.
  const hemispheres = [first.hemisphere, second.hemisphere];
  if (hemispheres.includes(EAST_OR_WEST) && hemispheres.includes(undefined))
    return false;
  if (first.isCompact || second.isCompact)
    return first.isCompact === second.isCompact;
  if (first.numbers.length === second.numbers.length)
    return first.joiner === second.joiner;
  if (isFullyMarked(first) && isFullyMarked(second)) return true;
  if (!isDelimited(first) || !isDelimited(second)) return false;

  const [shorter, longer] =
    first.numbers.length < second.numbers.length
      ? [first, second]
      : [second, first];
  return isFullyMarked(longer) || (isWhole && shorter.decimalCount === 0);
}

/** Tests that the pair does not begin in the middle of a number, a word or a longer angle. */
export function hasClearStart(tokens, { first }) {
  const token = tokens[first.startIndex];
  const previous = getToken(tokens, first.startIndex - 1);
  const beforePrevious = getToken(tokens, first.startIndex - 2);

  if (token.text === "-") {
    const isDashInSentence =
      !getToken(tokens, first.startIndex + 1).isAttached &&
      !["", ":"].includes(previous.text);
    return (
      !isDashInSentence && !(token.isAttached && previous.type === "number")
    );
  }
  if (token.type !== "number") return true;

  if (token.isAttached && (previous.type === "word" || previous.text === "-"))
    return false;
  if (
    token.isAttached &&
    [":", "."].includes(previous.text) &&
    beforePrevious.type === "number"
  )
    return false;
  if (first.markCount > 0 || first.isCompact) return true;
  if (UNIT_MARKS.includes(previous.text))
    return beforePrevious.type !== "number";

  // The number before is a callsign in "Tanker 2 33.512S", but the degrees in "33 42 45 S".
  const couldBeDegrees =
    previous.type === "number" && /^\d{1,3}$/.test(previous.text);
  const isTimeOrDate =
    previous.isAttached && [":", "/"].includes(beforePrevious.text);
  const isComplete =
    first.decimalCount > 0 || first.numbers.length === UNIT_MARKS.length;
  return (
    !couldBeDegrees ||
    isTimeOrDate ||
    (beforePrevious.type === "word" && isComplete)
  );
}

/** Tests that the pair does not end in the middle of a number, a word or a longer angle. */
export function hasClearEnd(tokens, { first, second }) {
  const last = tokens[second.endIndex - 1];
  const next = getToken(tokens, second.endIndex);
  if (last.type === "word" && last.text !== EAST_OR_WEST) return true;
  if (next.isAttached && next.type !== "symbol") return false;
  if (last.type === "word") return true;
  if (second.decimalCount > 0) {
    // In "-33.657, 150.3 61" a stray space has split the fraction.
    const completesFraction =
      next.type === "number" &&
      next === tokens.at(-1) &&
      second.decimalCount + next.text.length === first.decimalCount;
    return !completesFraction;
  }

  // As in "36,71", "36. 71" and "36½".
  const afterNext = getToken(tokens, second.endIndex + 1);
  const hasFraction =
    (next.text === "," && afterNext.isAttached) ||
    (next.text === "." &&
      afterNext.type === "number" &&
      first.decimalCount > 0) ||
    /[¼½¾]/.test(next.text);
  const isComplete = last.text === UNIT_MARKS.at(-1);
  return (
    isComplete ||
    !(
      next.type === "number" ||
      hasFraction ||
      isJoiner(tokens, second.endIndex)
    )
  );
}

/** Tests for unsigned whole numbers that are likelier to be times, dates or a code: "14:32 15:10", "10-4". */
export function resemblesOtherNumbers(pair) {
  const angles = [pair.first, pair.second];
  const isPlain = (angle) =>
    !isDelimited(angle) &&
    angle.decimalCount === 0 &&
    angle.minus !== "certain";
  if (!angles.every(isPlain)) return false;

  return pair.first.joiner
    ? angles.every(({ numbers }) => Number(numbers[0]) <= MAX_DAY_OF_MONTH)
    : pair.first.numbers.length === 1 &&
        angles.some(({ numbers }) => numbers[0].length === 1);
}

/**
 * Judges a pair inside a message.
 *
 * @returns {"certain" | "probable" | "possible" | undefined} A probable pair counts if it is in
 *   range, and a possible one only near the reference.
 */
export function rateMessagePair(pair) {
  const angles = [pair.first, pair.second];
  const isDetailed = (angle) =>
    angle.numbers.length > 1 || angle.decimalCount > 0;
  if (countAxes(pair) === 2) {
    // "200 N 300 W" is a street address.
    return angles.every(
      (angle) => isDetailed(angle) || angle.markCount > 0 || angle.label,
    )
      ? "certain"
      : undefined;
  }
  if (angles.every((angle) => angle.markCount > 0 && angle.numbers.length > 1))
    return "certain";

  const hasMinus = angles.some(({ minus }) => minus === "certain");
  const decimalCount = Math.min(
    pair.first.decimalCount,
    pair.second.decimalCount,
  );
  if (pair.first.numbers.length > 1) {
    if (decimalCount === 0 && (pair.first.numbers.length === 2 || !hasMinus))
      return undefined;
    return hasMinus ? "probable" : "possible";
  }

  if (decimalCount < MIN_MESSAGE_DECIMAL_COUNT)
    return decimalCount > 0 && hasMinus ? "possible" : undefined;
  if (hasMinus)
    return decimalCount >= DISTINCTIVE_DECIMAL_COUNT ? "certain" : "probable";
  if (angles.every(({ numbers }) => RADIO_FREQUENCY.test(numbers[0])))
    return "possible";

  const minDecimalCount =
    pair.hasSeparator || countAxes(pair) > 0
      ? DISTINCTIVE_DECIMAL_COUNT
      : DISTINCTIVE_DECIMAL_COUNT + 1;
  return decimalCount >= minDecimalCount ? "probable" : "possible";
}

/** Scores how much a pair looks like one position, to choose between pairs that overlap. */
export function scorePair(pair) {
  const { first, second } = pair;
  const isLatitudeFirst =
    getAngleAxis(first) !== "lon" && getAngleAxis(second) !== "lat";
  const hasEqualDecimals = first.decimalCount === second.decimalCount;
  return (
    3 * countAxes(pair) + Number(isLatitudeFirst) + Number(hasEqualDecimals)
  );
}
