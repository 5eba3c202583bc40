import { defineInstance, definePersistedStore } from "../../runtime/index.js";
import { getSavedFeeds } from "../feeds/index.js";
import { getMapData } from "../map-data/index.js";
import { countMissingPhotos, downloadMapPhotos } from "../photos/index.js";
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
    countMissingPhotos: (mapId) => countMissingPhotos(services, mapId),
  }),
);

/** Resumes unfinished downloads, and keeps the photos of downloaded maps current. Call it after sync has started. */
export function startOfflinePacks(services) {
  const downloader = getPackDownloader(services);
  const mapData = getMapData(services);

  // Tiles belong to the phone but items to an account, so a pack is not ready for the next account.
  function reloadMissingMaps({ maps }) {
    for (const { id, isDownloaded } of maps) {
      if (!isDownloaded) downloader.reloadMapContent(id);
    }
  }

  function downloadNewPhotos({ mapId }) {
    if (mapData.getMap(mapId)?.kind !== "shared") return;
    downloader
      .downloadNewPhotos(mapId)
      .catch(services.errorReporter.reportError);
  }

  const stopFunctions = [
    mapData.store.subscribe(reloadMissingMaps),
    mapData.subscribeToEntities(downloadNewPhotos),
    downloader.startDownloads(),
  ];
  downloadNewPhotos({ mapId: mapData.store.getState().currentMapId });
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}
