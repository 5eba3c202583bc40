import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";
import { PermissionsAndroid, Platform } from "react-native";

const MEDIA_LOCATION_MIN_API_LEVEL = 29;

const PICKER_OPTIONS = {
  mediaTypes: ["images"],
  allowsMultipleSelection: true,
  exif: true,
  // These two make both platforms copy the original file instead of re-encoding it.
  quality: 1,
  preferredAssetRepresentationMode: "current",
  // Android's system photo picker blanks every GPS tag, whatever the app's permissions.
  legacy: true,
};

/** Without this permission, Android blanks the GPS tags of any photo that the app reads. */
async function requestMediaLocation() {
  if (
    Platform.OS !== "android" ||
    Platform.Version < MEDIA_LOCATION_MIN_API_LEVEL
  )
    return;
  await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.ACCESS_MEDIA_LOCATION,
  );
}

/** Each picker resolves with `[]` when it is cancelled. */
export const photoLibrary = {
  /** @returns {Promise<{ uri: string, exif: object | null }[]>} `exif` is in the platform's own shape. */
  async pickPhotos() {
    await requestMediaLocation();
    const { assets } = await launchImageLibraryAsync(PICKER_OPTIONS);
    return (assets ?? []).map(({ uri, exif }) => ({ uri, exif: exif ?? null }));
  },

  /** Some Android versions open the system photo picker despite `legacy`, but never for documents. */
  async pickPhotoFiles() {
    await requestMediaLocation();
    const { assets } = await getDocumentAsync({
      type: "image/*",
      multiple: true,
    });
    return (assets ?? []).map(({ uri }) => ({ uri, exif: null }));
  },
};
