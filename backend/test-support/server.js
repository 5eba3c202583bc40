import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after } from "node:test";
import { createSession } from "../src/auth/sessions.js";
import { parseConfig } from "../src/config.js";
import { createDependencies } from "../src/dependencies.js";
import { startServer } from "../src/server.js";
import { users } from "../src/users/tables.js";
import { readTestBucketEnv } from "./bucket-env.js";
import { createHttpClient } from "./http-client.js";
import { createTemporaryDatabase } from "./temporary-database.js";

/** The test clock's initial time: 2026-10-17T03:32:00Z. */
export const START_TIME = 1_792_207_920_000;

/** The required variables, apart from `DATABASE_URL`. */
export const TEST_ENV = {
  PUBLIC_URL: "https://flankline.test",
  SECRET_KEY: "a-secret-key-that-only-the-tests-use",
  SMTP_URL: "smtp://mail.invalid",
  MAIL_FROM: "sign-in@flankline.test",
  LAYERS_CONFIG_FILE: join(import.meta.dirname, "no-layers.json"),
  PORT: "0",
  LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
  DATABASE_POOL_SIZE: "4",
};

// Creating a database is slow, so each test file has one and each test starts by emptying it.
let fileDatabase;
after(async () => (await fileDatabase)?.drop());

async function deleteAllRows(pool) {
  const { rows } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'database_identity'",
  );
  const deletions = rows.map(
    ({ tablename }, index) => `d${index} as (delete from "${tablename}")`,
  );
  await pool.query(`with ${deletions.join(", ")} select 1`);
}

function createManualClock() {
  let time = START_TIME;
  return {
    now: () => time,
    advance(durationMs) {
      time += durationMs;
    },
  };
}

/**
 * Starts the real server on an empty database, and stops it after the test.
 *
 * @param {import("node:test").TestContext} t
 * @param {object} [options] `env` adds variables and `keepData` skips emptying the database,
 *   for a second instance. Any other key replaces that dependency.
 */
export async function createTestServer(
  t,
  { env, keepData = false, ...overrides } = {},
) {
  fileDatabase ??= createTemporaryDatabase();
  const photoDirectory = await mkdtemp(join(tmpdir(), "flankline-photos-"));
  const config = parseConfig({
    ...TEST_ENV,
    DATABASE_URL: (await fileDatabase).url,
    PHOTO_DIRECTORY: photoDirectory,
    ...readTestBucketEnv(),
    ...env,
  });

  const sentMail = [];
  const dependencies = {
    ...createDependencies(config),
    mailer: { sendMail: async (message) => sentMail.push(message) },
    ...overrides,
    clock: overrides.clock ?? createManualClock(),
  };
  if (!keepData) await deleteAllRows(dependencies.database.$client);

  const { app, port, stop } = await startServer(dependencies);
  const url = `http://127.0.0.1:${port}`;
  t.after(async () => {
    await stop();
    await rm(photoDirectory, { recursive: true });
  });

  /** Returns an HTTP client that is signed in as a new user. */
  async function createUser({ plan = "free", ...profile } = {}) {
    const [user] = await dependencies.database
      .insert(users)
      .values({
        email: `${randomUUID()}@example.org`,
        displayName: "Alex",
        hasProGrant: plan === "pro",
        ...profile,
      })
      .returning();
    const token = await createSession(dependencies, user.id);
    return {
      ...createHttpClient(url, token),
      id: user.id,
      email: user.email,
      token,
    };
  }

  return {
    ...dependencies,
    app,
    url,
    sentMail,
    createUser,
    anonymous: createHttpClient(url),
  };
}
