import { Tinypool } from "tinypool";
import { buildFeedStatus } from "./feed-status.js";
import { PROVIDERS } from "./providers.js";

const WORKER_IDLE_TIMEOUT_MS = 1_000;

/**
 * Returns a function that gives a provider's whole feed as `{ provider, snapshot, status }`.
 * Feeds reach 150 MB, so they are parsed in worker threads, where they stall no request.
 */
export function createSnapshotReader({
  feedCache,
  layerConfig,
  clock,
  logger,
}) {
  const workerPool = new Tinypool({
    filename: new URL("./snapshot-worker.js", import.meta.url).href,
    name: "fetchSnapshot",
    minThreads: 0,
    maxThreads: 2,
    concurrentTasksPerWorker: PROVIDERS.length,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });

  async function fetchSnapshot(providerId, previous) {
    const { snapshot, skippedRecordErrors } = await workerPool.run({
      providerId,
      settings: layerConfig.providers[providerId],
      userAgent: layerConfig.userAgent,
      previous,
      nowMs: clock.now(),
    });
    if (skippedRecordErrors.length > 0) {
      logger.warn(
        {
          providerId,
          skippedCount: skippedRecordErrors.length,
          firstError: skippedRecordErrors[0],
        },
        "provider records skipped",
      );
    }
    return snapshot;
  }

  return async (provider) => {
    const entry = await feedCache.readEntry({
      key: provider.id,
      intervalMs: provider.refreshIntervalMinutes * 60_000,
      fetchValue: (previous) => fetchSnapshot(provider.id, previous),
    });
    return {
      provider,
      snapshot: entry.value,
      status: buildFeedStatus(provider, entry),
    };
  };
}
