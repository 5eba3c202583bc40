import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { readExifTags, readPhotoMetadata } from "./index.js";

const IOS_TAGS = {
  GPSLatitude: 33.5,
  GPSLatitudeRef: "S",
  GPSLongitude: 70.25,
  GPSLongitudeRef: "W",
};

test("the unsigned coordinates of iOS take the sign of their hemisphere", () => {
  assert.deepEqual(readPhotoMetadata(IOS_TAGS).position, {
    lat: -33.5,
    lon: -70.25,
  });
});

test("the signed coordinates of Android are not negated twice", () => {
  const tags = { ...IOS_TAGS, GPSLatitude: -33.5, GPSLongitude: -70.25 };

  assert.deepEqual(readPhotoMetadata(tags).position, {
    lat: -33.5,
    lon: -70.25,
  });
});

test("0, 0 is a camera with no fix", () => {
  const { position, isPositionHidden } = readPhotoMetadata({
    ...IOS_TAGS,
    GPSLatitude: 0,
    GPSLongitude: 0,
  });

  assert.deepEqual(
    { position, isPositionHidden },
    { position: null, isPositionHidden: false },
  );
});

test("tags that Android blanked mean a hidden position", () => {
  const tags = {
    GPSLatitude: 0,
    GPSLatitudeRef: "",
    GPSLongitude: 0,
    GPSLongitudeRef: "",
  };

  assert.equal(readPhotoMetadata(tags).isPositionHidden, true);
});

test("a latitude with no hemisphere is not guessed", () => {
  assert.equal(
    readPhotoMetadata({ ...IOS_TAGS, GPSLatitudeRef: undefined }).position,
    null,
  );
});

test("a heading of zero is north, not absent", () => {
  assert.equal(
    readPhotoMetadata({ ...IOS_TAGS, GPSImgDirection: 0 }).headingDeg,
    0,
  );
});

test("the capture time uses its UTC offset", () => {
  const { takenAt } = readPhotoMetadata({
    DateTimeOriginal: "2026:10:17 13:58:00",
    OffsetTimeOriginal: "+11:00",
  });

  assert.equal(new Date(takenAt).toISOString(), "2026-10-17T02:58:00.000Z");
});

test("an unset camera clock gives no capture time", () => {
  assert.equal(
    readPhotoMetadata({ DateTimeOriginal: "0000:00:00 00:00:00" }).takenAt,
    null,
  );
});

test("a JPEG with a damaged EXIF segment has no position", () => {
  const header = Buffer.from(
    "\xff\xd8\xff\xe1\x00\xffExif\x00\x00MM\x00*\x00\x00\x00\x08",
    "latin1",
  );

  fc.assert(
    fc.property(fc.uint8Array({ minLength: 100, maxLength: 300 }), (body) => {
      assert.equal(
        readPhotoMetadata(readExifTags(Buffer.concat([header, body]))).position,
        null,
      );
    }),
    { seed: 1 },
  );
});
