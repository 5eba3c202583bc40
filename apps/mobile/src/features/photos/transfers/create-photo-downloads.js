import pLimit from "p-limit";
import { getPhotoPath } from "../storage/create-photo-files.js";

/** Fetches other members' photos, one at a time so that edits keep their share of a weak signal. */
export function createPhotoDownloads({
  photoFiles,
  mapData,
  apiClient,
  fileSystem,
}) {
  // Photos whose file the server does not have, which must not hold up a map's other photos.
  const unavailableIds = new Set();
  const runExclusively = pLimit(1);

  /** Resolves once the photo's files are on this phone. */
  function downloadPhoto({ id, mapId }, { signal } = {}) {
    return runExclusively(async () => {
      if (signal?.aborted)
        throw Object.assign(new Error(`download of photo ${id} was aborted`), {
          name: "AbortError",
        });
      if (!photoFiles.getFile(id))
        await photoFiles.saveDownload(
          id,
          await apiClient.downloadPhoto(mapId, id),
        );
    });
  }

  async function listMissingPhotos(mapId) {
    const photos = await mapData.listPhotos(mapId);
    return photos.filter(
      ({ id, isUploaded }) =>
        isUploaded && !photoFiles.getFile(id) && !unavailableIds.has(id),
    );
  }

  /** Also fetches the photos that reach the map meanwhile. */
  async function downloadMapPhotos(mapId, { signal, onBeforePhoto } = {}) {
    let [photo] = await listMissingPhotos(mapId);
    while (photo) {
      await onBeforePhoto?.();
      try {
        await downloadPhoto(photo, { signal });
      } catch (error) {
        if (error.code !== "photo_not_found") throw error;
        unavailableIds.add(photo.id);
      }
      [photo] = await listMissingPhotos(mapId);
    }
  }

  async function readPhotoImage(photo, size) {
    if (photo.isUploaded && !photoFiles.getFile(photo.id))
      await Promise.allSettled([downloadPhoto(photo)]);

    const file = photoFiles.getFile(photo.id);
    if (!file) return null;

    const path = getPhotoPath(file, size);
    return {
      bytes: await fileSystem.readBytes(path),
      extension: path.split(".").at(-1),
    };
  }

  async function measureDownloads() {
    const sizes = await Promise.all(
      photoFiles
        .listFiles("downloaded")
        .map(({ photoId }) => photoFiles.getSizeBytes(photoId)),
    );
    return sizes.reduce((sum, sizeBytes) => sum + sizeBytes, 0);
  }

  async function deleteDownloads() {
    for (const { photoId } of photoFiles.listFiles("downloaded"))
      await photoFiles.deleteFile(photoId);
  }

  return {
    downloadPhoto,
    listMissingPhotos,
    downloadMapPhotos,
    readPhotoImage,
    measureDownloads,
    deleteDownloads,
  };
}
