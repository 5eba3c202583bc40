import { Accelerometer, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";

// Android 12 and later still deliver a sample only about every 200 ms.
const UPDATE_INTERVAL_MS = 80;

/** Creates the service that reports the phone's orientation. Neither sensor needs a permission. */
export function createSensors() {
  // At rest, Core Motion reports gravity, which points down. Android reports the opposing force.
  const upSign = Platform.OS === "ios" ? -1 : 1;

  return {
    async hasCompass() {
      const availabilities = await Promise.all([
        Accelerometer.isAvailableAsync(),
        Magnetometer.isAvailableAsync(),
      ]);
      return availabilities.every(Boolean);
    },

    /** Calls `listener` with `{ up, magneticField, timeMs }`, and returns a function that stops. */
    subscribeToOrientation(listener) {
      let up = null;
      Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);

      const subscriptions = [
        Accelerometer.addListener(({ x, y, z }) => {
          up = { x: upSign * x, y: upSign * y, z: upSign * z };
        }),
        Magnetometer.addListener(({ x, y, z, timestamp }) => {
          if (up)
            listener({
              up,
              magneticField: { x, y, z },
              timeMs: timestamp * 1000,
            });
        }),
      ];
      return () =>
        subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
