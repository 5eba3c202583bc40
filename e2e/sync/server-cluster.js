import {
  createTemporaryDatabase,
  spawnServerProcess,
  startDevServer,
} from "@flankline/dev/server/index.js";

/**
 * Starts `processCount` production server processes on one temporary database. `setupServer` is an
 * in-process server on the same database, used only to create accounts and maps.
 */
export async function startServerCluster(processCount) {
  const database = await createTemporaryDatabase();
  const databaseUrl = database.url;
  const setupServer = await startDevServer({ databaseUrl, seed: false });
  const servers = await Promise.all(
    Array.from({ length: processCount }, () =>
      spawnServerProcess({ databaseUrl }),
    ),
  );
  let restart = null;

  async function restartServer(index) {
    await servers[index].kill();
    servers[index] = await spawnServerProcess({
      databaseUrl,
      port: servers[index].port,
    });
    restart = null;
  }

  /** Sends SIGKILL to a server and starts it again. Returns false, doing nothing, while one is down. */
  function killServer(index) {
    if (restart) return false;
    restart = restartServer(index % processCount);
    return true;
  }

  async function stopCluster() {
    await restart;
    await Promise.all([setupServer, ...servers].map((server) => server.stop()));
    await database.drop();
  }

  return {
    setupServer,
    urls: servers.map(({ url }) => url),
    killServer,
    waitForRestart: async () => restart,
    stopCluster,
  };
}
