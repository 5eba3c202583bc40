import assert from "node:assert/strict";
import { test } from "node:test";
import { startUpstreamServer } from "../../../test-support/upstream.js";
import { createUpstreamClient } from "./upstream-client.js";

test("credential headers do not follow a redirect", async (t) => {
  const otherHost = await startUpstreamServer(t, () => ({}));
  const provider = await startUpstreamServer(t, () =>
    Response.redirect(otherHost.url),
  );
  const client = createUpstreamClient({
    userAgent: "Test",
    headers: { "X-Api-Key": "secret" },
  });

  await assert.rejects(client.getJson(provider.url));

  assert.equal(otherHost.requests.length, 0);
});
