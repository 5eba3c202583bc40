import isEqual from "fast-deep-equal";
import { filterSharingMaps } from "./create-position-publisher.js";

/** The persisted state while there is nothing to tell the user. */
export const INITIAL_ENDED_SHARING_STATE = { endedMaps: [] };

/** Returns null if the map is still active, so that the user switched sharing off. */
function getEndReason(map) {
  if (!map) return "removed";
  return map.state === "archived" ? "archived" : null;
}

/**
 * Keeps `{ id, name, reason }` in `store` for each map on which location sharing ended because it
 * was archived or left the phone. Returns the function that stops doing so.
 */
export function followEndedSharing({ store, session, mapData }) {
  const getAccountId = () => session.store.getState().user?.id;
  let accountId = getAccountId();

  function followAccount() {
    if (accountId === getAccountId()) return;
    accountId = getAccountId();
    store.setState(INITIAL_ENDED_SHARING_STATE);
  }

  function followMaps({ maps }, previousState) {
    // Another account's maps leave the list before `followAccount` runs.
    if (accountId !== getAccountId()) return;

    const newlyEndedMaps = filterSharingMaps(previousState.maps)
      .map(({ id, name }) => ({
        id,
        name,
        reason: getEndReason(maps.find((map) => map.id === id)),
      }))
      .filter(({ reason }) => reason !== null);
    const sharingMapIds = filterSharingMaps(maps).map(({ id }) => id);

    const previousMaps = store.getState().endedMaps;
    const endedMaps = [...previousMaps, ...newlyEndedMaps].filter(
      ({ id }) => !sharingMapIds.includes(id),
    );
    if (!isEqual(endedMaps, previousMaps)) store.setState({ endedMaps });
  }

  const unsubscribers = [
    session.store.subscribe(followAccount),
    mapData.store.subscribe(followMaps),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
