import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
} from "expo-location";
import { convertLocationToFix, foregroundLocation } from "./location.js";

jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));

test.each([
  [{ status: "granted", ios: { accuracy: "full" } }, true, "granted"],
  [{ status: "granted", ios: { accuracy: "reduced" } }, true, "approximate"],
  [{ status: "granted", android: { accuracy: "coarse" } }, true, "approximate"],
  [{ status: "denied" }, true, "denied"],
  [{ status: "granted" }, false, "disabled"],
])(
  "permission %j with location services %p is %p",
  async (permission, isEnabled, expected) => {
    getForegroundPermissionsAsync.mockResolvedValue(permission);
    hasServicesEnabledAsync.mockResolvedValue(isEnabled);

    expect(await foregroundLocation.getAccess()).toBe(expected);
  },
);

test("a negative course and speed from iOS become null", () => {
  const coords = {
    latitude: -33.6,
    longitude: 150.3,
    altitude: 940,
    accuracy: 4,
    heading: -1,
    speed: -1,
  };

  expect(convertLocationToFix({ coords, timestamp: 1000.4 })).toEqual({
    lat: -33.6,
    lon: 150.3,
    alt: 940,
    acc: 4,
    t: 1000,
    headingDeg: null,
    speed: null,
  });
});
