import { getPhotoPath } from "../storage/create-photo-files.js";

/** Fetches other members' photos, one at a time so that edits keep their share of a weak signal. */
export function createPhotoDownloads({
  photoFiles,
  mapData,
  apiClient,
  fileSystem,
}) {
  let lastDownload = Promise.resolve();

  /** Resolves once the photo's files are on this phone. */
  function downloadPhoto({ id, mapId }, { signal } = {}) {
    const download = lastDownload.then(async () => {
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
    lastDownload = Promise.allSettled([download]);
    return download;
  }

  async function listMissingPhotos(mapId) {
    const photos = await mapData.listPhotos(mapId);
    return photos.filter(
      ({ id, isUploaded }) => isUploaded && !photoFiles.getFile(id),
    );
  }

  async function downloadMapPhotos(mapId, options) {
    for (const photo of await listMissingPhotos(mapId))
      await downloadPhoto(photo, options);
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
