const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const ANNUAL_PLAN = { id: "flankline_pro_annual", priceText: "$49.99" };

/** A store whose receipts only the development server accepts. The simulator's `billingResult` makes it fail. */
export function createFakeBilling({ simulator, clock, idGenerator }) {
  let purchase = null;

  function getPurchase() {
    const expiresAt = clock.now() + YEAR_MS;
    purchase ??= {
      store: "apple",
      receipt: `dev:${idGenerator.createId()}:${expiresAt}`,
      expiresAt,
    };
    return purchase;
  }

  return {
    getPlans: async () =>
      simulator.getState().billingResult === "billing_unavailable"
        ? []
        : [ANNUAL_PLAN],
    restore: async () =>
      simulator.getState().plan === "pro" ? getPurchase() : null,

    async purchase(planId) {
      const { billingResult } = simulator.getState();
      if (billingResult !== "success") {
        throw Object.assign(
          new Error(`purchase of planId ${planId} ended with ${billingResult}`),
          { code: billingResult },
        );
      }

      simulator.setState({ plan: "pro" });
      return getPurchase();
    },
  };
}
