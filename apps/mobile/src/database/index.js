export { createDatabase } from "./create-database.js";
export { migrateDatabase } from "./migrate-database.js";
