import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import {
  APPLE_ROOT_FINGERPRINT,
  verifyCertificateChain,
} from "../../backend/src/billing/apple-certificates.js";
import { corpusDirectory } from "./corpus-directory.js";

test("Apple's published receipt-signing chain passes the production checks", () => {
  const chain = [
    "receipt-signing-2025.cer",
    "apple-wwdr-g6.cer",
    "apple-root-ca-g3.cer",
  ].map((fileName) =>
    readFileSync(
      path.join(corpusDirectory, "feeds/apple-app-store", fileName),
      "base64",
    ),
  );

  const publicKey = verifyCertificateChain(chain, {
    rootFingerprint: APPLE_ROOT_FINGERPRINT,
    signedAt: Date.UTC(2026, 9, 17),
  });

  assert.equal(publicKey.asymmetricKeyDetails.namedCurve, "prime256v1");
});
