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

  const shutdownSignal = new Promise((resolve) => {
    process.once("SIGINT", resolve);
    process.once("SIGTERM", resolve);
  });
  logger.info({ host: config.HOST, port: server.port }, "listening");

  logger.info({ signal: await shutdownSignal }, "shutting down");
  await server.stop();
} catch (err) {
  logger.fatal({ err }, "server failed");
  process.exit(1);
}
