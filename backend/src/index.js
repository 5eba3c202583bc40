import { migrateDatabase } from "./database/migrate.js";
import { createDependencies } from "./dependencies.js";
import { loadProcessConfig } from "./environment.js";
import { startServer } from "./server.js";

const config = loadProcessConfig();
const dependencies = createDependencies(config);
const { logger } = dependencies;

try {
  await migrateDatabase(config.DATABASE_URL);
  const server = await startServer(dependencies);

  // The listeners stay, because npm forwards a signal that the process group has already received.
  const shutdownSignal = new Promise((resolve) => {
    process.on("SIGINT", resolve);
    process.on("SIGTERM", resolve);
  });
  logger.info({ host: config.HOST, port: server.port }, "listening");

  logger.info({ signal: await shutdownSignal }, "shutting down");
  await server.stop();
} catch (err) {
  logger.fatal({ err }, "server failed");
  process.exit(1);
}
