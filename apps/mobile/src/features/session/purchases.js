const buildError = (code, message) =>
  Object.assign(new Error(message), { code });

/**
 * Store purchases. A purchase is saved before the server sees its receipt, so that it survives a
 * failed request and works signed out.
 */
export function createPurchases({ store, billing, apiClient, getTimeMs }) {
  /** Sends the saved receipt, once per account. Rejects if the server refuses it. */
  async function verifyPurchase() {
    const { status, user, purchase } = store.getState();
    if (
      status !== "signedIn" ||
      !purchase ||
      purchase.checkedUserId === user.id
    )
      return;

    const checkedPurchase = { ...purchase, checkedUserId: user.id };
    try {
      const verifiedUser = await apiClient.verifyPurchase({
        store: purchase.store,
        receipt: purchase.receipt,
      });
      if (store.getState().user?.id === user.id)
        store.setState({ user: verifiedUser, purchase: checkedPurchase });
    } catch (error) {
      // `refreshUser` sends it again.
      if (error.isRetryable || error.status === 401) return;

      store.setState({ purchase: checkedPurchase });
      throw error;
    }
  }

  async function purchasePlan(planId) {
    store.setState({ purchase: await billing.purchase(planId) });
    await verifyPurchase();
  }

  /** Rejects with the code `nothing_to_restore` or `purchase_expired` if the store account has no active purchase. */
  async function restorePurchases() {
    const purchase = await billing.restore();
    store.setState({ purchase });
    if (purchase === null)
      throw buildError("nothing_to_restore", "billing.restore returned null");
    if (purchase.expiresAt <= getTimeMs())
      throw buildError(
        "purchase_expired",
        `expiresAt must be in the future, got ${purchase.expiresAt}`,
      );

    await verifyPurchase();
  }

  /** Adopts a renewal or a purchase made elsewhere, without asking the user. */
  async function refreshPurchase() {
    const purchase = await billing.restore();
    if (purchase && purchase.receipt !== store.getState().purchase?.receipt) {
      store.setState({ purchase });
      await verifyPurchase();
    }
  }

  return { verifyPurchase, purchasePlan, restorePurchases, refreshPurchase };
}
