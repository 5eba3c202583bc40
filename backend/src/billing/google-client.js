import { createPrivateKey } from "node:crypto";
import { SignJWT } from "jose";
import { createStoreUnavailableError } from "./errors.js";

const SCOPE = "https://www.googleapis.com/auth/androidpublisher";
const REQUEST_TIMEOUT_MS = 10_000;
const ASSERTION_LIFETIME_MS = 3_600_000;

async function sendRequest(url, options) {
  try {
    const response = await fetch(url, {
      ...options,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const text = await response.text();
    return {
      status: response.status,
      isOk: response.ok,
      body: response.ok && text ? JSON.parse(text) : {},
    };
  } catch (error) {
    throw createStoreUnavailableError(
      `The request to Google failed: ${error.message}`,
    );
  }
}

async function fetchAccessToken(serviceAccount, now) {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: "RS256", typ: "JWT" })
    .setIssuer(serviceAccount.client_email)
    .setAudience(serviceAccount.token_uri)
    .setIssuedAt(new Date(now))
    .setExpirationTime(new Date(now + ASSERTION_LIFETIME_MS))
    .sign(createPrivateKey(serviceAccount.private_key));

  const form = new URLSearchParams({
    grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
    assertion,
  });
  const response = await sendRequest(serviceAccount.token_uri, {
    method: "POST",
    body: form,
  });
  if (!response.isOk)
    throw createStoreUnavailableError(
      `Google's token endpoint returned status ${response.status}`,
    );
  return response.body.access_token;
}

/**
 * Signs in with a service account's key file and returns a function that sends authorised requests.
 *
 * @returns {Promise<(url: string, options?: object) => Promise<{ status: number, isOk: boolean, body: object }>>}
 */
export async function authorizeGoogleRequests(serviceAccount, now) {
  const accessToken = await fetchAccessToken(serviceAccount, now);
  const headers = {
    Authorization: `Bearer ${accessToken}`,
    "Content-Type": "application/json",
  };
  return (url, options) => sendRequest(url, { ...options, headers });
}
