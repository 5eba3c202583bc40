import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { strToU8, zipSync } from "fflate";
import { FORMAT_STRINGS } from "../../format-catalog/index.js";
import { findEntityViolation } from "../../sync/index.js";
import {
  exportItems,
  importArchive,
  importText,
  LINE,
  POLYGON_WITH_HOLE,
} from "../fixtures.js";
import { importGisFile } from "./import-gis-file.js";

const KML =
  "<kml><Placemark><name>Café</name><Point><coordinates>1,2</coordinates></Point></Placemark></kml>";

const ENCODED_FILES = {
  "UTF-8 with a byte-order mark": Buffer.from(`\uFEFF${KML}`),
  "UTF-16LE": Buffer.from(`\uFEFF${KML}`, "utf16le"),
  "UTF-16BE": Buffer.from(`\uFEFF${KML}`, "utf16le").swap16(),
  "a declared ISO-8859-1": Buffer.from(
    `<?xml version="1.0" encoding="ISO-8859-1"?>${KML}`,
    "latin1",
  ),
  "UTF-8 that declares UTF-16": Buffer.from(
    `<?xml version="1.0" encoding="utf-16"?>${KML}`,
  ),
};
for (const [encoding, bytes] of Object.entries(ENCODED_FILES)) {
  test(`decodes ${encoding}`, async () => {
    const { items } = await importGisFile({ fileName: "MAP.KML", bytes });

    assert.equal(items[0].name, "Café");
  });
}

const REFUSED_TEXTS = {
  empty_file: " \n",
  unsupported_format: "<html><body>Sign in to download</body></html>",
  pdf_file: "%PDF-1.7",
  damaged: KML.slice(0, -10),
  invalid_json: '{"type": "Point", "coordinates": [NaN, 1]}',
};
for (const [code, text] of Object.entries(REFUSED_TEXTS)) {
  test(`refuses a file with ${code}`, () =>
    assert.rejects(importText(text), { code }));
}

test("recognises the format by content when the extension is wrong", async () => {
  assert.equal((await importText(KML, "map.gpx.txt")).format, "kml");
});

test("refuses a file over 50 MB", async () => {
  await assert.rejects(
    importGisFile({ fileName: "a.kml", bytes: new Uint8Array(50_000_001) }),
    { code: "file_too_large" },
  );
});

test("refuses an archive that declares over 200 MB", async () => {
  const bytes = Buffer.from(zipSync({ "doc.kml": strToU8(KML) }, { level: 0 }));
  const uncompressedSizeOffset = bytes.indexOf("PK\x01\x02") + 24;
  bytes.writeUInt32LE(200_000_001, uncompressedSizeOffset);

  await assert.rejects(importGisFile({ fileName: "a.kmz", bytes }), {
    code: "archive_too_large",
  });
});

test("ignores the companion files that macOS adds to an archive", async () => {
  const { items } = await importArchive({
    "Day 2/MAP.KML": KML,
    "__MACOSX/Day 2/._MAP.KML": "\0\x05\x16\x07",
  });

  assert.equal(items.length, 1);
});

test("reports an archive inside an archive as skipped", async () => {
  const { skippedFeatures } = await importArchive({
    "map.kml": KML,
    "more/roads.zip": "PK",
  });

  assert.deepEqual(
    skippedFeatures.map(({ name, reason }) => [name, reason]),
    [["roads.zip", "unread_file"]],
  );
});

test("keeps files of one name in two directories as two layers", async () => {
  const { items } = await importArchive({
    "Day 1/edge.kml": KML,
    "Day 2/edge.kml": KML,
  });

  assert.deepEqual(
    items.map((item) => item.layerName),
    ["Day 1/edge.kml", "Day 2/edge.kml"],
  );
});

test("warns about text that is not in the file's encoding", async () => {
  const { warnings } = await importGisFile({
    fileName: "a.kml",
    bytes: Buffer.from(KML, "latin1"),
  });

  assert.equal(warnings[0].code, "unreadable_text");
});

test("refuses an archive with no map data", () =>
  assert.rejects(importArchive({ "notes.txt": "" }), {
    code: "empty_archive",
  }));

test("stops when its signal is aborted", async () => {
  await assert.rejects(
    importGisFile({
      fileName: "a.kml",
      bytes: strToU8(KML),
      signal: AbortSignal.abort(),
    }),
    { code: "cancelled" },
  );
});

async function assertValidOrExplained(importPromise) {
  const result = await importPromise.catch((error) => {
    assert.ok(error.code in FORMAT_STRINGS.importError, error.stack);
  });
  for (const item of result?.items ?? [])
    assert.equal(findEntityViolation("item", item), null);
  for (const { reason } of result?.skippedFeatures ?? [])
    assert.ok(reason in FORMAT_STRINGS.skipped);
}

for (const format of ["kml", "gpx", "geojson", "shapefile"]) {
  test(`a corrupted ${format} file gives valid items or an explained error`, async () => {
    const file = await exportItems(format, [
      {},
      { type: "line", geometry: LINE },
      { type: "polygon", geometry: POLYGON_WITH_HOLE },
    ]);
    const changesArbitrary = fc.array(
      fc.tuple(fc.noBias(fc.nat(file.bytes.length - 1)), fc.nat(255)),
      { minLength: 1, maxLength: 3 },
    );

    await fc.assert(
      fc.asyncProperty(changesArbitrary, (changes) => {
        const bytes = file.bytes.slice();
        for (const [offset, value] of changes) bytes[offset] = value;
        return assertValidOrExplained(
          importGisFile({ fileName: file.fileName, bytes }),
        );
      }),
      { seed: 9, numRuns: 150 },
    );
  });
}

test("any JSON as a feature gives valid items or an explained error", () => {
  const types = fc.constantFrom(
    "Point",
    "LineString",
    "Polygon",
    "MultiPolygon",
    "GeometryCollection",
  );
  const geometries = fc.oneof(
    fc.jsonValue(),
    fc.record({
      type: types,
      coordinates: fc.jsonValue(),
      geometries: fc.jsonValue(),
    }),
  );

  return fc.assert(
    fc.asyncProperty(geometries, fc.jsonValue(), (geometry, properties) =>
      assertValidOrExplained(
        importText(JSON.stringify({ type: "Feature", geometry, properties })),
      ),
    ),
    { seed: 9, numRuns: 150 },
  );
});
