import pg from "pg";
import { migrateDatabase } from "../../backend/src/database/migrate.js";

const DATABASE_MISSING_CODE = "3D000";

/** PostgreSQL could not be used. The message is one line for the terminal. */
export class DatabaseSetupError extends Error {}

async function createDatabase(databaseUrl) {
  const serverUrl = new URL(databaseUrl);
  const databaseName = decodeURIComponent(serverUrl.pathname.slice(1));
  serverUrl.pathname = "/postgres";

  const client = new pg.Client(serverUrl.href);
  await client.connect();
  try {
    await client.query(`create database ${pg.escapeIdentifier(databaseName)}`);
  } finally {
    await client.end();
  }
}

async function createAndMigrateDatabase(databaseUrl) {
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    if (error.code !== DATABASE_MISSING_CODE) throw error;
    await createDatabase(databaseUrl);
    await migrateDatabase(databaseUrl);
  }
}

/** Creates the database if it does not exist, and migrates it. */
export async function prepareDatabase(databaseUrl) {
  if (!URL.canParse(databaseUrl)) {
    throw new DatabaseSetupError(
      "DATABASE_URL must look like postgres://user:password@host:5432/database",
    );
  }

  try {
    await createAndMigrateDatabase(databaseUrl);
  } catch (error) {
    const { host, pathname } = new URL(databaseUrl);
    const { message, code } = error.cause ?? error;
    throw new DatabaseSetupError(
      `Cannot use PostgreSQL at ${host}${pathname} (${message || code}). Start PostgreSQL, or set DATABASE_URL.`,
      { cause: error },
    );
  }
}
