const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 300_000;

/**
 * Returns the delay after `attemptCount` consecutive failures. The jitter, from half to all of the
 * exponential delay, stops a crew that regains signal together from retrying together.
 *
 * @param {number} attemptCount From 1.
 * @param {() => number} [random] Returns a number from 0 to 1.
 */
export function computeBackoffMs(attemptCount, random = Math.random) {
  const delayMs = Math.min(
    MAX_BACKOFF_MS,
    INITIAL_BACKOFF_MS * 2 ** (attemptCount - 1),
  );
  return Math.round(delayMs * (0.5 + random() / 2));
}
