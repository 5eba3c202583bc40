import ExifReader from "exifreader";

const TEXT_TAG_NAMES = [
  "DateTimeOriginal",
  "OffsetTimeOriginal",
  "GPSLatitudeRef",
  "GPSLongitudeRef",
  "GPSImgDirectionRef",
];
const ANGLE_TAG_NAMES = ["GPSLatitude", "GPSLongitude", "GPSImgDirection"];

/** Only the named tags are decoded, because some others need a charset that Hermes lacks. */
function loadTags(bytes) {
  try {
    const buffer = new Uint8Array(bytes).buffer;
    return (
      ExifReader.load(buffer, {
        expanded: true,
        includeTags: { exif: [...TEXT_TAG_NAMES, ...ANGLE_TAG_NAMES] },
      }).exif ?? {}
    );
  } catch {
    // An image with damaged metadata, or none, is still a usable photo.
    return {};
  }
}

/** An angle is one rational of degrees, or three of degrees, minutes and seconds. */
function readAngleDeg(value) {
  const rationals = Array.isArray(value[0]) ? value : [value];
  const [degrees, minutes, seconds] = rationals.map(
    (rational) => rational[0] / rational[1],
  );
  return degrees + (minutes || 0) / 60 + (seconds || 0) / 3600;
}

/**
 * Reads the tags that `readPhotoMetadata` uses from an image file, in the shape that iOS reports them.
 *
 * @param {Uint8Array} bytes A JPEG, HEIC, PNG or WebP file.
 */
export function readExifTags(bytes) {
  const tags = loadTags(bytes);
  const readEntries = (names, readValue) =>
    names
      .filter((tagName) => tags[tagName])
      .map((tagName) => [tagName, readValue(tags[tagName].value)]);

  return Object.fromEntries([
    ...readEntries(TEXT_TAG_NAMES, String),
    ...readEntries(ANGLE_TAG_NAMES, readAngleDeg),
  ]);
}
