import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { createFakeNetworkServices } from "@flankline/dev/fakes/network.js";
import { createFakeServices } from "@flankline/dev/fakes/services.js";
import { createSimulator } from "@flankline/dev/fakes/simulator.js";
import { openMemoryConnection } from "@flankline/dev/fakes/sqlite.js";
import { WebSocket } from "ws";
import { createDatabase } from "../../apps/mobile/src/database/index.js";
import {
  getMapData,
  startMapData,
} from "../../apps/mobile/src/features/map-data/index.js";
import {
  getSession,
  startSession,
} from "../../apps/mobile/src/features/session/index.js";
import {
  getSyncEngine,
  startSync,
} from "../../apps/mobile/src/features/sync/sync-instance.js";
import { openStorage } from "../../apps/mobile/src/runtime/index.js";

const WAIT_TIMEOUT_MS = 30_000;
const WAIT_INTERVAL_MS = 5;

/** Resolves once `condition` does with a truthy value. */
export async function waitUntil(condition) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadlineMs)
      throw new Error(
        `condition was false for ${WAIT_TIMEOUT_MS} ms: ${condition}`,
      );
    await sleep(WAIT_INTERVAL_MS);
  }
}

/** Wraps `connection` so that, as in a killed process, nothing runs or commits after `signal` aborts. */
function guardConnection(connection, signal, onStatement) {
  function checkAlive() {
    onStatement?.();
    signal.throwIfAborted();
  }
  const guardMethod =
    (methodName) =>
    async (...parameters) => {
      checkAlive();
      return connection[methodName](...parameters);
    };

  return {
    getAllAsync: guardMethod("getAllAsync"),
    getFirstAsync: guardMethod("getFirstAsync"),
    runAsync: guardMethod("runAsync"),
    execAsync: guardMethod("execAsync"),
    withTransactionAsync: (callback) =>
      connection.withTransactionAsync(() => callback().then(checkAlive)),
  };
}

/**
 * Runs the app's session, map data and sync engine, with no UI, against the server at `serverUrl`.
 *
 * @param {object} options
 * @param {{ token: string, user: object }} [options.account]
 * @param {object} [options.connection] An open SQLite connection; in memory by default.
 * @param {string | Function} [options.httpAdapter] The axios adapter used while online.
 * @param {() => void} [options.onStatement] Runs before each SQL statement and commit.
 */
export async function openHeadlessPhone({
  serverUrl,
  account,
  connection,
  httpAdapter = "http",
  clockErrorMs = 0,
  onStatement,
}) {
  const sqlite = connection ?? (await openMemoryConnection());
  const simulator = createSimulator({});
  const keychain = new Map();
  const phone = {
    clockErrorMs,
    reportedErrors: [],
    setDevice: simulator.setState,
    launchApp,
    restartApp,
  };

  function createServices(signal) {
    const clock = { now: () => Date.now() + phone.clockErrorMs };
    return {
      ...createFakeServices({
        simulator,
        clock,
        idGenerator: { createId: randomUUID },
      }),
      ...createFakeNetworkServices({ simulator, httpAdapter, WebSocket }),
      config: { apiUrl: serverUrl },
      database: createDatabase(async () =>
        guardConnection(sqlite, signal, onStatement),
      ),
      errorReporter: {
        reportError: (error) =>
          signal.aborted || phone.reportedErrors.push(error),
      },
      secureStore: {
        getItem: async (key) => keychain.get(key) ?? null,
        setItem: async (key, value) => void keychain.set(key, value),
        deleteItem: async (key) => void keychain.delete(key),
      },
    };
  }

  async function launchApp() {
    const lifetime = new AbortController();
    const services = createServices(lifetime.signal);
    await openStorage(services);
    const stopFunctions = [
      await startSession(services),
      await startMapData(services),
      await startSync(services),
    ];
    const mapData = getMapData(services);

    Object.assign(phone, {
      services,
      mapData,
      session: getSession(services),
      syncEngine: getSyncEngine(services),
      listNotices: () => mapData.storage.store.getState().notices,
      isKilled: () => lifetime.signal.aborted,
      killApp() {
        lifetime.abort();
        stopFunctions.forEach((stopFunction) => stopFunction());
      },
    });
  }

  async function restartApp() {
    phone.killApp();
    // This fails last in the killed process's queue, after its open transaction has rolled back.
    await phone.services.database.exec("").catch(() => {});
    await launchApp();
  }

  await launchApp();
  if (account) await phone.session.signIn(account);
  await phone.syncEngine.syncNow();
  return phone;
}
