import { createStore } from "zustand/vanilla";
import { createUploadQueue, getUploadState } from "./create-upload-queue.js";

const NETWORK_ERROR = { code: "network_error", isRetryable: true };
const REFUSAL = { code: "map_archived", isRetryable: false };

beforeEach(() => jest.useFakeTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startQueue({
  kind = "shared",
  isSynced = true,
  isOnline = true,
  photoIds = ["a"],
  failures = [],
} = {}) {
  const networkStore = createStore(() => isOnline);
  const subscribeStub = () => () => {};
  const file = { state: "pending", draft: { mapId: "map" } };
  const attemptedIds = [];

  const queue = createUploadQueue({
    photoFiles: { getFile: () => file, listFiles: () => [file] },
    mapData: {
      store: createStore(() => ({ maps: [{ id: "map", kind }] })),
      listPhotos: async () =>
        photoIds.map((id) => ({
          id,
          mapId: "map",
          isSynced,
          isUploaded: false,
        })),
      subscribeToEntities: subscribeStub,
    },
    apiClient: {
      async uploadPhoto({ photoId }) {
        attemptedIds.push(photoId);
        if (failures.length > 0) throw failures.shift();
      },
    },
    session: { store: createStore(() => ({ status: "signedIn" })) },
    fileSystem: { getUri: (path) => `file:///${path}` },
    multipart: { createFilePart: async (part) => part },
    network: {
      isOnline: networkStore.getState,
      subscribe: networkStore.subscribe,
    },
    appState: { subscribe: subscribeStub },
    errorReporter: { reportError: jest.fn() },
  });
  queue.startUploads();
  await flushPromises();

  return {
    attemptedIds,
    setOnline: networkStore.setState,
    getState: (id) => getUploadState(queue.store.getState(), id),
  };
}

test("each photo of a shared map is uploaded once", async () => {
  expect((await startQueue({ photoIds: ["a", "b"] })).attemptedIds).toEqual([
    "a",
    "b",
  ]);
});

test("a photo of a private map stays on the phone", async () => {
  expect((await startQueue({ kind: "private" })).attemptedIds).toEqual([]);
});

test("an image waits for its metadata to sync", async () => {
  expect((await startQueue({ isSynced: false })).attemptedIds).toEqual([]);
});

test("an upload starts when the network returns", async () => {
  const { attemptedIds, setOnline } = await startQueue({ isOnline: false });

  setOnline(true);
  await flushPromises();

  expect(attemptedIds).toEqual(["a"]);
});

test("a failed upload stays pending", async () => {
  expect((await startQueue({ failures: [NETWORK_ERROR] })).getState("a")).toBe(
    "pending",
  );
});

test("a failed upload is retried after the backoff", async () => {
  const { getState } = await startQueue({ failures: [NETWORK_ERROR] });

  await jest.advanceTimersByTimeAsync(1000);

  expect(getState("a")).toBe("done");
});

test("a refused photo does not hold up the next", async () => {
  const { getState } = await startQueue({
    photoIds: ["a", "b"],
    failures: [REFUSAL],
  });

  expect([getState("a"), getState("b")]).toEqual(["failed", "done"]);
});
