import isEqual from "fast-deep-equal";
import { createStore } from "zustand/vanilla";
import { MapDataError } from "../map-data/index.js";
import { createAccountSync } from "./account-sync.js";
import { createMapSocket } from "./map-socket.js";
import { createSyncScheduler, INITIAL_SYNC_STATE } from "./sync-scheduler.js";

const MINUTE_MS = 60_000;

/** Returns the number of edits that `maps` have still to send. */
export const countPendingEdits = (maps) =>
  maps.reduce((total, map) => total + map.pendingCount, 0);

/** Connects everything that prompts a sync to one signed-in account's scheduler. */
function startAccount({
  store,
  onEvent,
  session,
  mapData,
  network,
  appState,
  clock,
  WebSocket,
  errorReporter,
}) {
  const accountSync = createAccountSync({
    user: session.store.getState().user,
    session,
    mapData,
    clock,
  });
  const hasPendingEdits = () =>
    countPendingEdits(mapData.store.getState().maps) > 0;
  const scheduler = createSyncScheduler({
    accountSync,
    store,
    hasPendingEdits,
    appState,
    clock,
    errorReporter,
  });
  const socket = createMapSocket({
    apiClient: session.createAccountClient(),
    WebSocket,
    onEvent: handleEvent,
    onConnectionLost: handleConnectionLost,
  });

  function handleEvent(socketEvent) {
    onEvent(socketEvent);
    if (["position", "error"].includes(socketEvent.type)) return;

    accountSync.invalidateMap(socketEvent.mapId, socketEvent.sequence);
    if (socketEvent.type === "socket.opened") scheduler.syncNow();
    else scheduler.requestRun();
  }

  /** The pull either brings what the socket would have announced, or fails and ends "Synced". */
  function handleConnectionLost(mapId) {
    accountSync.invalidateMap(mapId);
    if (store.getState().failure === null) scheduler.requestRun();
  }

  function updateSocket() {
    const { id, kind } = mapData.getCurrentMap();
    socket.connectTo(kind === "shared" && appState.isActive() ? id : null);
  }

  function handleMapsChange({ maps, currentMapId }, previousState) {
    const isNewlyShared = (map) =>
      map.kind === "shared" &&
      !previousState.maps.some(
        ({ id, kind }) => id === map.id && kind === "shared",
      );
    const outdatedMapIds = maps.filter(isNewlyShared).map(({ id }) => id);
    if (currentMapId !== previousState.currentMapId)
      outdatedMapIds.push(currentMapId);

    const hasNewEdits =
      countPendingEdits(maps) > countPendingEdits(previousState.maps);
    if (outdatedMapIds.length === 0 && !hasNewEdits) return;

    for (const mapId of outdatedMapIds) accountSync.invalidateMap(mapId);
    updateSocket();
    scheduler.requestRun();
  }

  function syncNow() {
    socket.reconnect();
    updateSocket();
    return scheduler.syncNow();
  }

  async function pullMap(mapId) {
    accountSync.invalidateMap(mapId);
    await scheduler.requestRun();

    const { failure } = store.getState();
    if (failure) throw failure.error;
  }

  function handleNetworkChange() {
    // A transfer on the previous connection would hold up the queue until its long timeout.
    accountSync.abortRequest();
    // Also on losing the network: the failed attempt records since when the phone is offline.
    syncNow();
  }

  const unsubscribers = [
    mapData.store.subscribe(handleMapsChange),
    network.subscribe(handleNetworkChange),
    appState.subscribe(() =>
      appState.isActive() ? syncNow() : updateSocket(),
    ),
  ];
  syncNow();

  function stopAccount() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    socket.connectTo(null);
    scheduler.stopScheduler();
  }

  return { syncNow, pullMap, stopAccount };
}

/** Sends pending edits and pulls changes for whichever account is signed in. */
export function createSyncEngine(dependencies) {
  const { session, mapData, lastSyncStore } = dependencies;
  const store = createStore(() => INITIAL_SYNC_STATE);
  const eventListeners = new Set();
  let account = null;

  const emitEvent = (socketEvent) =>
    eventListeners.forEach((listener) => listener(socketEvent));

  function saveSyncTime({ lastSyncedAt }) {
    if (lastSyncedAt === null) return;

    const lastSync = {
      accountId: session.store.getState().user.id,
      syncedAt: lastSyncedAt - (lastSyncedAt % MINUTE_MS),
    };
    if (!isEqual(lastSync, lastSyncStore.getState()))
      lastSyncStore.setState(lastSync);
  }
  store.subscribe(saveSyncTime);

  function setAccount(accountId) {
    if (accountId === (account?.id ?? null)) return;

    account?.stopAccount();
    account = accountId && {
      id: accountId,
      ...startAccount({ ...dependencies, store, onEvent: emitEvent }),
    };
  }

  /** Returns the function that stops the engine. */
  function startEngine() {
    const followSession = ({ status, user }) =>
      setAccount(status === "signedIn" ? user.id : null);
    const unsubscribers = [
      session.store.subscribe(followSession),
      session.subscribeToAccountDeletion(() =>
        lastSyncStore.setState({ accountId: null, syncedAt: null }),
      ),
    ];
    followSession(session.store.getState());

    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      setAccount(null);
    };
  }

  /** Resolves when the attempt ends, and never rejects: `store` has the result. */
  async function syncNow() {
    await account?.syncNow();
  }

  /** Resolves once the phone has all of a map's entities, and rejects if it cannot get them now. */
  async function pullMap(mapId) {
    if (mapData.getMap(mapId)?.kind !== "shared") return;
    if (!account)
      throw new MapDataError(
        "sign_in_required",
        `map ${mapId} cannot be pulled while signed out`,
      );
    await account.pullMap(mapId);
  }

  function subscribeToEvents(listener) {
    eventListeners.add(listener);
    return () => void eventListeners.delete(listener);
  }

  return { store, startEngine, syncNow, pullMap, subscribeToEvents };
}
