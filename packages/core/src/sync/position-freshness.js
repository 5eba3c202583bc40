const STALE_AFTER_MS = 5 * 60_000;
const EXPIRED_AFTER_MS = 60 * 60_000;

/**
 * Classifies a shared position by the time of its fix: a stale one is grey, an expired one hidden.
 *
 * @returns {"live" | "stale" | "expired"}
 */
export function getPositionFreshness(fixTimeMs, nowMs) {
  const ageMs = nowMs - fixTimeMs;
  if (ageMs > EXPIRED_AFTER_MS) return "expired";
  return ageMs > STALE_AFTER_MS ? "stale" : "live";
}
