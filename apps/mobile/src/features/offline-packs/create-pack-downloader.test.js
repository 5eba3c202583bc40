import { ApiError } from "@flankline/api-client";
import { createStore } from "zustand/vanilla";
import { createTestServices } from "../../../test/services.js";
import { createPackDownloader } from "./create-pack-downloader.js";

const TILE_BYTES = new Uint8Array([0xff, 0xd8, 0, 0, 0]);
const NETWORK_ERROR = new ApiError({ code: "network_error" });
// 1, 2, 6 and 20 tiles at zooms 10 to 13.
const NEW_PACK = {
  mapId: "map",
  bounds: [150.26023, -33.7158, 150.43878, -33.58052],
  sources: [{ id: "topo", minZoom: 10, maxZoom: 13 }],
};

const stopFunctions = [];
afterEach(() =>
  stopFunctions.splice(0).forEach((stopDownloads) => stopDownloads()),
);

async function startDownloader({
  respondToTile = () => TILE_BYTES,
  ...overrides
} = {}) {
  const tileUrls = [];
  async function sendRequest({ url, signal }) {
    if (signal.aborted) throw NETWORK_ERROR;
    if (url === "/layers") return { providers: [] };
    tileUrls.push(url);
    return respondToTile(tileUrls.length);
  }

  const dependencies = {
    ...(await createTestServices()),
    store: createStore(() => ({ packs: [] })),
    apiClient: { request: sendRequest },
    savedFeeds: { deletePackResponses: jest.fn() },
    downloadItems: jest.fn(),
    downloadPhotos: jest.fn(),
    ...overrides,
  };
  const downloader = createPackDownloader(dependencies);
  const stopDownloads = downloader.startDownloads();
  stopFunctions.push(stopDownloads);

  /** Resolves with the first pack when it stops downloading. */
  function waitForPack() {
    return new Promise((resolve) =>
      dependencies.store.subscribe(
        ({ packs: [pack] }) => pack?.state !== "downloading" && resolve(pack),
      ),
    );
  }
  function downloadPack() {
    downloader.addPack(NEW_PACK);
    return waitForPack();
  }
  return {
    ...dependencies,
    downloader,
    stopDownloads,
    tileUrls,
    waitForPack,
    downloadPack,
  };
}

const failAtRequest = (failingCount, error) => (requestCount) =>
  requestCount === failingCount ? Promise.reject(error) : TILE_BYTES;

test("a pack is ready once every tile is stored", async () => {
  const { downloadPack, fileSystem } = await startDownloader();

  expect(await downloadPack()).toMatchObject({
    state: "ready",
    sizeBytes: 145,
  });
  expect(await fileSystem.listFiles()).toHaveLength(29);
});

test("a pack is not ready while a photo is missing", async () => {
  const { downloadPack } = await startDownloader({
    downloadPhotos: () => Promise.reject(NETWORK_ERROR),
  });

  expect(await downloadPack()).toMatchObject({
    state: "waiting",
    step: "photos",
  });
});

test("a download continues by itself when the network returns", async () => {
  const { downloadPack, waitForPack, simulator } = await startDownloader({
    respondToTile: failAtRequest(14, NETWORK_ERROR),
  });
  await downloadPack();

  simulator.setState({ isOnline: false });
  simulator.setState({ isOnline: true });

  expect(await waitForPack()).toMatchObject({ state: "ready", sizeBytes: 145 });
});

test("after a restart only the remaining tiles are requested", async () => {
  const { downloadPack, stopDownloads, store, fileSystem } =
    await startDownloader({ respondToTile: failAtRequest(14, NETWORK_ERROR) });
  await downloadPack();
  stopDownloads();

  const { waitForPack, tileUrls } = await startDownloader({
    store,
    fileSystem,
  });
  await waitForPack();

  expect(tileUrls).toHaveLength(17);
});

test("a captive portal's page is not stored as a tile", async () => {
  const { downloadPack } = await startDownloader({
    respondToTile: () => new TextEncoder().encode("<html>"),
  });

  expect(await downloadPack()).toMatchObject({
    state: "waiting",
    nextTileIndex: 0,
  });
});

test("a tile outside the source's coverage does not stop a pack", async () => {
  const notFoundError = new ApiError({ code: "tile_not_found", status: 404 });
  const { downloadPack } = await startDownloader({
    respondToTile: failAtRequest(3, notFoundError),
  });

  expect(await downloadPack()).toMatchObject({
    state: "ready",
    sizeBytes: 140,
  });
});

test("a pack with no basemap tile is not ready", async () => {
  const { downloadPack } = await startDownloader({
    respondToTile: () =>
      Promise.reject(new ApiError({ code: "tile_not_found", status: 404 })),
  });

  expect(await downloadPack()).toMatchObject({
    state: "failed",
    errorCode: "no_tiles",
  });
});

test("a download stops before it fills the disk", async () => {
  const { downloadPack, fileSystem } = await startDownloader();
  fileSystem.setFreeBytes(100_000_050);

  expect(await downloadPack()).toMatchObject({
    state: "failed",
    errorCode: "disk_full",
  });
});

test("reloading a map's content pulls its items and keeps its tiles", async () => {
  const { downloadPack, downloader, waitForPack, downloadItems, tileUrls } =
    await startDownloader();
  await downloadPack();

  downloader.reloadMapContent("map");
  await waitForPack();

  expect([downloadItems.mock.calls.length, tileUrls.length]).toEqual([2, 29]);
});

test("a photo added to a downloaded map is fetched without its items or tiles", async () => {
  const { downloadPack, downloader, downloadItems, downloadPhotos } =
    await startDownloader({ countMissingPhotos: () => 1 });
  await downloadPack();

  await downloader.downloadNewPhotos("map");

  expect(
    [downloadPhotos, downloadItems].map(({ mock }) => mock.calls.length),
  ).toEqual([2, 1]);
});

test("a pack stays ready after a change that adds no photo", async () => {
  const { downloadPack, downloader, store } = await startDownloader({
    countMissingPhotos: () => 0,
  });
  await downloadPack();

  await downloader.downloadNewPhotos("map");

  expect(store.getState().packs[0].state).toBe("ready");
});

test("deleting a pack during its download leaves no file", async () => {
  const { downloader, store, fileSystem } = await startDownloader();
  const packId = downloader.addPack(NEW_PACK);
  await new Promise((resolve) =>
    store.subscribe(
      ({ packs: [pack] }) => pack?.nextTileIndex > 0 && resolve(),
    ),
  );

  await downloader.deletePack(packId);

  expect(await fileSystem.listFiles()).toEqual([]);
});
