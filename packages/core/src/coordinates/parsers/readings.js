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

/** Returns the `Match` for each occurrence of the global `pattern` that `readMatch` accepts. */
export function collectMatches(query, pattern, readMatch) {
  return Array.from(query.text.matchAll(pattern), (occurrence) =>
    readMatch(occurrence),
  ).filter(Boolean);
}
