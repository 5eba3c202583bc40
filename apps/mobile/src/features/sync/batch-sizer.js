// A quicker failure with no response means no connection at all, which says nothing about size.
const SLOW_FAILURE_MS = 5_000;

/**
 * Halves the number of entities in a request after a failure and doubles it after a success, so
 * that a link too weak for a full batch still makes progress.
 */
export function createBatchSizer({ maxSize, clock }) {
  let size = maxSize;

  /** Runs `sendRequest`, which carries `requestSize` entities, and adapts to its result. */
  async function trackRequest(requestSize, sendRequest) {
    const startedAt = clock.now();
    try {
      const response = await sendRequest();
      size = Math.min(maxSize, size * 2);
      return response;
    } catch (error) {
      const isSlowFailure = clock.now() - startedAt > SLOW_FAILURE_MS;
      if (isSlowFailure || error.status !== 0)
        size = Math.ceil(requestSize / 2);
      throw error;
    }
  }

  return { getSize: () => size, trackRequest };
}
