import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as flushPromises } from "node:timers/promises";
import { createRendererClient } from "./client.js";

function connectClient(t, { isReady = true } = {}) {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const sentTypes = [];
  const client = createRendererClient({
    postMessage: (text) => sentTypes.push(JSON.parse(text).type),
    stallTimeoutMs: 1000,
  });
  const deliverMessage = (type, fields) =>
    client.receiveMessage(JSON.stringify({ type, jobId: 1, ...fields }));

  if (isReady) deliverMessage("ready");
  return { client, sentTypes, deliverMessage };
}

function createPendingWrite() {
  let finishWrite;
  const write = new Promise((resolve) => {
    finishWrite = resolve;
  });
  return { onTiles: () => write, finishWrite };
}

test("a job is not sent before the page is ready", (t) => {
  const { client, sentTypes } = connectClient(t, { isReady: false });

  client.inspect({});

  assert.deepEqual(sentTypes, []);
});

test("a waiting job is sent when the page is ready", (t) => {
  const { client, sentTypes, deliverMessage } = connectClient(t, {
    isReady: false,
  });
  client.inspect({});

  deliverMessage("ready");

  assert.deepEqual(sentTypes, ["start"]);
});

test("output is not acknowledged while it is being written", async (t) => {
  const { client, sentTypes, deliverMessage } = connectClient(t);
  client.renderTiles({}, createPendingWrite());

  deliverMessage("output");
  await flushPromises();

  assert.deepEqual(sentTypes, ["start"]);
});

test("a failed write cancels the job with its own error", async (t) => {
  const { client, sentTypes, deliverMessage } = connectClient(t);
  const job = client.renderTiles(
    {},
    { onTiles: () => Promise.reject(new Error("disk full")) },
  );

  deliverMessage("output");

  await assert.rejects(job, { message: "disk full" });
  assert.deepEqual(sentTypes, ["start", "cancel"]);
});

test("an aborted job rejects only after its write has ended", async (t) => {
  const { client, deliverMessage } = connectClient(t);
  const { onTiles, finishWrite } = createPendingWrite();
  const controller = new AbortController();
  const events = [];
  const job = client
    .renderTiles({}, { onTiles, signal: controller.signal })
    .catch(({ code }) => events.push(code));
  deliverMessage("output");

  controller.abort();
  await flushPromises();
  events.push("written");
  finishWrite();
  await job;

  assert.deepEqual(events, ["written", "cancelled"]);
});

test("aborting a silent job waits for neither the page nor the timeout", async (t) => {
  const controller = new AbortController();
  const { client } = connectClient(t);
  const job = client.renderTiles({}, { signal: controller.signal });

  controller.abort();

  await assert.rejects(job, { code: "cancelled" });
});

test("a silent job times out", async (t) => {
  const job = connectClient(t).client.inspect({});

  t.mock.timers.tick(1000);

  await assert.rejects(job, { code: "render_timeout" });
});

test("a heartbeat restarts the timeout", async (t) => {
  const { client, deliverMessage } = connectClient(t);
  const job = client.inspect({});

  t.mock.timers.tick(900);
  deliverMessage("heartbeat");
  t.mock.timers.tick(900);
  deliverMessage("result", { result: 7 });

  assert.equal(await job, 7);
});

test("time in the background does not count as a stall", async (t) => {
  const { client, deliverMessage } = connectClient(t);
  const job = client.inspect({});

  client.setSuspended(true);
  t.mock.timers.tick(60_000);
  deliverMessage("result", { result: 7 });

  assert.equal(await job, 7);
});

test("a reloaded page fails the running job", async (t) => {
  const { client, deliverMessage } = connectClient(t);
  const job = client.inspect({});

  deliverMessage("ready");

  await assert.rejects(job, { code: "renderer_terminated" });
});

test("closing the client fails the running job", async (t) => {
  const { client } = connectClient(t);
  const job = client.inspect({});

  client.close();

  await assert.rejects(job, { code: "renderer_terminated" });
});
