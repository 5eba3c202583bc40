import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { readExifTags, readPhotoMetadata } from "@flankline/core/photos";
import { readPickerExif } from "@flankline/dev/fakes/picker-exif.js";
import { corpusDirectory } from "./corpus-directory.js";

const readCorpusFile = (fileName) =>
  readFileSync(path.join(corpusDirectory, "photos", fileName));
const roundTo = (value, digitCount) =>
  Number.isFinite(value) ? Number(value.toFixed(digitCount)) : null;

for (const [fileName, expected] of Object.entries(
  JSON.parse(readCorpusFile("expected.json")).files,
)) {
  for (const platform of ["ios", "android"]) {
    test(`${fileName} has its position and heading in the tag shape of ${platform}`, () => {
      const metadata = readPhotoMetadata(
        readPickerExif(readCorpusFile(fileName), platform),
      );

      assert.equal(roundTo(metadata.position?.lat, 7), expected.lat);
      assert.equal(roundTo(metadata.position?.lon, 7), expected.lon);
      assert.equal(roundTo(metadata.headingDeg, 3), expected.headingDeg);
      assert.equal(metadata.headingReference, expected.headingReference);
      assert.equal(metadata.isPositionHidden, false);
    });
  }

  test(`${fileName} has its capture time`, () => {
    const { takenAt } = readPhotoMetadata(
      readExifTags(readCorpusFile(fileName)),
    );

    assert.equal(
      takenAt,
      expected.takenAtLocal &&
        Date.parse(expected.takenAtLocal + (expected.utcOffset ?? "")),
    );
  });
}
