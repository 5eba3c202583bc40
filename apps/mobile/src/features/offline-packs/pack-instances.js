import { defineInstance, definePersistedStore } from "../../runtime/index.js";
import { getSavedFeeds } from "../feeds/index.js";
import { getMapData } from "../map-data/index.js";
import { downloadMapPhotos } from "../photos/index.js";
import { getApiClient } from "../session/index.js";
import { getSyncEngine } from "../sync/index.js";
import { createPackDownloader } from "./create-pack-downloader.js";

/** Holds every offline pack, oldest first. */
export const getPackStore = definePersistedStore("offlinePacks", { packs: [] });

/** Returns the phone's pack downloader. */
export const getPackDownloader = defineInstance((services) =>
  createPackDownloader({
    ...services,
    store: getPackStore(services),
    apiClient: getApiClient(services),
    savedFeeds: getSavedFeeds(services),
    downloadItems: (mapId) => getSyncEngine(services).pullMap(mapId),
    downloadPhotos: (mapId, options) =>
      downloadMapPhotos(services, mapId, options),
  }),
);

/** Resumes unfinished downloads. Call it after sync has started. */
export function startOfflinePacks(services) {
  const downloader = getPackDownloader(services);
  const { store: mapStore } = getMapData(services);

  // Tiles belong to the phone but items to an account, so a pack is not ready for the next account.
  function reloadMissingMaps({ maps }) {
    for (const { id, isDownloaded } of maps) {
      if (!isDownloaded) downloader.reloadMapContent(id);
    }
  }

  const unsubscribe = mapStore.subscribe(reloadMissingMaps);
  const stopDownloads = downloader.startDownloads();
  return () => {
    unsubscribe();
    stopDownloads();
  };
}
