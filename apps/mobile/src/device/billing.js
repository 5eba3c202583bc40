/**
 * @typedef {{ store: "apple" | "google", receipt: string, expiresAt: number }} Purchase
 *
 * @typedef {object} Billing A rejection has the `code` `billing_unavailable`, `purchase_cancelled` or `purchase_failed`.
 * @property {() => Promise<{ id: string, priceText: string }[]>} getPlans Empty when nothing can be bought.
 * @property {(planId: string) => Promise<Purchase>} purchase
 * @property {() => Promise<Purchase | null>} restore
 */

/**
 * This build links no store billing library, so it offers no plan and has no purchase to restore.
 *
 * @type {Billing}
 */
export const billing = {
  getPlans: async () => [],
  restore: async () => null,

  async purchase(planId) {
    const error = new Error(
      `planId ${planId} cannot be purchased: no store billing adapter`,
    );
    throw Object.assign(error, { code: "billing_unavailable" });
  },
};
