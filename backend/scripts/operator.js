import { migrateDatabase } from "../src/database/migrate.js";
import { createDependencies } from "../src/dependencies.js";
import { loadProcessConfig } from "../src/environment.js";
import { runOperatorCommand, UsageError } from "../src/operator/run-command.js";

const dependencies = createDependencies(loadProcessConfig());

try {
  // A restored backup can be older than this release.
  await migrateDatabase(dependencies.config.DATABASE_URL);
  console.log(await runOperatorCommand(dependencies, process.argv.slice(2)));
} catch (error) {
  if (!(error instanceof UsageError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await dependencies.database.$client.end();
}
