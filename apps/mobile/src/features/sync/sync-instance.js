import { defineInstance, definePersistedStore } from "../../runtime/index.js";
import { getMapData } from "../map-data/index.js";
import { getSession } from "../session/index.js";
import { createSyncEngine } from "./create-sync-engine.js";

/** When an account last synced, to the minute. It outlives the process, to date the saved maps. */
export const getLastSyncStore = definePersistedStore("last-sync", {
  accountId: null,
  syncedAt: null,
});

/** Returns the sync engine of a phone. */
export const getSyncEngine = defineInstance((services) =>
  createSyncEngine({
    ...services,
    lastSyncStore: getLastSyncStore(services),
    session: getSession(services),
    mapData: getMapData(services),
  }),
);

/** Starts syncing, after `startMapData`. Resolves with the function that stops it. */
export const startSync = async (services) =>
  getSyncEngine(services).startEngine();
