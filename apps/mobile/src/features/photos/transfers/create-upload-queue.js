import { computeBackoffMs } from "@flankline/core/sync";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { getPhotoPath } from "../storage/create-photo-files.js";
import { listPendingUploads } from "./list-pending-uploads.js";

/**
 * Uploads the display copies of the user's photos, one at a time and apart from the edit queue.
 * The queue is derived from the maps and the files, so it survives a restart. A failed upload is
 * retried with backoff; one that the server refuses waits for `retryUploads`. No file is deleted.
 */
export function createUploadQueue({
  photoFiles,
  mapData,
  apiClient,
  session,
  fileSystem,
  multipart,
  network,
  appState,
  errorReporter,
}) {
  const store = createStore(() => ({
    photos: [],
    uploadingId: null,
    refusalsById: {},
  }));
  // A map reports `isUploaded` only after its next pull.
  const sentKeys = new Set();
  const runExclusively = pLimit(1);
  let failureCount = 0;
  let retryTimer = null;
  let isStarted = false;
  let isRefreshQueued = false;

  async function sendPhoto({ id: photoId, mapId }) {
    const uri = fileSystem.getUri(getPhotoPath({ photoId }, "display"));
    const file = await multipart.createFilePart({
      uri,
      name: `${photoId}.jpg`,
      type: "image/jpeg",
    });
    await apiClient.uploadPhoto({ mapId, photoId, file });

    sentKeys.add(`${mapId}/${photoId}`);
    failureCount = 0;
    store.setState(({ photos }) => ({
      photos: photos.filter(({ id }) => id !== photoId),
    }));
  }

  function endBackoff() {
    clearTimeout(retryTimer);
    retryTimer = null;
    uploadNextPhoto();
  }

  function handleFailure(photo, error) {
    if (!error.isRetryable) {
      store.setState(({ refusalsById }) => ({
        refusalsById: { ...refusalsById, [photo.id]: error },
      }));
    } else if (isStarted) {
      retryTimer = setTimeout(
        endBackoff,
        error.retryAfterMs ?? computeBackoffMs(++failureCount),
      );
    }
  }

  async function uploadNextPhoto() {
    const { photos, uploadingId, refusalsById } = store.getState();
    const photo = photos.find(
      ({ id, isSynced }) => isSynced && !refusalsById[id],
    );
    const canSend =
      isStarted &&
      network.isOnline() &&
      session.store.getState().status === "signedIn";
    if (!photo || !canSend || uploadingId || retryTimer) return;

    store.setState({ uploadingId: photo.id });
    await sendPhoto(photo).catch((error) => handleFailure(photo, error));
    store.setState({ uploadingId: null });
    uploadNextPhoto();
  }

  async function refreshPhotos() {
    isRefreshQueued = false;
    const photos = await listPendingUploads({ photoFiles, mapData });
    store.setState({
      photos: photos.filter(({ id, mapId }) => !sentKeys.has(`${mapId}/${id}`)),
    });
    uploadNextPhoto();
  }

  function queueRefresh() {
    if (isRefreshQueued) return;
    isRefreshQueued = true;
    runExclusively(refreshPhotos).catch(errorReporter.reportError);
  }

  function retryUploads() {
    failureCount = 0;
    store.setState({ refusalsById: {} });
    endBackoff();
  }

  /** Returns a function that stops the queue. */
  function startUploads() {
    const unsubscribers = [
      mapData.subscribeToEntities(queueRefresh),
      mapData.store.subscribe(queueRefresh),
      session.store.subscribe(
        ({ status }, previous) => status !== previous.status && retryUploads(),
      ),
      network.subscribe((isOnline) => isOnline && retryUploads()),
      appState.subscribe((isActive) => isActive && retryUploads()),
    ];
    isStarted = true;
    queueRefresh();

    return () => {
      isStarted = false;
      clearTimeout(retryTimer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { store, startUploads, retryUploads };
}

/** @returns {"pending" | "uploading" | "failed" | "done"} `done` also covers a photo that needs no upload. */
export function getUploadState({ photos, uploadingId, refusalsById }, photoId) {
  if (!photos.some(({ id }) => id === photoId)) return "done";
  if (refusalsById[photoId]) return "failed";
  return uploadingId === photoId ? "uploading" : "pending";
}
