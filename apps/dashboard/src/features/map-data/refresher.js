import { computeBackoffMs } from "@flankline/core/sync";

const MAX_RETRY_DELAY_MS = 15_000;

/**
 * Runs `load` on request, never twice at once. Requests made during a run cause one more run,
 * and a retryable failure is retried with backoff until `signal` aborts.
 *
 * @returns {() => Promise<void>} Resolves after a run that started after the call. Never rejects.
 */
export function createRefresher({ load, onError, signal }) {
  let currentRun = Promise.resolve();
  let queuedRun = null;
  let failureCount = 0;
  let retryTimer;

  async function runLoad() {
    queuedRun = null;
    clearTimeout(retryTimer);
    if (signal.aborted) return;

    try {
      await load();
      failureCount = 0;
    } catch (error) {
      if (signal.aborted) return;
      failureCount += 1;
      if (error.isRetryable)
        retryTimer = setTimeout(
          requestRefresh,
          Math.min(computeBackoffMs(failureCount), MAX_RETRY_DELAY_MS),
        );
      onError(error);
    }
  }

  function requestRefresh() {
    queuedRun ??= currentRun.then(runLoad);
    currentRun = queuedRun;
    return queuedRun;
  }

  signal.addEventListener("abort", () => clearTimeout(retryTimer));
  return requestRefresh;
}
