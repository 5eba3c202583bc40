import { setTimeout as delay } from "node:timers/promises";
import { createRateLimiter } from "../../rate-limits/rate-limiter.js";
import { createUpstreamClient } from "../upstream/upstream-client.js";

const TIMEOUT_MS = 10_000;
const MAX_THROTTLED_ATTEMPTS = 10;

/** Returns a function that gives the cache entry of the forecast at a grid position. */
export function createForecastReader(
  provider,
  { database, feedCache, layerConfig },
) {
  const settings = layerConfig.providers[provider.id];
  const client = createUpstreamClient({
    userAgent: layerConfig.userAgent,
    headers: settings.headers,
    timeoutMs: TIMEOUT_MS,
  });
  const providerLimiter = createRateLimiter(database, {
    name: "weather_provider",
    points: provider.maxRequestsPerSecond,
    durationSeconds: 1,
  });

  async function waitForRequestSlot(attemptCount = 1) {
    try {
      await providerLimiter.consume(provider.id);
    } catch (error) {
      if (
        error.code !== "rate_limited" ||
        attemptCount === MAX_THROTTLED_ATTEMPTS
      )
        throw error;
      await delay(error.retryAfterMs);
      await waitForRequestSlot(attemptCount + 1);
    }
  }

  return (position) =>
    feedCache.readEntry({
      key: `${provider.id}:${position.lat},${position.lon}`,
      intervalMs: provider.refreshIntervalMinutes * 60_000,
      async fetchValue(previous) {
        await waitForRequestSlot();
        return provider.fetchForecast({
          client,
          settings,
          position,
          previousForecast: previous.value,
        });
      },
    });
}
