import { resolveRecord } from "@flankline/core/sync";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { MapDataError } from "./map-data-error.js";
import { createReplica } from "./replica.js";
import * as repository from "./repository.js";

const MAX_UNUSED_REPLICA_COUNT = 2;

/**
 * One transaction's writes to a map.
 *
 * @typedef {object} MapChange
 * @property {object} [mapFields] Merged into the stored map.
 * @property {object[]} [records] Replace the records with the same ids.
 * @property {object[]} [notices] Added, or replacing those with the same ids.
 * @property {string[]} [deletedNoticeIds]
 * @property {boolean} [isMapDeleted]
 * @property {(fraction: number) => void} [onProgress]
 */

const countItem = (record) =>
  Number(record.entity === "item" && resolveRecord(record)?.deleted === false);

function recountMap({ itemCount, pendingCount }, replica, records) {
  for (const record of records) {
    const previousRecord = replica.getRecord(record.entity, record.id);
    itemCount += countItem(record) - countItem(previousRecord);
    pendingCount += record.edits.length - previousRecord.edits.length;
  }
  return { itemCount, pendingCount };
}

function updateNotices(
  currentNotices,
  { notices = [], deletedNoticeIds = [] },
) {
  if (notices.length + deletedNoticeIds.length === 0) return currentNotices;

  const noticesById = new Map(
    [...currentNotices, ...notices].map((notice) => [notice.id, notice]),
  );
  for (const id of deletedNoticeIds) noticesById.delete(id);
  return [...noticesById.values()];
}

async function writeNotices(
  transaction,
  { notices = [], deletedNoticeIds = [] },
) {
  await repository.saveNotices(transaction, notices);
  await repository.deleteNotices(transaction, deletedNoticeIds);
}

/**
 * The maps of every account, in SQLite and mirrored in memory. Changes run one at a time, and reach
 * memory only after their transaction commits, so nothing is shown that is not saved.
 */
export function createMapStorage({ database }) {
  const store = createStore(() => ({ maps: [], notices: [] }));
  const runExclusively = pLimit(1);
  const replicas = new Map();
  const retainers = new Set();
  const entityListeners = new Set();

  function getStoredMap(mapKey) {
    const map = store.getState().maps.find(({ key }) => key === mapKey);
    if (!map)
      throw new MapDataError("not_found", `no map has the key ${mapKey}`);
    return map;
  }

  function evictReplicas() {
    const retainedKeys = [...retainers].map((retainer) => retainer.mapKey);
    const unusedKeys = [...replicas.keys()].filter(
      (key) => !retainedKeys.includes(key),
    );
    for (const key of unusedKeys.slice(0, -MAX_UNUSED_REPLICA_COUNT))
      replicas.delete(key);
  }

  async function loadReplica({ key, id }) {
    if (replicas.has(key)) return replicas.get(key);

    const replica = createReplica(id);
    await repository.readRecordPages(database, key, replica.putRecords);
    evictReplicas();
    replicas.set(key, replica);
    // Wakes the subscribers that wait for this replica.
    store.setState({});
    return replica;
  }

  async function commitChange(map, replica, change) {
    const { mapFields, records = [], isMapDeleted, onProgress } = change;
    const changedMap = {
      ...map,
      ...recountMap(map, replica, records),
      ...mapFields,
    };

    await database.transaction(async (transaction) => {
      await repository.saveMap(transaction, changedMap);
      await repository.saveRecords(transaction, map.key, records, onProgress);
      await writeNotices(transaction, change);
      if (isMapDeleted) await repository.deleteMap(transaction, map.key);
    });

    const haveEntitiesChanged = replica.putRecords(records);
    if (isMapDeleted) replicas.delete(map.key);
    store.setState((state) => {
      const otherMaps = state.maps.filter(({ key }) => key !== map.key);
      return {
        maps: isMapDeleted ? otherMaps : [...otherMaps, changedMap],
        notices: updateNotices(state.notices, change),
      };
    });
    if (haveEntitiesChanged)
      entityListeners.forEach((listener) => listener({ mapId: map.id }));
  }

  return {
    store,

    loadMaps: () =>
      runExclusively(async () => {
        const maps = await repository.selectMaps(database);
        store.setState({
          maps,
          notices: await repository.selectNotices(database),
        });
      }),

    /** Inserts the map that `buildMap` returns, if any. No other change runs in between. */
    insertMap: (buildMap) =>
      runExclusively(async () => {
        const map = buildMap();
        if (!map) return;

        const savedMap = await repository.saveMap(database, map);
        store.setState(({ maps }) => ({ maps: [...maps, savedMap] }));
      }),

    /**
     * Commits the change that `buildChange` returns, if any. No other change runs in between.
     *
     * @param {number} mapKey
     * @param {(map: object, replica: ReturnType<typeof createReplica>) => MapChange | null} buildChange
     */
    changeMap: (mapKey, buildChange) =>
      runExclusively(async () => {
        const map = getStoredMap(mapKey);
        const replica = await loadReplica(map);
        const change = await buildChange(map, replica);
        if (change) await commitChange(map, replica, change);
        return replica;
      }),

    /** Merges the fields that `buildFields` returns, if any, without loading the map's entities. */
    updateMapFields: (mapKey, buildFields) =>
      runExclusively(async () => {
        const map = getStoredMap(mapKey);
        const mapFields = buildFields(map);
        if (!mapFields) return;

        const savedMap = await repository.saveMap(database, {
          ...map,
          ...mapFields,
        });
        store.setState(({ maps }) => ({
          maps: maps.map((other) => (other === map ? savedMap : other)),
        }));
      }),

    /** @param {Pick<MapChange, "notices" | "deletedNoticeIds">} change */
    changeNotices: (change) =>
      runExclusively(async () => {
        await database.transaction((transaction) =>
          writeNotices(transaction, change),
        );
        store.setState(({ notices }) => ({
          notices: updateNotices(notices, change),
        }));
      }),

    readReplica: (mapKey) =>
      runExclusively(() => loadReplica(getStoredMap(mapKey))),

    /** Returns undefined unless the replica is in memory. */
    getLoadedReplica: (mapKey) => replicas.get(mapKey),

    /** Keeps a replica in memory, once loaded, until the returned function is called. */
    retainReplica(mapKey) {
      const retainer = { mapKey };
      retainers.add(retainer);
      return () => void retainers.delete(retainer);
    },

    subscribeToEntities(listener) {
      entityListeners.add(listener);
      return () => void entityListeners.delete(listener);
    },
  };
}
