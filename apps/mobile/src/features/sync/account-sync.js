import { createMapTransfers } from "./map-transfers.js";

const ACCESS_LOST_CODES = ["map_not_found", "not_a_member"];

/** Such a failure will recur for every other map. */
const isConnectionFailure = (error) => [0, 401, 429].includes(error.status);

/**
 * The requests that bring one account's maps up to date. They run one at a time, chosen afresh
 * after each, so that a new edit never waits for a long download.
 */
export function createAccountSync({ user, session, mapData, clock }) {
  const { replication } = mapData;
  const apiClient = session.createAccountClient();
  const transfers = createMapTransfers({
    apiClient,
    replication,
    session,
    clock,
  });
  // Holds "user", "mapList" and map ids.
  const outdatedResources = new Set();
  let isStopped = false;

  /** Returns the account's maps, the current one first. */
  function listMaps() {
    const isCurrent = (map) => map.id === mapData.store.getState().currentMapId;
    return replication
      .listAccountMaps(user.id)
      .sort((first, second) => isCurrent(second) - isCurrent(first));
  }

  /** Marks a map for a pull, unless the phone has already reached `sequence`. */
  function invalidateMap(mapId, sequence) {
    const map = listMaps().find(({ id }) => id === mapId);
    if (map && map.cursor !== sequence) outdatedResources.add(mapId);
  }

  function invalidateAccount() {
    outdatedResources.add("mapList").add("user");
    invalidateMap(mapData.store.getState().currentMapId);
  }

  async function pushMap(map) {
    const { results, sequence } = await transfers.pushBatch(map);
    // A rejection can mean a new role, state or limit, which a pull brings.
    if (results.some(({ status }) => status === "rejected"))
      invalidateMap(map.id);
    else invalidateMap(map.id, sequence);
  }

  async function pullMap(map) {
    try {
      const { hasMore } = await transfers.pullPage(map);
      if (hasMore) invalidateMap(map.id);
    } catch (error) {
      if (error.code !== "cursor_ahead") throw error;
      await replication.resetReplica(map.key, user);
      invalidateMap(map.id);
    }
  }

  async function pullMapList() {
    const serverMaps = await replication.pullMapList(apiClient, user);
    for (const { id, sequence } of serverMaps) invalidateMap(id, sequence);
  }

  async function runForMap(map, syncMap) {
    try {
      await syncMap(map);
    } catch (error) {
      const isStoredLocally = listMaps().some(({ key }) => key === map.key);
      if (ACCESS_LOST_CODES.includes(error.code))
        await replication.removeSharedMap(map.key);
      else if (isStoredLocally) throw error;
    }
  }

  /** Returns the outstanding tasks, most urgent first. */
  function listTasks() {
    const maps = listMaps();
    const pushTasks = maps
      .filter((map) => map.pendingCount > 0)
      .map((map) => ({
        id: `push:${map.id}`,
        run: () => runForMap(map, pushMap),
      }));
    const pullTasks = [
      ...maps.map((map) => ({
        id: map.id,
        run: () => runForMap(map, pullMap),
      })),
      { id: "mapList", run: pullMapList },
      { id: "user", run: session.refreshUser },
    ];
    return [
      ...pushTasks,
      ...pullTasks.filter(({ id }) => outdatedResources.has(id)),
    ];
  }

  /** Runs tasks until none is left. One map's failure does not stop the others; it is thrown last. */
  async function runTasks() {
    const errorsByTaskId = new Map();
    while (!isStopped) {
      const task = listTasks().find(({ id }) => !errorsByTaskId.has(id));
      if (!task) break;

      // Cleared first, because an event during the request must cause another one.
      const wasOutdated = outdatedResources.delete(task.id);
      try {
        await task.run();
      } catch (error) {
        if (wasOutdated) outdatedResources.add(task.id);
        if (isConnectionFailure(error)) throw error;
        errorsByTaskId.set(task.id, error);
      }
    }
    const [firstError] = errorsByTaskId.values();
    if (firstError) throw firstError;
  }

  function stopTasks() {
    isStopped = true;
    transfers.abortRequest();
  }

  return {
    invalidateMap,
    invalidateAccount,
    hasTasks: () => listTasks().length > 0,
    runTasks,
    probeServer: transfers.probeServer,
    abortRequest: transfers.abortRequest,
    stopTasks,
  };
}
