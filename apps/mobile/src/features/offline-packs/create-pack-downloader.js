import { computeBackoffMs } from "@flankline/core/sync";
import { downloadFeeds } from "./download-feeds.js";
import { assertFreeSpace, downloadTiles } from "./download-tiles.js";
import { getPackPath } from "./pack-plan.js";

const KEEP_AWAKE_TAG = "offline-pack";

/** In the order of download: what matters most comes first, in case signal is lost. */
export const PACK_STEPS = ["items", "feeds", "tiles", "photos"];

/**
 * Downloads offline packs one at a time, independently of any screen. Progress is kept in `store`,
 * as `{ packs }`, so a download resumes after a lost connection or a restart.
 *
 * @param {object} dependencies
 * @param {(mapId: string) => Promise<void>} dependencies.downloadItems
 * @param {(mapId: string, options: { signal: AbortSignal, onBeforePhoto(): Promise<void> }) => Promise<void>} dependencies.downloadPhotos
 * @param {(mapId: string) => Promise<number>} dependencies.countMissingPhotos
 */
export function createPackDownloader(dependencies) {
  const {
    store,
    fileSystem,
    savedFeeds,
    network,
    appState,
    keepAwake,
    clock,
    idGenerator,
    errorReporter,
  } = dependencies;
  const stepRunners = {
    items: (pack) => dependencies.downloadItems(pack.mapId),
    feeds: (pack, options) => downloadFeeds(dependencies, pack, options),
    tiles: (pack, options) => downloadTiles(dependencies, pack, options),
    photos: (pack, { signal }) =>
      dependencies.downloadPhotos(pack.mapId, {
        signal,
        onBeforePhoto: () => assertFreeSpace(fileSystem),
      }),
  };
  let activeDownload = null;
  let isStarted = false;
  let retryCount = 0;
  let retryTimer;

  function updatePacks(isMatch, changes) {
    store.setState(({ packs }) => ({
      packs: packs.map((pack) =>
        isMatch(pack) ? { ...pack, ...changes } : pack,
      ),
    }));
  }
  const updatePack = (packId, changes) =>
    updatePacks(({ id }) => id === packId, changes);

  async function downloadPack(pack, signal) {
    function onProgress(progress) {
      retryCount = 0;
      updatePack(pack.id, progress);
    }

    for (const step of PACK_STEPS.slice(PACK_STEPS.indexOf(pack.step))) {
      updatePack(pack.id, { step });
      await stepRunners[step](pack, { signal, onProgress });
      if (signal.aborted) return;
    }
    updatePack(pack.id, {
      state: "ready",
      downloadedAt: pack.downloadedAt ?? clock.now(),
    });
  }

  function handleFailure(packId, error) {
    if (error.isRetryable) {
      updatePack(packId, { state: "waiting", errorCode: error.code });
      clearTimeout(retryTimer);
      retryTimer = setTimeout(
        retryWaitingPacks,
        computeBackoffMs(++retryCount),
      );
      return;
    }
    if (!error.code) errorReporter.reportError(error);
    updatePack(packId, { state: "failed", errorCode: error.code ?? "other" });
  }

  function downloadNextPack() {
    const pack = store
      .getState()
      .packs.find(({ state }) => state === "downloading");
    if (activeDownload || !pack || !isStarted) return;

    const controller = new AbortController();
    activeDownload = { packId: pack.id, controller };
    keepAwake.activate(KEEP_AWAKE_TAG);
    activeDownload.completion = downloadPack(pack, controller.signal)
      .catch(
        (error) => controller.signal.aborted || handleFailure(pack.id, error),
      )
      .finally(() => {
        activeDownload = null;
        keepAwake.deactivate(KEEP_AWAKE_TAG);
        downloadNextPack();
      });
  }

  function retryWaitingPacks() {
    if (!network.isOnline()) return;
    updatePacks(({ state }) => state === "waiting", { state: "downloading" });
    downloadNextPack();
  }

  async function pausePack(packId) {
    updatePack(packId, { state: "paused" });
    if (activeDownload?.packId !== packId) return;
    activeDownload.controller.abort();
    await activeDownload.completion;
  }

  const hasPack = (isMatch) => store.getState().packs.some(isMatch);

  function restartReadyPacks(mapId, step) {
    const isReadyPack = (pack) =>
      pack.mapId === mapId && pack.state === "ready";
    if (!hasPack(isReadyPack)) return;

    updatePacks(isReadyPack, { state: "downloading", step });
    downloadNextPack();
  }

  return {
    store,
    pausePack,

    /** Starts a download, and returns its pack id. */
    addPack({ mapId, bounds, sources }) {
      const pack = {
        id: idGenerator.createId(),
        mapId,
        bounds,
        sources,
        state: "downloading",
        step: PACK_STEPS[0],
        nextTileIndex: 0,
        sizeBytes: 0,
        errorCode: null,
        downloadedAt: null,
      };
      store.setState(({ packs }) => ({ packs: [...packs, pack] }));
      downloadNextPack();
      return pack.id;
    },

    resumePack(packId) {
      updatePack(packId, { state: "downloading", errorCode: null });
      downloadNextPack();
    },

    async deletePack(packId) {
      await pausePack(packId);
      // If the app stops during deletion, the pack must not claim tiles that are gone.
      updatePack(packId, {
        step: PACK_STEPS[0],
        nextTileIndex: 0,
        sizeBytes: 0,
      });
      await fileSystem.deletePath(getPackPath(packId));
      await savedFeeds.deletePackResponses(packId);
      store.setState(({ packs }) => ({
        packs: packs.filter(({ id }) => id !== packId),
      }));
    },

    /** Downloads a map's items, feeds and photos again. Its tiles are kept. */
    reloadMapContent: (mapId) => restartReadyPacks(mapId, PACK_STEPS[0]),

    /** Downloads the photos that were added to a map after its pack was ready. */
    async downloadNewPhotos(mapId) {
      if (!hasPack((pack) => pack.mapId === mapId)) return;

      const missingCount = await dependencies.countMissingPhotos(mapId);
      if (missingCount > 0) restartReadyPacks(mapId, "photos");
    },

    /** Withdraws "Ready offline" from a map's packs, after its photos were removed. */
    markPhotosMissing(mapId) {
      updatePacks((pack) => pack.mapId === mapId && pack.state === "ready", {
        state: "paused",
        step: "photos",
      });
    },

    /** Resumes unfinished downloads, now and whenever the network or the app returns. Returns a stop function. */
    startDownloads() {
      const unsubscribeFunctions = [network, appState].map((source) =>
        source.subscribe(retryWaitingPacks),
      );
      isStarted = true;
      retryWaitingPacks();
      downloadNextPack();

      return () => {
        isStarted = false;
        for (const unsubscribe of unsubscribeFunctions) unsubscribe();
        clearTimeout(retryTimer);
        activeDownload?.controller.abort();
      };
    },
  };
}
