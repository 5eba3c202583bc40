import { createInvalidReceiptError } from "../../backend/src/billing/errors.js";

/** Accepts the fake store's receipts, which are `dev:<purchaseId>:<expiresAt>`. */
export const fakeReceiptVerifier = {
  async verifyReceipt(receipt) {
    const match = receipt.match(/^dev:(?<purchaseId>.+):(?<expiresAt>\d+)$/);
    if (!match)
      throw createInvalidReceiptError(
        "receipt must be dev:<purchaseId>:<expiresAt>",
      );

    const { purchaseId, expiresAt } = match.groups;
    return {
      purchaseId,
      expiresAt: Number(expiresAt),
      isRevoked: false,
      statusAt: Date.now(),
    };
  },
};
