import { hash } from "node:crypto";
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from "@peculiar/x509";
import { SignJWT } from "jose";
import {
  INTERMEDIATE_OID,
  RECEIPT_SIGNING_OID,
} from "../src/billing/apple-certificates.js";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const DER_NULL = new Uint8Array([5, 0]);

async function issueCertificate({ name, issuer, isAuthority, oid }) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, [
    "sign",
    "verify",
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date("2026-01-01"),
    notAfter: new Date("2027-01-01"),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(oid ? [new Extension(oid, false, DER_NULL)] : []),
    ],
  });
  return { name, keys, der: Buffer.from(certificate.rawData) };
}

/** A chain shaped like the App Store's, valid during 2026. */
export async function createCertificateChain({
  leafOid = RECEIPT_SIGNING_OID,
  isIntermediateAuthority = true,
} = {}) {
  const root = await issueCertificate({ name: "Test root", isAuthority: true });
  const intermediate = await issueCertificate({
    name: "Test intermediate",
    issuer: root,
    isAuthority: isIntermediateAuthority,
    oid: INTERMEDIATE_OID,
  });
  const leaf = await issueCertificate({
    name: "Test leaf",
    issuer: intermediate,
    isAuthority: false,
    oid: leafOid,
  });
  const certificates = [leaf, intermediate, root].map(({ der }) =>
    der.toString("base64"),
  );

  return {
    certificates,
    rootFingerprint: hash("sha256", root.der),
    signTransaction: (transaction, x5c = certificates) =>
      new SignJWT(transaction)
        .setProtectedHeader({ alg: "ES256", x5c })
        .sign(leaf.keys.privateKey),
  };
}
