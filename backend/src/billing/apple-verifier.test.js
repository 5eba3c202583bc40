import assert from "node:assert/strict";
import { test } from "node:test";
import { createCertificateChain } from "../../test-support/certificate-chain.js";
import { createAppleVerifier } from "./apple-verifier.js";

const TRANSACTION = {
  originalTransactionId: "1000",
  bundleId: "app.flankline",
  productId: "flankline_pro_annual",
  type: "Auto-Renewable Subscription",
  environment: "Production",
  signedDate: 1_792_000_000_000,
  expiresDate: 1_823_000_000_000,
};

const chain = await createCertificateChain();
const otherChain = await createCertificateChain();

function verifyReceipt(receipt, { rootFingerprint } = chain) {
  return createAppleVerifier({
    bundleId: "app.flankline",
    productId: "flankline_pro_annual",
    rootFingerprint,
  }).verifyReceipt(receipt);
}

test("accepts a transaction that the pinned root vouches for", async () => {
  const purchase = await verifyReceipt(
    await chain.signTransaction(TRANSACTION),
  );

  assert.deepEqual(purchase, {
    purchaseId: "1000",
    expiresAt: 1_823_000_000_000,
    isRevoked: false,
    statusAt: 1_792_000_000_000,
  });
});

test("reports a refunded transaction as revoked", async () => {
  const receipt = await chain.signTransaction({
    ...TRANSACTION,
    revocationDate: 1_792_000_000_000,
  });

  assert.equal((await verifyReceipt(receipt)).isRevoked, true);
});

test("rejects a chain with another root", async () => {
  await assert.rejects(
    verifyReceipt(await otherChain.signTransaction(TRANSACTION)),
    /not the pinned one/,
  );
});

test("rejects another chain that ends with a copy of the pinned root", async () => {
  const receipt = await otherChain.signTransaction(
    TRANSACTION,
    otherChain.certificates.with(2, chain.certificates[2]),
  );

  await assert.rejects(verifyReceipt(receipt), /not signed by its issuer/);
});

test("rejects a signature by a key other than the leaf's", async () => {
  await assert.rejects(
    verifyReceipt(
      await otherChain.signTransaction(TRANSACTION, chain.certificates),
    ),
    /signature does not match/,
  );
});

test("rejects a leaf that is not for signing receipts", async () => {
  const developerChain = await createCertificateChain({ leafOid: null });

  await assert.rejects(
    verifyReceipt(
      await developerChain.signTransaction(TRANSACTION),
      developerChain,
    ),
    /lacks the App Store's extension/,
  );
});

test("rejects an intermediate that is not a certificate authority", async () => {
  const invalidChain = await createCertificateChain({
    isIntermediateAuthority: false,
  });

  await assert.rejects(
    verifyReceipt(
      await invalidChain.signTransaction(TRANSACTION),
      invalidChain,
    ),
    /not signed by its issuer/,
  );
});

const INVALID_VALUES = {
  bundleId: "app.other",
  productId: "other_product",
  type: "Consumable",
  environment: "Sandbox",
  signedDate: 1_900_000_000_000,
};

for (const [field, value] of Object.entries(INVALID_VALUES)) {
  test(`rejects a transaction with ${field} ${value}`, async () => {
    const receipt = await chain.signTransaction({
      ...TRANSACTION,
      [field]: value,
    });

    await assert.rejects(verifyReceipt(receipt), {
      code: "invalid_receipt",
      message: new RegExp(field),
    });
  });
}

test("rejects text that is not a JWS", async () => {
  await assert.rejects(verifyReceipt("receipt"), { code: "invalid_receipt" });
});
