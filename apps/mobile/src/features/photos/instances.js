import { defineInstance } from "../../runtime/index.js";
import { getMapData } from "../map-data/index.js";
import { getPositionTracker } from "../position/index.js";
import { getApiClient, getSession } from "../session/index.js";
import { createPhotoDrafts } from "./storage/create-photo-drafts.js";
import { createPhotoFiles } from "./storage/create-photo-files.js";
import { removeUnusedFiles } from "./storage/remove-unused-files.js";
import { waitForFix } from "./storage/wait-for-fix.js";
import { createPhotoDownloads } from "./transfers/create-photo-downloads.js";
import { createUploadQueue } from "./transfers/create-upload-queue.js";

/** Returns the phone's photo files and their index. */
export const getPhotoFiles = defineInstance(createPhotoFiles);

const collectDependencies = (services) => ({
  ...services,
  apiClient: getApiClient(services),
  mapData: getMapData(services),
  photoFiles: getPhotoFiles(services),
  session: getSession(services),
  waitForFix: () => waitForFix(getPositionTracker(services)),
});

/** Returns the photos that are on no map yet, and their commands. */
export const getPhotoDrafts = defineInstance((services) =>
  createPhotoDrafts(collectDependencies(services)),
);
/** Returns the downloader of other members' photos. */
export const getPhotoDownloads = defineInstance((services) =>
  createPhotoDownloads(collectDependencies(services)),
);
/** Returns the queue that uploads the user's photos. */
export const getUploadQueue = defineInstance((services) =>
  createUploadQueue(collectDependencies(services)),
);

/** Loads the photo index and starts uploading. Call it after `startMapData`. Resolves with a stop function. */
export async function startPhotos(services) {
  const cleanUpFiles = () => removeUnusedFiles(collectDependencies(services));
  await getPhotoFiles(services).loadFiles();
  cleanUpFiles().catch(services.errorReporter.reportError);

  const unsubscribe =
    getSession(services).subscribeToAccountDeletion(cleanUpFiles);
  const stopUploads = getUploadQueue(services).startUploads();
  return () => {
    unsubscribe();
    stopUploads();
  };
}
