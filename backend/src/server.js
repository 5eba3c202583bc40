import { once } from "node:events";
import { serve } from "@hono/node-server";
import { createApp } from "./app.js";
import { startExpiredRowCleanup } from "./database/expired-rows.js";
import { startSocketServer } from "./realtime/socket-server.js";

const SHUTDOWN_GRACE_MS = 10_000;
// Longer than a proxy's own, so that it never reuses a connection that is being closed.
const KEEP_ALIVE_TIMEOUT_MS = 130_000;
const IDLE_CHECK_INTERVAL_MS = 20;

/** Stops accepting connections and lets requests in progress finish, up to the grace period. */
async function closeHttpServer(httpServer) {
  const idleTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const graceTimer = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_GRACE_MS,
  );

  await once(httpServer.close(), "close");
  clearInterval(idleTimer);
  clearTimeout(graceTimer);
}

/**
 * Listens on the configured address. `stop` also closes the database connections.
 *
 * @returns {Promise<{ app: object, port: number, stop(): Promise<void> }>}
 */
export async function startServer(dependencies) {
  const { config, database, eventBus } = dependencies;
  const app = createApp(dependencies);

  const httpServer = serve({
    fetch: app.fetch,
    hostname: config.HOST,
    port: config.PORT,
    serverOptions: { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
  });
  await once(httpServer, "listening");
  await eventBus.start();
  const stopSocketServer = startSocketServer(httpServer, dependencies);
  const stopCleanup = startExpiredRowCleanup(dependencies);

  return {
    app,
    port: httpServer.address().port,
    async stop() {
      stopCleanup();
      stopSocketServer();
      await closeHttpServer(httpServer);
      await eventBus.stop();
      await database.$client.end();
    },
  };
}
