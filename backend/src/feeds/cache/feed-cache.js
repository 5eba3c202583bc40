import { setTimeout as delay } from "node:timers/promises";
import { deserialize, serialize } from "node:v8";
import { LRUCache } from "lru-cache";
import {
  acquireLease,
  deleteUnusedEntries,
  findEntryPayload,
  findEntryState,
  releaseLease,
  renewLease,
} from "./queries.js";

const RETRY_INTERVAL_MS = 60_000;
const LEASE_RENEWAL_INTERVAL_MS = 10_000;
const LEASE_POLL_INTERVAL_MS = 200;
const DEFAULT_MAX_WAIT_MS = 5_000;
const RETENTION_MS = 7 * 86_400_000;
const MEMORY_BYTES = 128_000_000;

/**
 * @typedef {object} CacheEntry
 * @property {object | null} value The last good value. Null only if no fetch has ever succeeded.
 * @property {number | null} fetchedAt
 * @property {boolean} isFailing Whether the latest fetch failed.
 * @property {boolean} isRefreshing Whether a fetch is still running.
 */

/**
 * A PostgreSQL cache that makes one upstream fetch per key and interval, however many clients and
 * server instances ask. A failed fetch keeps the last good value and its time.
 */
export function createFeedCache({
  database,
  clock,
  logger,
  maxWaitMs = DEFAULT_MAX_WAIT_MS,
}) {
  const refreshesByKey = new Map();
  const decodedEntries = new LRUCache({
    maxSize: MEMORY_BYTES,
    sizeCalculation: (entry) => entry.sizeBytes,
    ignoreFetchAbort: true,
    async fetchMethod(key) {
      const { payload, fetchedAt } = await findEntryPayload(database, key);
      return {
        value: deserialize(payload),
        fetchedAt,
        sizeBytes: payload.length,
      };
    },
  });

  async function loadValue(key, state) {
    if (state.fetchedAt === null) return { value: null, fetchedAt: null };

    const forceRefresh = decodedEntries.peek(key)?.fetchedAt < state.fetchedAt;
    const { value, fetchedAt } = await decodedEntries.fetch(key, {
      forceRefresh,
    });
    return { value, fetchedAt };
  }

  async function fetchChanges({ key, intervalMs, fetchValue }) {
    try {
      const value = await fetchValue(
        await loadValue(key, await findEntryState(database, key)),
      );
      const fetchedAt = clock.now();
      const expiresAt = Math.max(fetchedAt + intervalMs, value.expiresAt ?? 0);
      const payload = serialize(value);
      decodedEntries.set(key, { value, fetchedAt, sizeBytes: payload.length });
      return { payload, fetchedAt, expiresAt, isFailing: false };
    } catch (err) {
      // The rest of a key can be a position, which does not belong in a log.
      logger.warn(
        { err, providerId: key.split(":")[0] },
        "provider fetch failed",
      );
      return { expiresAt: clock.now() + RETRY_INTERVAL_MS, isFailing: true };
    }
  }

  const logCacheError = (err) => logger.error({ err }, "feed cache failed");

  async function refreshEntry(request) {
    const { key } = request;
    if (!(await acquireLease(database, key, clock.now()))) {
      while ((await findEntryState(database, key)).isLeased)
        await delay(LEASE_POLL_INTERVAL_MS);
      return;
    }

    const renewalTimer = setInterval(
      () => renewLease(database, key).catch(logCacheError),
      LEASE_RENEWAL_INTERVAL_MS,
    );
    const changes = await fetchChanges(request);
    clearInterval(renewalTimer);

    await releaseLease(database, key, changes);
    await deleteUnusedEntries(database, clock.now() - RETENTION_MS);
  }

  function startRefresh(request) {
    if (!refreshesByKey.has(request.key)) {
      const refresh = refreshEntry(request)
        .catch(logCacheError)
        .finally(() => refreshesByKey.delete(request.key));
      refreshesByKey.set(request.key, refresh);
    }
    return refreshesByKey.get(request.key);
  }

  return {
    /**
     * Returns an entry, and refreshes it if it has expired. A value that expired only recently is
     * returned at once; otherwise the caller waits up to `maxWaitMs` for the refresh.
     *
     * @param {object} request
     * @param {string} request.key The provider's id, then `:` and anything else that identifies the value.
     * @param {number} request.intervalMs A value's own later `expiresAt` extends it.
     * @param {(previous: { value: object | null, fetchedAt: number | null }) => Promise<object>} request.fetchValue
     * @returns {Promise<CacheEntry>}
     */
    async readEntry(request) {
      const { key, intervalMs } = request;
      let state = await findEntryState(database, key);

      if (state.expiresAt <= clock.now()) {
        const refresh = startRefresh(request);
        const isRecent =
          clock.now() - (state.fetchedAt ?? -Infinity) < 2 * intervalMs;
        if (!isRecent) {
          await Promise.race([
            refresh,
            delay(maxWaitMs, undefined, { ref: false }),
          ]);
          state = await findEntryState(database, key);
        }
      }

      return {
        ...(await loadValue(key, state)),
        isFailing: state.isFailing,
        isRefreshing: state.expiresAt <= clock.now(),
      };
    },
  };
}
