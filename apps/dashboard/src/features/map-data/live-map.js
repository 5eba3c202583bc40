import { createRealtimeSocket } from "@flankline/api-client";
import { createStore } from "zustand/vanilla";
import { createChangeFeed } from "./change-feed.js";
import { createRefresher } from "./refresher.js";

const DENIAL_CODES = ["not_a_member", "map_not_found", "invalid_request"];

const INITIAL_STATE = {
  map: null,
  items: [],
  photos: [],
  members: null,
  teams: [],
  invite: null,
  positions: {},
  connection: "connecting",
  syncedAt: null,
  clockOffsetMs: 0,
  error: null,
  denialCode: null,
};

/** Keeps the newer fix of each member, because a response can arrive after a later event. */
function mergePositions(positions, receivedPositions) {
  const newerPositions = receivedPositions.filter(
    ({ userId, at }) => at >= (positions[userId]?.at ?? 0),
  );
  return {
    ...positions,
    ...Object.fromEntries(
      newerPositions.map((position) => [position.userId, position]),
    ),
  };
}

/** One shared map in memory, kept current by its socket from `startUpdates` until the returned function is called. */
export function createLiveMap({ apiClient, WebSocket, mapId }) {
  const store = createStore(() => INITIAL_STATE);
  const pullChanges = createChangeFeed({ apiClient, mapId });
  let refreshers;
  let socket;

  function getServerTime() {
    return Date.now() + store.getState().clockOffsetMs;
  }

  async function loadContents() {
    const contents = await pullChanges();
    store.setState({
      ...contents,
      clockOffsetMs: contents.syncedAt - Date.now(),
      error: null,
    });
  }

  async function loadPeople() {
    const [access, invite, { positions }] = await Promise.all([
      apiClient.listMembers(mapId),
      apiClient.getInvite(mapId),
      apiClient.listPositions(mapId),
    ]);
    store.setState((state) => ({
      ...access,
      invite,
      positions: mergePositions(state.positions, positions),
    }));
  }

  function recordDenial(error) {
    if (DENIAL_CODES.includes(error.code))
      store.setState({ denialCode: error.code });
  }

  function recordPullFailure(error) {
    recordDenial(error);
    store.setState({ error });
  }

  function refreshAll() {
    return Promise.all([refreshers.contents(), refreshers.people()]);
  }

  function handleEvent(event) {
    if (event.type === "item.changed") refreshers.contents();
    if (event.type === "member.changed") refreshAll();
    if (event.type === "position")
      store.setState((state) => ({
        positions: mergePositions(state.positions, [event.position]),
      }));
  }

  function handleStatusChange(status, denialCode = null) {
    // An attempt to reconnect still counts as disconnected.
    if (status === "connecting") return;

    const { connection, syncedAt } = store.getState();
    const lastLiveAt = connection === "open" ? getServerTime() : syncedAt;
    store.setState({
      connection: status,
      syncedAt: lastLiveAt,
      ...(denialCode && { denialCode }),
    });
    if (status === "open") refreshAll();
  }

  function startUpdates() {
    const abortController = new AbortController();
    const { signal } = abortController;

    refreshers = {
      contents: createRefresher({
        load: loadContents,
        onError: recordPullFailure,
        signal,
      }),
      people: createRefresher({
        load: loadPeople,
        onError: recordDenial,
        signal,
      }),
    };
    refreshAll();
    socket = createRealtimeSocket({
      apiClient,
      WebSocket,
      mapId,
      onEvent: handleEvent,
      onStatusChange: handleStatusChange,
    });

    return () => {
      abortController.abort();
      socket.close();
    };
  }

  function reconnectSocket() {
    socket.reconnect();
    return refreshAll();
  }

  return {
    mapId,
    store,
    getServerTime,
    startUpdates,
    reconnect: reconnectSocket,
    refresh: refreshAll,
  };
}
