import { defineInstance, definePersistedStore } from "../../runtime/index.js";
import { getMapData } from "../map-data/index.js";
import { getPositionTracker } from "../position/index.js";
import { getSession } from "../session/index.js";
import { getSyncEngine } from "../sync/index.js";
import {
  createCrewPositions,
  INITIAL_CREW_STATE,
} from "./create-crew-positions.js";
import { createPositionPublisher } from "./create-position-publisher.js";
import {
  followEndedSharing,
  INITIAL_ENDED_SHARING_STATE,
} from "./ended-sharing.js";

const getCrewStore = definePersistedStore("crew-positions", INITIAL_CREW_STATE);

/** Holds the `endedMaps` whose end of location sharing the user has not yet dismissed. */
export const getEndedSharingStore = definePersistedStore(
  "ended-sharing",
  INITIAL_ENDED_SHARING_STATE,
);

/** Returns the last positions of each map's members. */
export const getCrewPositions = defineInstance((services) =>
  createCrewPositions({
    ...services,
    store: getCrewStore(services),
    session: getSession(services),
    mapData: getMapData(services),
    syncEngine: getSyncEngine(services),
  }),
);

/** Returns the publisher of the user's own position. */
export const getPositionPublisher = defineInstance((services) =>
  createPositionPublisher({
    ...services,
    session: getSession(services),
    mapData: getMapData(services),
    positionTracker: getPositionTracker(services),
  }),
);

/** Resumes location sharing and follows crews, after `startSync`. Resolves with a stop function. */
export async function startCrews(services) {
  const stopFunctions = [
    getCrewPositions(services).followPositions(),
    getPositionPublisher(services).startPublishing(),
    followEndedSharing({
      store: getEndedSharingStore(services),
      session: getSession(services),
      mapData: getMapData(services),
    }),
  ];
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}
