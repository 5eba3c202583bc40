import { migrateDatabase } from "../src/database/migrate.js";
import { loadProcessConfig } from "../src/environment.js";

await migrateDatabase(loadProcessConfig().DATABASE_URL);
console.log("The database is up to date.");
