import { readExifTags } from "@flankline/core/photos";

const applySign = (value, reference) =>
  /^[SW]/.test(reference) ? -value : value;

/** Android signs the coordinates, reports unreadable ones as 0, and has no time zone tag. */
function convertToAndroidTags({ OffsetTimeOriginal: _offset, ...tags }) {
  if (!("GPSLatitude" in tags)) return tags;
  return {
    ...tags,
    GPSLatitude: applySign(tags.GPSLatitude, tags.GPSLatitudeRef) || 0,
    GPSLongitude: applySign(tags.GPSLongitude, tags.GPSLongitudeRef) || 0,
  };
}

/** Returns the `exif` that expo-image-picker gives for an image file on `platform`. */
export function readPickerExif(bytes, platform) {
  const tags = readExifTags(bytes);
  return platform === "android" ? convertToAndroidTags(tags) : tags;
}
