import { hash, X509Certificate } from "node:crypto";
import { X509Certificate as ParsedCertificate } from "@peculiar/x509";
import { createInvalidReceiptError } from "./errors.js";

/** SHA-256 of Apple Root CA - G3. */
export const APPLE_ROOT_FINGERPRINT =
  "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179";

// Apple's root signs developers' certificates too. Only the App Store's have these extensions.
export const RECEIPT_SIGNING_OID = "1.2.840.113635.100.6.11.1";
export const INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";

const CLOCK_TOLERANCE_MS = 60_000;

function parseCertificate(base64) {
  try {
    return new X509Certificate(Buffer.from(base64, "base64"));
  } catch {
    throw createInvalidReceiptError("x5c must hold DER certificates");
  }
}

function isIssuedBy(certificate, issuer) {
  return (
    issuer.ca &&
    certificate.checkIssued(issuer) &&
    certificate.verify(issuer.publicKey)
  );
}

function hasExtension(certificate, oid) {
  return new ParsedCertificate(certificate.raw).getExtension(oid) !== null;
}

function isValidAt(certificate, time) {
  return (
    time >= Date.parse(certificate.validFrom) - CLOCK_TOLERANCE_MS &&
    time <= Date.parse(certificate.validTo) + CLOCK_TOLERANCE_MS
  );
}

/**
 * Verifies the `x5c` chain of a signed transaction and returns the leaf's public key.
 *
 * @param {string[]} chain Leaf, intermediate and root, as base64 DER.
 * @param {{ rootFingerprint: string, signedAt: number }} options
 */
export function verifyCertificateChain(chain, { rootFingerprint, signedAt }) {
  const certificates = chain.map(parseCertificate);
  const [leaf, intermediate, root] = certificates;

  if (hash("sha256", root.raw) !== rootFingerprint) {
    throw createInvalidReceiptError(
      "The root certificate is not the pinned one",
    );
  }
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    throw createInvalidReceiptError(
      "A certificate is not signed by its issuer",
    );
  }
  if (
    !hasExtension(leaf, RECEIPT_SIGNING_OID) ||
    !hasExtension(intermediate, INTERMEDIATE_OID)
  ) {
    throw createInvalidReceiptError(
      "A certificate lacks the App Store's extension",
    );
  }
  if (!certificates.every((certificate) => isValidAt(certificate, signedAt))) {
    throw createInvalidReceiptError(
      `A certificate is not valid at signedDate ${signedAt}`,
    );
  }
  return leaf.publicKey;
}
