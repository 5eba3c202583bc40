import { createRateLimiter } from "../rate-limits/rate-limiter.js";

/** Limits how many teams and people, who may be new accounts, one user adds. */
export function createAdditionLimiter(database) {
  return createRateLimiter(database, {
    name: "additions_per_user",
    points: 500,
    durationSeconds: 3600,
  });
}
