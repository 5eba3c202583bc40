import { getPhotoDownloads } from "../instances.js";

/** Fetches every uploaded photo of a map that is not on this phone. `options.signal`, or an error from `options.onBeforePhoto`, stops it between photos. */
export const downloadMapPhotos = (services, mapId, options) =>
  getPhotoDownloads(services).downloadMapPhotos(mapId, options);

/** Counts the photos that `downloadMapPhotos` would fetch. */
export const countMissingPhotos = async (services, mapId) =>
  (await getPhotoDownloads(services).listMissingPhotos(mapId)).length;

/** Measures the copies that were fetched from the server. */
export const getDownloadedPhotoBytes = (services) =>
  getPhotoDownloads(services).measureDownloads();

/** Deletes the copies that were fetched from the server, and never a photo added on this phone. */
export const deleteDownloadedPhotos = (services) =>
  getPhotoDownloads(services).deleteDownloads();

/**
 * Reads a photo's image, fetching it if needed.
 *
 * @param {"original" | "display"} size `display` is an upright JPEG. It stands in for another phone's original.
 * @returns {Promise<{ bytes: Uint8Array, extension: string } | null>} Null if the image cannot be had now.
 */
export const readPhotoImage = (services, photo, size) =>
  getPhotoDownloads(services).readPhotoImage(photo, size);
