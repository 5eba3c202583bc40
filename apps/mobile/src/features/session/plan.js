/** The allowances that apply without the server; a test compares them with the server's. */
export const PLAN_LIMITS = {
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

const FREE_PLAN = { plan: "free", isPro: false, limits: PLAN_LIMITS.free };
const PRO_PLAN = { plan: "pro", isPro: true, limits: PLAN_LIMITS.pro };

/**
 * Returns the plan on this phone: Pro through the account, or through a store purchase that the
 * server has not verified yet.
 *
 * @param {{ user: object | null, purchase: object | null }} sessionState
 */
export function resolvePlan({ user, purchase }, nowMs) {
  const hasProAccount =
    user?.plan === "pro" && (user.planExpiresAt ?? Infinity) > nowMs;
  const isCheckedByServer =
    user !== null && purchase?.checkedUserId === user.id;
  const hasProPurchase = purchase?.expiresAt > nowMs && !isCheckedByServer;
  return hasProAccount || hasProPurchase ? PRO_PLAN : FREE_PLAN;
}
