import { WebSocketServer } from "ws";
import { PROTOCOL_LIMITS } from "../protocol-limits.js";
import { acceptSocket } from "./accept-socket.js";
import { CLOSE_SERVICE_RESTART } from "./close-codes.js";
import { createSubscriptions } from "./subscriptions.js";

const HEARTBEAT_INTERVAL_MS = 30_000;
const CLOSE_TIMEOUT_MS = 2000;

/**
 * Serves `/ws?mapId=&ticket=` on `httpServer`.
 *
 * @returns {() => void} Closes every socket and stops the heartbeat.
 */
export function startSocketServer(httpServer, dependencies) {
  const { eventBus, logger } = dependencies;
  const subscriptions = createSubscriptions(dependencies);
  const unresponsiveSockets = new WeakSet();
  const socketServer = new WebSocketServer({
    server: httpServer,
    maxPayload: PROTOCOL_LIMITS.socketMessageBytes,
    closeTimeout: CLOSE_TIMEOUT_MS,
  });

  function closeAllSockets() {
    for (const socket of socketServer.clients)
      socket.close(CLOSE_SERVICE_RESTART);
  }

  function sendHeartbeats() {
    for (const socket of socketServer.clients) {
      if (unresponsiveSockets.has(socket)) socket.terminate();
      else socket.ping();
      unresponsiveSockets.add(socket);
    }
  }

  socketServer.on("connection", (socket, request) => {
    socket.on("error", (err) => logger.debug({ err }, "socket error"));
    socket.on("pong", () => unresponsiveSockets.delete(socket));
    acceptSocket(dependencies, { socket, url: request.url, subscriptions });
  });
  eventBus.on("event", subscriptions.dispatchEvent);
  // Events were missed, revocations among them. Each client reconnects and pulls.
  eventBus.on("reconnect", closeAllSockets);
  const heartbeatTimer = setInterval(sendHeartbeats, HEARTBEAT_INTERVAL_MS);

  return () => {
    clearInterval(heartbeatTimer);
    socketServer.close();
    closeAllSockets();
  };
}
