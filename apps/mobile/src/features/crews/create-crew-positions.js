import { ApiError } from "@flankline/api-client";

// Covers a network on which the socket cannot connect.
const POLL_INTERVAL_MS = 60_000;

/** The persisted state before any position is known. */
export const INITIAL_CREW_STATE = { accountId: null, positionsByMapId: {} };

/** Each member's last position, kept in `store` so that it can be shown offline with its age. */
export function createCrewPositions({
  store,
  session,
  mapData,
  syncEngine,
  appState,
  errorReporter,
}) {
  const listPositions = (mapId) =>
    store.getState().positionsByMapId[mapId] ?? [];

  /** A response can arrive after a socket event that is newer. */
  function selectNewerPosition(position) {
    const savedPosition = listPositions(position.mapId).find(
      ({ userId }) => userId === position.userId,
    );
    return savedPosition?.at > position.at ? savedPosition : position;
  }

  function savePositions(mapId, positions) {
    const entries = Object.entries({
      ...store.getState().positionsByMapId,
      [mapId]: positions,
    });
    store.setState({
      positionsByMapId: Object.fromEntries(
        entries.filter(([id]) => mapData.getMap(id)),
      ),
    });
  }

  /** Never rejects: after a failure the saved positions stay, and their ages say how old they are. */
  async function refreshPositions(
    mapId = mapData.store.getState().currentMapId,
  ) {
    const { status, user } = session.store.getState();
    if (
      status !== "signedIn" ||
      mapData.getMap(mapId)?.kind !== "shared" ||
      !appState.isActive()
    )
      return;

    try {
      const { positions } = await session
        .createAccountClient()
        .listPositions(mapId);
      if (store.getState().accountId === user.id)
        savePositions(mapId, positions.map(selectNewerPosition));
    } catch (error) {
      if (!(error instanceof ApiError)) errorReporter.reportError(error);
    }
  }

  function handleEvent({ type, mapId, position }) {
    if (["socket.opened", "member.changed"].includes(type))
      refreshPositions(mapId);
    if (type !== "position") return;

    const otherPositions = listPositions(mapId).filter(
      ({ userId }) => userId !== position.userId,
    );
    savePositions(mapId, [...otherPositions, selectNewerPosition(position)]);
  }

  function followAccount() {
    const accountId = session.store.getState().user?.id ?? null;
    if (accountId !== store.getState().accountId)
      store.setState({ ...INITIAL_CREW_STATE, accountId });
  }

  /** Returns the function that stops following positions. */
  function followPositions() {
    followAccount();
    const unsubscribers = [
      session.store.subscribe(followAccount),
      syncEngine.subscribeToEvents(handleEvent),
    ];
    const timer = setInterval(() => refreshPositions(), POLL_INTERVAL_MS);

    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      clearInterval(timer);
    };
  }

  return { store, followPositions, refreshPositions };
}
