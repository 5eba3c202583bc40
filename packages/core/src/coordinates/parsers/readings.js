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

/** Returns the `Match` for each occurrence of the global `pattern` that `readMatch` accepts. */
export function collectMatches(query, pattern, readMatch) {
  return listOccurrences(query.text, pattern)
    .map((occurrence) => readMatch(occurrence))
    .filter(Boolean);
}
