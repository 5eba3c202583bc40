import { ApiError } from "../http/api-error.js";

const DAY_MS = 86_400_000;
// Lets "the last 7 days" succeed although the request took time or the client's clock is behind.
const HISTORY_TOLERANCE_MS = 2 * 3_600_000;

const PLAN_LIMITS = {
  free: {
    maps: 3,
    activeSharedMaps: 1,
    itemsPerMap: 200,
    photosPerItem: 5,
    trackHistoryDays: 7,
  },
  pro: {
    maps: 500,
    activeSharedMaps: 100,
    itemsPerMap: 10_000,
    photosPerItem: 50,
    trackHistoryDays: null,
  },
};

/** @returns {"free" | "pro"} */
export function getPlan({ hasProGrant, subscriptionExpiresAt }, now) {
  return hasProGrant || subscriptionExpiresAt > now ? "pro" : "free";
}

/** The limits of the user's plan at `now`. */
export function getPlanLimits(user, now) {
  return PLAN_LIMITS[getPlan(user, now)];
}

/** A map's content limits, which follow its Owner's plan. */
export function getMapLimits(owner, now) {
  const { itemsPerMap, photosPerItem } = getPlanLimits(owner, now);
  return { itemsPerMap, photosPerItem };
}

/** The time of the oldest track point that the user may read. */
export function getHistoryStart(user, now) {
  const { trackHistoryDays } = getPlanLimits(user, now);
  return trackHistoryDays === null ? 0 : now - trackHistoryDays * DAY_MS;
}

/** @throws {ApiError} 402 if `from` is before the history that the user's plan covers. */
export function assertHistoryAllowed(user, from, now) {
  const historyStart = getHistoryStart(user, now);
  if (from >= historyStart - HISTORY_TOLERANCE_MS) return;
  throw new ApiError(
    402,
    "track_history_limit",
    `from must be ${historyStart} or later on the free plan, got ${from}`,
  );
}

/** @throws {ApiError} 402 if the Owner of `mapCount` maps may not own another. */
export function assertMapAllowed(limits, mapCount) {
  if (mapCount < limits.maps) return;
  throw new ApiError(402, "map_limit", `The plan allows ${limits.maps} maps`);
}

/** @throws {ApiError} 402 if the Owner of `activeMapCount` active maps may not activate another. */
export function assertActiveMapAllowed(limits, activeMapCount) {
  if (activeMapCount < limits.activeSharedMaps) return;
  throw new ApiError(
    402,
    "shared_map_limit",
    `The plan allows ${limits.activeSharedMaps} active shared maps`,
  );
}
