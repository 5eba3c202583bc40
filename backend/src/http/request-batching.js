import { setTimeout as delay } from "node:timers/promises";

/**
 * Middleware that releases requests in the same tick, at most once per `intervalMs`, so that their
 * batched lookups share queries. A request that follows an idle interval is not delayed.
 */
export function batchRequests(intervalMs) {
  let releasedAt = -Infinity;
  let nextRelease;

  async function releaseAfter(delayMs) {
    await delay(delayMs);
    nextRelease = undefined;
    releasedAt = performance.now();
  }

  return async (c, next) => {
    const remainingMs = releasedAt + intervalMs - performance.now();
    nextRelease ??= releaseAfter(Math.max(0, remainingMs));
    await nextRelease;
    await next();
  };
}
