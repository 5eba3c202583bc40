import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildPointCollection,
  createAdapterContext,
} from "../../test-support/upstream.js";
import { PROVIDERS } from "./providers.js";

const FAILURE_BODIES = {
  "an HTML page": "<html><body><h1>Bad Gateway</h1></body></html>",
  "an empty body": "",
  "an error object": { error: { code: 429, message: "Too many requests" } },
  "truncated XML": "<rss><channel><title>Feed</title><item>",
  "records in an unknown format": buildPointCollection([{ renamedField: 1 }]),
  "status 503": () => new Response("{}", { status: 503 }),
};

for (const [description, body] of Object.entries(FAILURE_BODIES)) {
  test(`every adapter treats ${description} as a failure`, async () => {
    for (const provider of PROVIDERS) {
      const fetchFeed = provider.fetchRecords ?? provider.fetchForecast;
      const context = createAdapterContext(body, {
        windowHours: 6,
        position: { lat: -33, lon: 150 },
      });

      await assert.rejects(fetchFeed(context), Error, provider.id);
    }
  });
}
