import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildFollowUpEdit,
  buildItemEdit,
  buildItemEdits,
  createMap,
  DAY_MS,
} from "../../test-support/fixtures.js";
import { createTestServer, START_TIME } from "../../test-support/server.js";

const YEAR_MS = 365 * DAY_MS;

/** Starts a server whose store takes a Purchase, as JSON, for its receipt. */
function createBillingServer(t) {
  return createTestServer(t, {
    receiptVerifiers: {
      apple: { verifyReceipt: async (receipt) => JSON.parse(receipt) },
    },
  });
}

function postPurchase(user, fields) {
  const purchase = {
    purchaseId: "1000",
    expiresAt: START_TIME + YEAR_MS,
    isRevoked: false,
    statusAt: START_TIME,
    ...fields,
  };
  return user.post("/billing/verify", {
    store: "apple",
    receipt: JSON.stringify(purchase),
  });
}

async function readPlan(user) {
  return (await user.get("/me")).body.plan;
}

test("a purchase gives Pro until it expires", async (t) => {
  const server = await createBillingServer(t);
  const user = await server.createUser();

  const response = await postPurchase(user, { expiresAt: START_TIME + DAY_MS });
  server.clock.advance(DAY_MS);

  assert.deepEqual([response.body.plan, await readPlan(user)], ["pro", "free"]);
});

test("an expired purchase is refused", async (t) => {
  const server = await createBillingServer(t);

  const response = await postPurchase(await server.createUser(), {
    expiresAt: START_TIME - 1,
  });

  assert.equal(response.body.error.code, "purchase_expired");
});

test("a purchase binds to one account, also under concurrent requests", async (t) => {
  const server = await createBillingServer(t);
  const users = [await server.createUser(), await server.createUser()];

  const responses = await Promise.all(users.map((user) => postPurchase(user)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test("last year's transaction does not shorten the plan", async (t) => {
  const server = await createBillingServer(t);
  const user = await server.createUser();
  await postPurchase(user);

  await postPurchase(user, { expiresAt: START_TIME - DAY_MS });

  assert.equal(await readPlan(user), "pro");
});

test("a refund ends Pro, and the earlier receipt does not bring it back", async (t) => {
  const server = await createBillingServer(t);
  const user = await server.createUser();
  await postPurchase(user);
  await postPurchase(user, { isRevoked: true, statusAt: START_TIME + 1 });

  await postPurchase(user);

  assert.equal(await readPlan(user), "free");
});

test("a purchase that replaces another ends the other's plan", async (t) => {
  const server = await createBillingServer(t);
  const firstUser = await server.createUser();
  await postPurchase(firstUser);

  await postPurchase(await server.createUser(), {
    purchaseId: "2000",
    replacedPurchaseId: "1000",
  });

  assert.equal(await readPlan(firstUser), "free");
});

test("a lapsed plan blocks additions and nothing else", async (t) => {
  const server = await createBillingServer(t);
  const { owner, path } = await createMap(server);
  const edits = buildItemEdits(201);
  await postPurchase(owner, { expiresAt: START_TIME + DAY_MS });
  await owner.post(`${path}/edits`, { edits });
  server.clock.advance(DAY_MS);

  const { body } = await owner.post(`${path}/edits`, {
    edits: [
      buildFollowUpEdit(edits[200], { payload: { name: "Renamed" } }),
      buildItemEdit(),
    ],
  });

  assert.deepEqual(
    body.results.map((result) => result.code ?? result.status),
    ["applied", "item_limit"],
  );
});
