import { compactVerify, decodeJwt, decodeProtectedHeader } from "jose";
import { z } from "zod";
import { timestampSchema } from "../http/schemas.js";
import {
  APPLE_ROOT_FINGERPRINT,
  verifyCertificateChain,
} from "./apple-certificates.js";
import { createInvalidReceiptError } from "./errors.js";

const headerSchema = z.object({
  alg: z.literal("ES256"),
  x5c: z.array(z.base64()).length(3),
});

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  type: z.string(),
  environment: z.string(),
  signedDate: timestampSchema,
  expiresDate: timestampSchema,
  revocationDate: timestampSchema.optional(),
});

function decodeReceipt(receipt) {
  try {
    return {
      header: headerSchema.parse(decodeProtectedHeader(receipt)),
      transaction: transactionSchema.parse(decodeJwt(receipt)),
    };
  } catch {
    throw createInvalidReceiptError(
      "receipt must be an ES256 JWS of a subscription transaction",
    );
  }
}

function assertExpectedValues(transaction, expectedValues) {
  for (const [field, values] of Object.entries(expectedValues)) {
    if (values.includes(transaction[field])) continue;
    throw createInvalidReceiptError(
      `${field} must be ${values.join(" or ")}, got ${transaction[field]}`,
    );
  }
}

/**
 * Verifies StoreKit 2 signed transactions, without contacting Apple.
 *
 * @returns {import("./receipt-verifiers.js").ReceiptVerifier}
 */
export function createAppleVerifier({
  bundleId,
  productId,
  acceptTestPurchases,
  rootFingerprint = APPLE_ROOT_FINGERPRINT,
}) {
  const expectedValues = {
    bundleId: [bundleId],
    productId: [productId],
    type: ["Auto-Renewable Subscription"],
    environment: acceptTestPurchases
      ? ["Production", "Sandbox"]
      : ["Production"],
  };

  return {
    async verifyReceipt(receipt) {
      const { header, transaction } = decodeReceipt(receipt);
      const publicKey = verifyCertificateChain(header.x5c, {
        rootFingerprint,
        signedAt: transaction.signedDate,
      });
      await compactVerify(receipt, publicKey).catch(() => {
        throw createInvalidReceiptError(
          "The signature does not match the leaf certificate",
        );
      });
      assertExpectedValues(transaction, expectedValues);

      return {
        purchaseId: transaction.originalTransactionId,
        expiresAt: transaction.expiresDate,
        isRevoked: transaction.revocationDate !== undefined,
        statusAt: transaction.signedDate,
      };
    },
  };
}
