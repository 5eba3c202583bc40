import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as flushPromises } from "node:timers/promises";
import { createRefresher } from "./refresher.js";

test("requests made during a run cause exactly one more run", async (t) => {
  const load = t.mock.fn(flushPromises);
  const refresh = createRefresher({ load, signal: t.signal });
  refresh();
  await Promise.resolve();

  await Promise.all([refresh(), refresh(), refresh()]);

  assert.equal(load.mock.callCount(), 2);
});

test("a retryable failure is retried without another request", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const load = t.mock.fn(() => Promise.reject({ isRetryable: true }));
  await createRefresher({ load, onError() {}, signal: t.signal })();

  t.mock.timers.tick(1000);
  await flushPromises();

  assert.equal(load.mock.callCount(), 2);
});
