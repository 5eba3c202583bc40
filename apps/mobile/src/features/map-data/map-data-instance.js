import { defineInstance, definePersistedStore } from "../../runtime/index.js";
import { getSession } from "../session/index.js";
import { createMapData } from "./create-map-data.js";

const getSelectionStore = definePersistedStore("current-map", { mapId: null });

/** Returns the map data of a phone. */
export const getMapData = defineInstance((services) =>
  createMapData({
    ...services,
    session: getSession(services),
    selectionStore: getSelectionStore(services),
  }),
);

/** Loads the list of maps, creating "My map" on first launch. Await it after `startSession`. */
export const startMapData = (services) => getMapData(services).openMaps();
