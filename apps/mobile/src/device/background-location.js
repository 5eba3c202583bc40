import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { PermissionsAndroid, Platform } from "react-native";
import { convertLocationToFix } from "./location.js";

const TASK_NAME = "flankline-background-location";
const UPDATE_INTERVAL_MS = 1_000;
const NOTIFICATION_PERMISSION_MIN_API_LEVEL = 33;

function convertPermission({ granted, canAskAgain }) {
  return { isGranted: granted, canAskAgain };
}

/** Without this permission, Android runs the location service but hides its notification. */
function requestNotificationPermission() {
  if (
    Platform.OS !== "android" ||
    Platform.Version < NOTIFICATION_PERMISSION_MIN_API_LEVEL
  )
    return;

  // Updates neither wait for the answer nor depend on it. The request rejects if there is no activity.
  PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS,
  ).catch(() => {});
}

/**
 * Call this at the entry point's module scope: the OS can start the task with no UI mounted.
 *
 * @param {(fixes: object[]) => Promise<void>} receiveFixes The process stays alive until it settles.
 */
export function defineBackgroundLocationTask(receiveFixes) {
  TaskManager.defineTask(TASK_NAME, async ({ data }) => {
    // iOS runs the task with an error and no data when it has no fix, and continues afterwards.
    if (!data?.locations) return;

    const fixes = data.locations.map(convertLocationToFix);
    await receiveFixes(fixes.sort((first, second) => first.t - second.t));
  });
}

/** Location updates that continue while the phone is locked, delivered to the task above. */
export function createBackgroundLocation() {
  return {
    getPermission: async () =>
      convertPermission(await Location.getBackgroundPermissionsAsync()),
    requestPermission: async () =>
      convertPermission(await Location.requestBackgroundPermissionsAsync()),

    /** Android rejects this call while the app is in the background. */
    async startUpdates({ notificationTitle, notificationBody }) {
      await Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy: Location.Accuracy.Highest,
        timeInterval: UPDATE_INTERVAL_MS,
        distanceInterval: 0,
        // iOS otherwise stops when a crew stands still, and does not restart in the background.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle,
          notificationBody,
          killServiceOnDestroy: false,
        },
      });
      requestNotificationPermission();
    },

    async stopUpdates() {
      // Both platforms throw when asked to stop a task that is not registered.
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
  };
}
