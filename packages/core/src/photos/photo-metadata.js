/**
 * @typedef {object} PhotoMetadata
 * @property {{ lat: number, lon: number } | null} position
 * @property {boolean} isPositionHidden The photo has a position that could not be read, so no other may stand in for it.
 * @property {number | null} headingDeg As stored.
 * @property {"true" | "magnetic" | null} headingReference
 * @property {number | null} takenAt Epoch milliseconds.
 */

// Hermes's `Date.parse` accepts a month or day that is out of range.
const DATE_TIME_PATTERN =
  /^(\d{4})[:-](0[1-9]|1[0-2])[:-](0[1-9]|[12]\d|3[01])[ T](\d\d:\d\d:\d\d)/;
const UTC_OFFSET_PATTERN = /^[+-]\d\d:\d\d$/;

/** Android signs a coordinate and iOS does not, so the sign always comes from the hemisphere letter. */
function readCoordinate(
  value,
  reference,
  [positiveLetter, negativeLetter],
  limitDeg,
) {
  const letter = String(reference).charAt(0).toUpperCase();
  const magnitude = Math.abs(parseFloat(value));
  if (!reference || !(magnitude <= limitDeg)) return null;

  if (letter === positiveLetter) return magnitude;
  return letter === negativeLetter ? -magnitude : null;
}

/**
 * Android hides a position by zeroing its tags, hemisphere letters included. A camera with no fix
 * writes 0, 0 too, but with letters.
 */
function readPosition({
  GPSLatitude,
  GPSLatitudeRef,
  GPSLongitude,
  GPSLongitudeRef,
}) {
  const lat = readCoordinate(GPSLatitude, GPSLatitudeRef, "NS", 90);
  const lon = readCoordinate(GPSLongitude, GPSLongitudeRef, "EW", 180);
  if (lat === null || lon === null)
    return { position: null, isPositionHidden: GPSLatitude !== undefined };

  return {
    position: lat === 0 && lon === 0 ? null : { lat, lon },
    isPositionHidden: false,
  };
}

function readHeading({ GPSImgDirection, GPSImgDirectionRef }, position) {
  const headingDeg = parseFloat(GPSImgDirection);
  if (!position || !(headingDeg >= 0 && headingDeg <= 360))
    return { headingDeg: null, headingReference: null };

  return {
    headingDeg: headingDeg % 360,
    headingReference: GPSImgDirectionRef === "M" ? "magnetic" : "true",
  };
}

/** With no UTC offset, the camera's clock is taken to be in this device's time zone. */
function readTakenAt({ DateTimeOriginal, OffsetTimeOriginal }) {
  const match = DATE_TIME_PATTERN.exec(DateTimeOriginal);
  if (!match) return null;

  const [, year, month, day, time] = match;
  const utcOffset = UTC_OFFSET_PATTERN.test(OffsetTimeOriginal)
    ? OffsetTimeOriginal
    : "";
  const takenAt = Date.parse(`${year}-${month}-${day}T${time}${utcOffset}`);
  return takenAt > 0 ? takenAt : null;
}

/**
 * @param {object} tags EXIF tags from either platform's image picker, or from `readExifTags`.
 * @returns {PhotoMetadata}
 */
export function readPhotoMetadata(tags) {
  const { position, isPositionHidden } = readPosition(tags);
  return {
    position,
    isPositionHidden,
    ...readHeading(tags, position),
    takenAt: readTakenAt(tags),
  };
}
