import assert from "node:assert/strict";
import { test } from "node:test";
import JSZip from "jszip";
import { buildPhotoReport, writePhotoZip } from "./index.js";

const PHOTO = {
  id: "photo",
  itemId: "item",
  lat: -33.6526516,
  lon: 150.3510619,
  headingDeg: 14,
  takenAt: Date.UTC(2026, 9, 17, 3, 32),
  note: "",
};
const ITEMS = [{ id: "item", name: "Hut 1/2" }];
const IMAGE = {
  bytes: Uint8Array.from({ length: 524_288 }, (_, index) => index % 251),
  extension: "jpg",
};

async function buildZip(photo, image = IMAGE) {
  const chunks = [];
  const { warnings } = await writePhotoZip({
    photos: [photo],
    items: ITEMS,
    loadImage: async () => image,
    writeChunk: (chunk) => chunks.push(chunk),
  });
  return {
    zip: await JSZip.loadAsync(Buffer.concat(chunks), { checkCRC32: true }),
    warnings,
  };
}

function buildReport(photo) {
  return buildPhotoReport({
    title: "Map",
    photos: [photo],
    items: ITEMS,
    loadImageUrl: async () => "a.jpg",
    timeMs: 0,
    timeZone: "Australia/Sydney",
  });
}

test("the ZIP holds a photo unchanged, named after its item", async () => {
  const { zip } = await buildZip(PHOTO);

  assert.deepEqual(
    await zip.file("photos/001 Hut 1 2.jpg").async("uint8array"),
    IMAGE.bytes,
  );
});

test("the index gives a photo's details and keeps a formula as text", async () => {
  const { zip } = await buildZip({ ...PHOTO, note: "=1+1" });

  const [, row] = (await zip.file("index.csv").async("string")).split("\r\n");

  assert.equal(
    row,
    `1,photos/001 Hut 1 2.jpg,2026-10-17T03:32:00.000Z,-33.6526516,150.3510619,56H KH 54351 73208,false,14,Hut 1/2,,"'=1+1"`,
  );
});

test("an unavailable photo gives a warning", async () => {
  assert.deepEqual((await buildZip(PHOTO, null)).warnings, [
    { code: "missing_photos", count: 1 },
  ]);
});

test("the report gives the time, position and direction", async () => {
  assert.match(
    (await buildReport(PHOTO)).bodyHtml,
    /14:32 AEDT.*56H KH 54351 73208.*014° true, N/,
  );
});

test("the report keeps markup in a note as text", async () => {
  assert.match(
    (await buildReport({ ...PHOTO, note: "<b>&" })).bodyHtml,
    /&lt;b&gt;&amp;/,
  );
});
