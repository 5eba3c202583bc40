import { hash } from "node:crypto";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../http/api-error.js";

/**
 * A fixed-window limit that all server instances share through PostgreSQL.
 * Keys are hashed because they hold email and IP addresses.
 *
 * @param {object} database
 * @param {{ name: string, points: number, durationSeconds: number }} options
 */
export function createRateLimiter(database, { name, points, durationSeconds }) {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: durationSeconds,
  });
  const hashKey = (key) => hash("sha256", key, "base64url");

  return {
    /** @throws {ApiError} 429 once `key` has used its points. */
    async consume(key) {
      try {
        await limiter.consume(hashKey(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError(
          429,
          "rate_limited",
          `${name} allows ${points} requests in ${durationSeconds} s`,
          {
            retryAfterMs: rejection.msBeforeNext,
          },
        );
      }
    },

    /** Returns a point that was spent on a request which failed through no fault of the caller. */
    async refund(key) {
      await limiter.reward(hashKey(key));
    },
  };
}
