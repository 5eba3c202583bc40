import { launchImageLibraryAsync } from "expo-image-picker";
import { PermissionsAndroid, Platform } from "react-native";
import { photoLibrary } from "./photo-library.js";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(async () => ({
    canceled: true,
    assets: null,
  })),
}));

beforeEach(() => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
  jest
    .spyOn(PermissionsAndroid, "request")
    .mockClear()
    .mockResolvedValue("denied");
});

test("a cancelled picker gives no photos", async () => {
  expect(await photoLibrary.pickPhotos()).toEqual([]);
});

test("the picker is asked for original files with their GPS tags", async () => {
  await photoLibrary.pickPhotos();

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ exif: true, legacy: true, quality: 1 }),
  );
});

test("only Android asks for access to media locations", async () => {
  await photoLibrary.pickPhotos();

  expect(PermissionsAndroid.request.mock.calls).toEqual(
    Platform.select({
      ios: [],
      android: [["android.permission.ACCESS_MEDIA_LOCATION"]],
    }),
  );
});
