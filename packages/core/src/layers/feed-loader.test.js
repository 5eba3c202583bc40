import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as flushPromises } from "node:timers/promises";
import { createFeedLoader } from "./feed-loader.js";
import { buildFeedRequest } from "./feed-requests.js";

const KATOOMBA = buildFeedRequest("incidents", {
  bounds: [150.3, -33.7, 150.4, -33.6],
});
const PERTH = buildFeedRequest("incidents", {
  bounds: [115.8, -32, 115.9, -31.9],
});

const buildBody = (name) => ({ incidents: [{ name }], statuses: [] });

function createTestLoader(t, savedFeeds) {
  let state = {};
  const calls = [];
  const loader = createFeedLoader({
    store: {
      getState: () => state,
      setState: (changes) => (state = { ...state, ...changes }),
    },
    apiClient: {
      request: () =>
        new Promise((resolve, reject) => calls.push({ resolve, reject })),
    },
    savedFeeds,
  });
  t.after(() => loader.setRequests([]));

  async function readFeed() {
    await flushPromises();
    return state.incidents;
  }
  return { loader, calls, readFeed };
}

test("an unchanged request is not sent again", (t) => {
  const { loader, calls } = createTestLoader(t);

  loader.setRequests([KATOOMBA]);
  loader.setRequests([{ ...KATOOMBA }]);

  assert.equal(calls.length, 1);
});

test("a late response for an earlier view is ignored", async (t) => {
  const { loader, calls, readFeed } = createTestLoader(t);
  loader.setRequests([KATOOMBA]);
  loader.setRequests([PERTH]);

  calls[1].resolve(buildBody("Perth"));
  calls[0].resolve(buildBody("Katoomba"));

  assert.deepEqual((await readFeed()).body, buildBody("Perth"));
});

test("a failed refresh keeps the data and marks it as saved", async (t) => {
  const { loader, calls, readFeed } = createTestLoader(t);
  loader.setRequests([KATOOMBA]);
  calls[0].resolve(buildBody("Katoomba"));
  await readFeed();

  loader.refreshFeeds();
  calls[1].reject(new Error("offline"));

  const { body, isSaved } = await readFeed();
  assert.deepEqual(
    { body, isSaved },
    { body: buildBody("Katoomba"), isSaved: true },
  );
});

test("a feed has not failed while its saved data is being read", async (t) => {
  const { loader, calls, readFeed } = createTestLoader(t, {
    findSavedData: () => new Promise(() => {}),
  });
  loader.setRequests([KATOOMBA]);

  calls[0].reject(new Error("offline"));

  assert.equal((await readFeed()).hasFailed, false);
});

test("one area's data does not stand in for another's", async (t) => {
  const { loader, calls, readFeed } = createTestLoader(t);
  loader.setRequests([KATOOMBA]);
  calls[0].resolve(buildBody("Katoomba"));
  await readFeed();

  loader.setRequests([PERTH]);
  calls[1].reject(new Error("offline"));

  assert.equal((await readFeed()).body, null);
});

test("saved data shows while the server has not answered", async (t) => {
  const findSavedData = async () => ({
    body: buildBody("Saved"),
    areas: [KATOOMBA.bounds],
  });
  const { loader, readFeed } = createTestLoader(t, { findSavedData });

  loader.setRequests([KATOOMBA]);

  assert.deepEqual((await readFeed()).body, buildBody("Saved"));
});

test("a captive portal's page is a failure", async (t) => {
  const { loader, calls, readFeed } = createTestLoader(t);
  loader.setRequests([KATOOMBA]);

  calls[0].resolve("<html>Sign in to Wi-Fi</html>");

  assert.equal((await readFeed()).hasFailed, true);
});
