import assert from "node:assert/strict";
import { test } from "node:test";
import { createInstance } from "i18next";
import {
  describeExportFile,
  describeImportError,
  describeImportNotices,
  FORMAT_STRINGS,
} from "./index.js";

const t = await createInstance().init({
  lng: "en",
  resources: { en: { translation: FORMAT_STRINGS } },
  interpolation: { escapeValue: false },
});

const FILE_NAMES = {
  'Ngā <b>&"Creek': "Ngā b & Creek.kml",
  "../../Day 2/3": "Day 2 3.kml",
  "???": "Map.kml",
  CON: "Map CON.kml",
};
for (const [title, expected] of Object.entries(FILE_NAMES)) {
  test(`the title ${title} gives the file name ${expected}`, () => {
    assert.equal(describeExportFile("kml", title).fileName, expected);
  });
}

test("skipped features with one reason share a notice", () => {
  const skippedFeatures = [
    { row: 7, name: "", reason: "no_geometry" },
    { row: 11, name: "Hut", reason: "no_geometry" },
  ];

  const notices = describeImportNotices({ skippedFeatures, warnings: [] }, t);

  assert.deepEqual(notices, [
    {
      key: "skipped.no_geometry",
      title: "2 features have no position",
      message: "Left out: row 7 and Hut.",
    },
  ]);
});

test("an error with no code gets the general text", () => {
  assert.equal(
    describeImportError(new Error("EIO"), t).title,
    "Could not read this file",
  );
});
