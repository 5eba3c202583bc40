import { randomBytes } from "node:crypto";
import pg from "pg";
import { migrateDatabase } from "../src/database/migrate.js";

const SERVER_URL =
  process.env.DATABASE_URL ||
  "postgres://postgres:postgres@localhost:5432/postgres";

function buildDatabaseUrl(databaseName) {
  const url = new URL(SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceQuery(query) {
  const client = new pg.Client(buildDatabaseUrl("postgres"));
  await client.connect();
  try {
    await client.query(query);
  } finally {
    await client.end();
  }
}

/** Creates a migrated database on the PostgreSQL server at `DATABASE_URL`. */
export async function createTemporaryDatabase() {
  const databaseName = `flankline_test_${randomBytes(6).toString("hex")}`;
  const url = buildDatabaseUrl(databaseName);
  const dropDatabase = () =>
    runMaintenanceQuery(`drop database if exists ${databaseName} with (force)`);

  await runMaintenanceQuery(`create database ${databaseName}`);
  try {
    await migrateDatabase(url);
  } catch (error) {
    await dropDatabase();
    throw error;
  }
  return { url, drop: dropDatabase };
}
