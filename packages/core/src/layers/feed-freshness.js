import { containsBounds } from "../measurement/index.js";
import { formatAge } from "../units/index.js";
import { isCoarseForView } from "./request-bounds.js";

const MINUTE_MS = 60_000;
// Longer than any provider's refresh interval. The server sends older data while it refreshes an idle feed.
const MAX_CURRENT_AGE_MS = 120 * MINUTE_MS;

/** Formats how long ago `timeMs` was: "just now" or "38 min ago". */
export function describeAge(timeMs, { t, nowMs }) {
  const ageMs = nowMs - timeMs;
  return ageMs < MINUTE_MS
    ? t("age.now")
    : t("age.ago", { age: formatAge(ageMs) });
}

/** Returns a provider's name, if the catalogue is known. */
export function getProviderName(catalogue, providerId) {
  return catalogue?.providers.find(({ id }) => id === providerId)?.name;
}

/** Returns the key in `lockReasons` of why a request has no answer. */
export function getConnectionLockReason({ hasNetwork = true }) {
  return hasNetwork ? "unreachable" : "offline";
}

function getSavedStatusKey({ areas }, bounds) {
  if (!bounds) return "saved";
  if (!areas.some((area) => containsBounds(area, bounds))) return "savedInPart";
  return areas.some((area) => isCoarseForView(area, bounds))
    ? "savedCoarse"
    : "saved";
}

function describeMissingData(statuses, feed, { t, catalogue }) {
  const isPending =
    !feed.isSaved && statuses.every(({ isFailing }) => !isFailing);
  if (isPending) return { text: t("status.loading"), isWarning: true };

  const names = statuses.map(
    ({ providerId }) => getProviderName(catalogue, providerId) ?? providerId,
  );
  return {
    text: t("status.noData", { names: [...new Set(names)].join(", ") }),
    isWarning: true,
  };
}

/**
 * Says how current a feed is, by its oldest data. `isWarning` means that an empty map must not be
 * read as "no fires".
 *
 * @param {import("./feed-loader.js").FeedState} feed
 * @param {{ t: Function, nowMs: number, catalogue: object | null, hasNetwork?: boolean, bounds?: number[] }} context
 * @returns {{ text: string, isWarning: boolean }}
 */
export function describeFeedFreshness(feed, context) {
  const { t, nowMs, bounds } = context;
  if (!feed.body) {
    return {
      text: t(
        feed.hasFailed
          ? `lockReasons.${getConnectionLockReason(context)}`
          : "status.loading",
      ),
      isWarning: feed.hasFailed,
    };
  }

  const { statuses } = feed.body;
  if (statuses.length === 0)
    return { text: t("status.notCovered"), isWarning: false };

  const missingStatuses = statuses.filter(
    ({ fetchedAt }) => fetchedAt === null,
  );
  if (missingStatuses.length > 0)
    return describeMissingData(missingStatuses, feed, context);

  const oldestFetchedAt = Math.min(
    ...statuses.map(({ fetchedAt }) => fetchedAt),
  );
  const age = describeAge(oldestFetchedAt, context);
  if (feed.isSaved) {
    return {
      text: t(`status.${getSavedStatusKey(feed, bounds)}`, { age }),
      isWarning: true,
    };
  }

  const isFailing = statuses.some((status) => status.isFailing);
  return {
    text: t(isFailing ? "status.failing" : "status.updated", { age }),
    isWarning: isFailing || nowMs - oldestFetchedAt > MAX_CURRENT_AGE_MS,
  };
}
