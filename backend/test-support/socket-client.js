import { on, once } from "node:events";
import WebSocket from "ws";

const TIMEOUT_MS = 20_000;

/** Opens a socket with the given query. It closes after a timeout, so a missing event fails the test. */
export function connectSocket(server, query) {
  const socket = new WebSocket(
    `${server.url}/ws?${new URLSearchParams(query)}`,
  );
  const messages = on(socket, "message", { close: ["close"] });
  const closePromise = once(socket, "close");
  setTimeout(() => socket.terminate(), TIMEOUT_MS).unref();

  return {
    send: (message) =>
      socket.send(
        typeof message === "string" ? message : JSON.stringify(message),
      ),

    /** The next event of one of `types`, or `{ type: "close", code, reason }` if the socket closes first. */
    async readEvent(...types) {
      for (
        let message = await messages.next();
        !message.done;
        message = await messages.next()
      ) {
        const event = JSON.parse(message.value[0]);
        if (types.includes(event.type)) return event;
      }
      const [code, reason] = await closePromise;
      return { type: "close", code, reason: String(reason) };
    },
  };
}

/** Gets a ticket for a map's socket. It is empty for a signed-out client. */
export async function requestSocketTicket(client, mapId) {
  const { body } = await client.post("/tickets", {
    resource: `socket:${mapId}`,
  });
  return body.ticket ?? "";
}

/** Opens a map's socket as `client`, and waits until it is ready or refused. */
export async function openSocket(server, client, mapId) {
  const socket = connectSocket(server, {
    mapId,
    ticket: await requestSocketTicket(client, mapId),
  });
  await socket.readEvent("ready");
  return socket;
}
