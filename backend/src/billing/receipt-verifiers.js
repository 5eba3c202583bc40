import { readFileSync } from "node:fs";
import { createAppleVerifier } from "./apple-verifier.js";
import { createGoogleVerifier } from "./google-verifier.js";

/**
 * @typedef {object} Purchase
 * @property {string} purchaseId Stable across renewals.
 * @property {number} expiresAt
 * @property {boolean} isRevoked Refunded, on hold or otherwise not entitled.
 * @property {number} statusAt When the store stated this status.
 * @property {string} [replacedPurchaseId] An earlier purchase that this one supersedes.
 *
 * @typedef {{ verifyReceipt(receipt: string): Promise<Purchase> }} ReceiptVerifier
 */

/** @returns {{ apple?: ReceiptVerifier, google?: ReceiptVerifier }} One for each configured store. */
export function createReceiptVerifiers({ config, clock }) {
  const product = {
    productId: config.STORE_PRODUCT_ID,
    acceptTestPurchases: config.STORE_ACCEPT_TEST_PURCHASES,
  };
  const verifiers = {};

  if (config.APPLE_BUNDLE_ID) {
    verifiers.apple = createAppleVerifier({
      ...product,
      bundleId: config.APPLE_BUNDLE_ID,
    });
  }
  if (config.GOOGLE_PACKAGE_NAME) {
    const serviceAccount = JSON.parse(
      readFileSync(config.GOOGLE_SERVICE_ACCOUNT_FILE, "utf8"),
    );
    verifiers.google = createGoogleVerifier({
      ...product,
      packageName: config.GOOGLE_PACKAGE_NAME,
      serviceAccount,
      clock,
    });
  }
  return verifiers;
}
