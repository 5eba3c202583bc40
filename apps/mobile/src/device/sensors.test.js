import { Accelerometer, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";
import { createSensors } from "./sensors.js";

jest.mock("expo-sensors", () => {
  const createSensor = () => ({
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
  });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

const FACE_UP_ACCELERATION_Z = { ios: -1, android: 1 };

const emitMeasurement = (sensor, measurement) =>
  sensor.addListener.mock.lastCall[0](measurement);

test("up points out of the screen of a phone that lies face up", () => {
  const listener = jest.fn();
  createSensors().subscribeToOrientation(listener);

  emitMeasurement(Accelerometer, {
    x: 0,
    y: 0,
    z: FACE_UP_ACCELERATION_Z[Platform.OS],
    timestamp: 1,
  });
  emitMeasurement(Magnetometer, { x: 0, y: 25, z: 51, timestamp: 1 });

  expect(listener.mock.lastCall[0].up.z).toBe(1);
});

test("a phone without a magnetometer has no compass", async () => {
  Magnetometer.isAvailableAsync.mockResolvedValueOnce(false);

  expect(await createSensors().hasCompass()).toBe(false);
});
