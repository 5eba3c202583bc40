import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as flushPromises } from "node:timers/promises";
import { ApiError, createApiClient, createRealtimeSocket } from "./index.js";

/** Starts a realtime socket on fake timers, and records the connections that it makes. */
async function startSocket(
  t,
  createTicket = async () => ({ ticket: "ticket-1" }),
) {
  t.mock.timers.enable({ apis: ["setTimeout", "setInterval"] });
  const [connections, statuses, events] = [[], [], []];

  class FakeWebSocket {
    sentMessages = [];

    constructor(url) {
      this.url = url;
      connections.push(this);
    }
    send(text) {
      this.sentMessages.push(JSON.parse(text));
    }
    receive(serverEvent) {
      this.onmessage({ data: JSON.stringify(serverEvent) });
    }
    close() {
      this.onclose?.({ code: 1005 });
    }
  }

  const socket = createRealtimeSocket({
    apiClient: {
      ...createApiClient({ baseUrl: "https://flankline.test" }),
      createTicket,
    },
    WebSocket: FakeWebSocket,
    mapId: "map-1",
    onEvent: (serverEvent) => events.push(serverEvent),
    onStatusChange: (status, denialCode) => statuses.push(denialCode ?? status),
  });
  t.after(socket.close);
  await flushPromises();

  async function advanceTime(durationMs) {
    t.mock.timers.tick(durationMs);
    await flushPromises();
  }
  return { socket, connections, statuses, events, advanceTime };
}

test("connects with a ticket in the URL", async (t) => {
  const { connections } = await startSocket(t);

  assert.equal(
    connections[0].url,
    "wss://flankline.test/ws?mapId=map-1&ticket=ticket-1",
  );
});

test("passes on events but not heartbeats", async (t) => {
  const { connections, events } = await startSocket(t);

  for (const type of ["ready", "pong", "item.changed"])
    connections[0].receive({ type });

  assert.deepEqual(events, [{ type: "item.changed" }]);
});

test("sends a position only once the server is ready", async (t) => {
  const { socket, connections } = await startSocket(t);

  socket.sendPosition({ at: 1 });
  connections[0].receive({ type: "ready" });
  socket.sendPosition({ at: 2 });

  assert.deepEqual(connections[0].sentMessages, [
    { type: "position", position: { at: 2 } },
  ]);
});

test("reconnects within a second of a dropped connection", async (t) => {
  const { connections, advanceTime } = await startSocket(t);

  connections[0].onclose({ code: 1006 });
  await advanceTime(1000);

  assert.equal(connections.length, 2);
});

test("waits longer after each failure", async (t) => {
  const { connections, advanceTime } = await startSocket(t);
  connections[0].onclose({ code: 1006 });
  await advanceTime(1000);

  connections[1].onclose({ code: 1006 });
  await advanceTime(999);

  assert.equal(connections.length, 2);
});

test("treats an unanswered heartbeat as a lost connection", async (t) => {
  const { connections, statuses, advanceTime } = await startSocket(t);
  connections[0].receive({ type: "ready" });

  await advanceTime(15_000);
  await advanceTime(15_000);

  assert.deepEqual(statuses, ["connecting", "open", "waiting"]);
});

test("stops when access is removed", async (t) => {
  const { connections, statuses, advanceTime } = await startSocket(t);

  connections[0].onclose({ code: 4403 });
  await advanceTime(60_000);

  assert.deepEqual(statuses, ["connecting", "not_a_member"]);
});

test("stops when the session is refused a ticket", async (t) => {
  const refusal = new ApiError({
    status: 401,
    code: "unauthenticated",
    message: "Refused",
  });

  const { statuses } = await startSocket(t, () => Promise.reject(refusal));

  assert.deepEqual(statuses, ["connecting", "unauthenticated"]);
});

test("does not connect with a ticket that arrives after close", async (t) => {
  let resolveTicket;
  const { socket, connections } = await startSocket(
    t,
    () => new Promise((resolve) => (resolveTicket = resolve)),
  );

  socket.close();
  resolveTicket({ ticket: "ticket-1" });
  await flushPromises();

  assert.equal(connections.length, 0);
});
