import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseConfig } from "../../backend/src/config.js";
import { createDependencies } from "../../backend/src/dependencies.js";
import { startServer } from "../../backend/src/server.js";
import { users } from "../../backend/src/users/tables.js";
import { createTemporaryDatabase } from "../../backend/test-support/temporary-database.js";
import { startProviderServer } from "../providers/index.js";
import { createAccountFactory } from "./accounts.js";
import { startMovingCrews } from "./crews.js";
import { prepareDatabase } from "./database.js";
import { DEV_ENV } from "./environment.js";
import { startMailCatcher } from "./mail-catcher.js";
import { fakeReceiptVerifier } from "./receipt-verifier.js";
import { EXERCISE_MAP_ID, seedExercise, signInSeedUsers } from "./seed.js";

const PHOTO_DIRECTORY = path.join(import.meta.dirname, "../data/photos");

async function prepareStorage(databaseUrl, cleanups) {
  if (databaseUrl) {
    await prepareDatabase(databaseUrl);
    return { DATABASE_URL: databaseUrl, PHOTO_DIRECTORY };
  }

  const database = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(
    path.join(tmpdir(), "flankline-photos-"),
  );
  cleanups.push(database.drop, () => rm(photoDirectory, { recursive: true }));
  return { DATABASE_URL: database.url, PHOTO_DIRECTORY: photoDirectory };
}

async function startParts(options, cleanups) {
  const {
    port = 0,
    host = "127.0.0.1",
    seed = true,
    moveCrews = seed,
  } = options;

  const storageEnv = await prepareStorage(options.databaseUrl, cleanups);
  const mailCatcher = await startMailCatcher(options.onSignInCode);
  cleanups.push(mailCatcher.stop);
  const providerServer = await startProviderServer();
  cleanups.push(providerServer.stop);

  const config = parseConfig({
    ...DEV_ENV,
    ...storageEnv,
    ...providerServer.env,
    CORS_ORIGINS: "*",
    HOST: host,
    PORT: String(port),
    DATABASE_POOL_SIZE: "5",
    SMTP_URL: mailCatcher.url,
    DASHBOARD_DIRECTORY: options.dashboardDirectory,
  });
  const dependencies = {
    ...createDependencies(config),
    receiptVerifiers: {
      apple: fakeReceiptVerifier,
      google: fakeReceiptVerifier,
    },
  };
  const server = await startServer(dependencies);
  cleanups.push(server.stop);

  // With port 0, the address that invite links need is known only now.
  const url = `http://127.0.0.1:${server.port}`;
  config.PUBLIC_URL = options.publicUrl ?? url;

  const accounts = createAccountFactory(dependencies, url);
  if (seed && (await dependencies.database.$count(users)) === 0)
    await seedExercise(accounts);
  if (moveCrews)
    cleanups.push(
      await startMovingCrews({
        apiClients: await signInSeedUsers(accounts),
        mapId: EXERCISE_MAP_ID,
      }),
    );

  return {
    ...accounts,
    url,
    databaseUrl: config.DATABASE_URL,
    readSignInCode: mailCatcher.readSignInCode,
    exerciseMapId: EXERCISE_MAP_ID,
  };
}

/**
 * Starts the real backend in this process, with a mail catcher, local providers and a fake store.
 *
 * @param {object} [options]
 * @param {string} [options.databaseUrl] Omit it for a temporary database that `stop` drops.
 * @param {number} [options.port] Any free port by default.
 * @param {"127.0.0.1" | "0.0.0.0"} [options.host]
 * @param {string} [options.publicUrl] The address in invite links.
 * @param {boolean} [options.seed] Adds the test logins and the exercise map to an empty database.
 * @param {boolean} [options.moveCrews]
 * @param {string} [options.dashboardDirectory] A dashboard build to serve.
 * @param {(mail: { email: string, code: string }) => void} [options.onSignInCode]
 */
export async function startDevServer(options = {}) {
  const cleanups = [];

  async function stopParts() {
    while (cleanups.length > 0) await cleanups.pop()();
  }

  try {
    return { ...(await startParts(options, cleanups)), stop: stopParts };
  } catch (error) {
    await stopParts();
    throw error;
  }
}
