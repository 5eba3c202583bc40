import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from "expo-location";

const WATCH_OPTIONS = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android otherwise demands network location, and delivers no GPS fix if the user declines it.
  mayShowUserSettingsDialog: false,
};

/** Converts an expo-location result. iOS reports an unknown course or speed as a negative number. */
export function convertLocationToFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    alt: coords.altitude,
    acc: coords.accuracy,
    t: Math.round(timestamp),
    headingDeg: coords.speed > 0 && coords.heading >= 0 ? coords.heading : null,
    speed: coords.speed >= 0 ? coords.speed : null,
  };
}

async function convertPermissionToAccess({ status, ios, android }) {
  if (!(await hasServicesEnabledAsync())) return "disabled";
  if (status !== "granted") return status;
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse"
    ? "approximate"
    : "granted";
}

/** Location while the app is open. Access is `undetermined`, `granted`, `approximate`, `denied` or `disabled`. */
export const foregroundLocation = {
  getAccess: async () =>
    convertPermissionToAccess(await getForegroundPermissionsAsync()),
  requestAccess: async () =>
    convertPermissionToAccess(await requestForegroundPermissionsAsync()),

  /** Resolves with a function that stops the watch. iOS ends a watch when it calls `onError`. */
  async watchFixes(onFix, onError) {
    const subscription = await watchPositionAsync(
      WATCH_OPTIONS,
      (result) => onFix(convertLocationToFix(result)),
      onError,
    );
    return () => subscription.remove();
  },
};
