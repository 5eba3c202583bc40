import { defineInstance, openStorage } from "../../runtime/index.js";
import { startCrews } from "../crews/index.js";
import { startFeeds } from "../feeds/index.js";
import { startMapData } from "../map-data/index.js";
import { startOfflinePacks } from "../offline-packs/index.js";
import { startPdfMaps } from "../pdf-maps/index.js";
import { startPhotos } from "../photos/index.js";
import { getPositionTracker } from "../position/index.js";
import { resumeAccountDeletion, startSession } from "../session/index.js";
import { startSync } from "../sync/index.js";
import { startTracks } from "../tracks/index.js";

// In dependency order. GPS is last, so that it is not stopped before a recording is recovered.
const START_FUNCTIONS = [
  startSession,
  startMapData,
  startSync,
  startPdfMaps,
  startCrews,
  startTracks,
  startPhotos,
  startFeeds,
  startOfflinePacks,
  resumeAccountDeletion,
  (services) => getPositionTracker(services).startTracking(),
];

const getStartup = defineInstance(() => ({ promise: null }));

async function startFeatures(services) {
  const stopFunctions = [];
  const stopFeatures = () =>
    stopFunctions.forEach((stopFeature) => stopFeature?.());

  try {
    await openStorage(services);
    await services.fileSystem.deletePath("temporary");
    for (const startFeature of START_FUNCTIONS)
      stopFunctions.unshift(await startFeature(services));
    return stopFeatures;
  } catch (error) {
    stopFeatures();
    getStartup(services).promise = null;
    throw error;
  }
}

/** Opens storage and starts every feature, once per process, or again after a failure. Resolves with a stop function. */
export function startApp(services) {
  const startup = getStartup(services);
  startup.promise ??= startFeatures(services);
  return startup.promise;
}

/** Handles fixes from the background location task, which the OS can run with no UI. */
export async function receiveBackgroundFixes(services, fixes) {
  await startApp(services);
  await getPositionTracker(services).receiveFixes(fixes);
}
