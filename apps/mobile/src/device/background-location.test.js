import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { PermissionsAndroid, Platform } from "react-native";
import {
  createBackgroundLocation,
  defineBackgroundLocationTask,
} from "./background-location.js";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: { Highest: 5 },
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async () => false,
}));

beforeEach(() => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
  jest
    .spyOn(PermissionsAndroid, "request")
    .mockClear()
    .mockResolvedValue("denied");
});

async function runTask(body) {
  const receiveFixes = jest.fn();
  defineBackgroundLocationTask(receiveFixes);
  await defineTask.mock.lastCall[1](body);
  return receiveFixes;
}

test("the task delivers a batch oldest first", async () => {
  const locations = [2000, 1000].map((timestamp) => ({
    timestamp,
    coords: {},
  }));

  const receiveFixes = await runTask({ data: { locations }, error: null });

  expect(receiveFixes.mock.lastCall[0]).toMatchObject([
    { t: 1000 },
    { t: 2000 },
  ]);
});

test("the task ignores iOS's report that it has no fix", async () => {
  expect(
    await runTask({
      data: null,
      error: { code: 0, message: "kCLErrorLocationUnknown" },
    }),
  ).not.toHaveBeenCalled();
});

test("updates neither pause by themselves nor end when the app is swiped away", async () => {
  await createBackgroundLocation().startUpdates({
    notificationTitle: "Flankline",
    notificationBody: "Using GPS",
  });

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    pausesUpdatesAutomatically: false,
    foregroundService: { killServiceOnDestroy: false },
  });
});

test("only Android asks for permission to show its notification", async () => {
  await createBackgroundLocation().startUpdates({});

  expect(PermissionsAndroid.request.mock.calls).toEqual(
    Platform.select({
      ios: [],
      android: [["android.permission.POST_NOTIFICATIONS"]],
    }),
  );
});

test("updates that never started are not stopped", async () => {
  await createBackgroundLocation().stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
