/**
 * One interpretation of a span of text, not yet validated. `kind` selects its resolver.
 *
 * @typedef {{ kind: string, maxDistanceM?: number }} Reading
 */

/** @typedef {{ start: number, end: number, readings: Reading[] }} Match */

/** A position within this distance of the reference is plausible for the user. */
export const REGIONAL_DISTANCE_M = 1_000_000;

/** Reaches the centre of every 100 km square that adjoins the reference's own. */
export const LOCAL_DISTANCE_M = 150_000;

/** A parser stops here in a long list, at over twice the positions that a result lists. */
export const MAX_CERTAIN_MATCH_COUNT = 16;

/**
 * Marks a reading that may be an incident number, a frequency or a word. It counts only if it is
 * valid and within `maxDistanceM` of the reference.
 */
export function markTentative(reading, maxDistanceM) {
  return { ...reading, maxDistanceM };
}

/** As `text.matchAll(pattern)`, whose results have no `groups` on Hermes. */
function listOccurrences(text, pattern) {
  const occurrences = [];
  pattern.lastIndex = 0;

  let occurrence = pattern.exec(text);
  while (occurrence) {
    occurrences.push(occurrence);
    if (occurrence[0] === "") pattern.lastIndex++;
    occurrence = pattern.exec(text);
  }
  return occurrences;
}

/** Tests whether every reading of a `Match` is tentative. */
export function isTentative({ readings }) {
  return readings.every(({ maxDistanceM }) => maxDistanceM !== undefined);
}

/** Returns the `Match` for each occurrence of the global `pattern` that `readMatch` accepts. */
export function collectMatches(query, pattern, readMatch) {
  const matches = [];
  let certainCount = 0;

  for (const occurrence of listOccurrences(query.text, pattern)) {
    const match = readMatch(occurrence);
    if (!match) continue;

    matches.push(match);
    if (!isTentative(match)) certainCount++;
    if (certainCount === MAX_CERTAIN_MATCH_COUNT) break;
  }
  return matches;
}
