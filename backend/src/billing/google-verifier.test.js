import assert from "node:assert/strict";
import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { test } from "node:test";
import { serve } from "@hono/node-server";
import { Hono } from "hono";
import { bearerAuth } from "hono/bearer-auth";
import { jwtVerify } from "jose";
import { createGoogleVerifier } from "./google-verifier.js";

const NOW = 1_792_000_000_000;
const PURCHASES_PATH = "/applications/app.flankline/purchases";
const SUBSCRIPTION = {
  subscriptionState: "SUBSCRIPTION_STATE_ACTIVE",
  acknowledgementState: "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
  lineItems: [
    { productId: "flankline_pro_annual", expiryTime: "2027-10-08T12:53:20Z" },
  ],
};

const { privateKey, publicKey } = generateKeyPairSync("rsa", {
  modulusLength: 2048,
});

/** Serves Google's token endpoint and one purchase, `token-1`, and returns a verifier that uses them. */
async function startPlayServer(t, fields, status = 200) {
  const acknowledgements = [];
  const app = new Hono();
  const server = serve({ fetch: app.fetch, hostname: "127.0.0.1", port: 0 });
  await once(server, "listening");
  t.after(() => server.close().closeAllConnections());
  const apiUrl = `http://127.0.0.1:${server.address().port}`;

  app.post("/token", async (c) => {
    const { assertion } = await c.req.parseBody();
    await jwtVerify(assertion, publicKey, {
      issuer: "billing@example.org",
      audience: `${apiUrl}/token`,
      currentDate: new Date(NOW),
    });
    return c.json({ access_token: "access-token" });
  });
  app.use(bearerAuth({ token: "access-token" }));
  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/token-1`, (c) =>
    c.json({ ...SUBSCRIPTION, ...fields }, status),
  );
  app.post(
    `${PURCHASES_PATH}/subscriptions/flankline_pro_annual/tokens/:action`,
    (c) => {
      acknowledgements.push(c.req.param("action"));
      return c.body(null, 204);
    },
  );

  const { verifyReceipt } = createGoogleVerifier({
    apiUrl,
    packageName: "app.flankline",
    productId: "flankline_pro_annual",
    clock: { now: () => NOW },
    serviceAccount: {
      client_email: "billing@example.org",
      token_uri: `${apiUrl}/token`,
      private_key: privateKey.export({ type: "pkcs8", format: "pem" }),
    },
  });
  return { verifyReceipt, acknowledgements };
}

test("accepts an active subscription with its expiry and the token that it replaces", async (t) => {
  const { verifyReceipt } = await startPlayServer(t, {
    linkedPurchaseToken: "token-0",
  });

  assert.deepEqual(await verifyReceipt("token-1"), {
    purchaseId: "token-1",
    expiresAt: 1_823_000_000_000,
    isRevoked: false,
    statusAt: NOW,
    replacedPurchaseId: "token-0",
  });
});

test("acknowledges a new purchase", async (t) => {
  const { verifyReceipt, acknowledgements } = await startPlayServer(t, {
    acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
  });

  await verifyReceipt("token-1");

  assert.deepEqual(acknowledgements, ["token-1:acknowledge"]);
});

for (const [state, isRevoked] of Object.entries({
  CANCELED: false,
  IN_GRACE_PERIOD: false,
  PENDING: true,
  ON_HOLD: true,
  PAUSED: true,
  EXPIRED: true,
})) {
  test(`${isRevoked ? "denies" : "grants"} a subscription in state ${state}`, async (t) => {
    const { verifyReceipt } = await startPlayServer(t, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });

    assert.equal((await verifyReceipt("token-1")).isRevoked, isRevoked);
  });
}

test("rejects an unknown token", async (t) => {
  const { verifyReceipt } = await startPlayServer(t);

  await assert.rejects(verifyReceipt("token-2"), { code: "invalid_receipt" });
});

test("rejects a purchase of another product", async (t) => {
  const { verifyReceipt } = await startPlayServer(t, {
    lineItems: [{ productId: "other_product" }],
  });

  await assert.rejects(verifyReceipt("token-1"), { code: "invalid_receipt" });
});

test("rejects a test purchase by default", async (t) => {
  const { verifyReceipt } = await startPlayServer(t, { testPurchase: {} });

  await assert.rejects(verifyReceipt("token-1"), { code: "invalid_receipt" });
});

test("reports an outage as unavailable, not as an invalid receipt", async (t) => {
  const { verifyReceipt } = await startPlayServer(t, {}, 503);

  await assert.rejects(verifyReceipt("token-1"), { code: "store_unavailable" });
});
