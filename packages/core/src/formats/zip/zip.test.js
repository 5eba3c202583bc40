import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { createTask } from "../../tasks/index.js";
import { concatenateBytes } from "../concatenate-bytes.js";
import { listZipEntries } from "./list-zip-entries.js";
import { readZipEntry, streamZipEntry } from "./read-zip-entry.js";
import { createZipWriter } from "./write-zip.js";

const TEXT = "150.35,-33.65 150.36,-33.66";

const readFirstEntry = (bytes) =>
  readZipEntry(listZipEntries(bytes)[0], createTask());

const streamFirstBytes = (bytes, byteCount) =>
  streamZipEntry(
    listZipEntries(bytes)[0],
    async (readInto) => readInto(new Uint8Array(byteCount)),
    createTask(),
  );

/** Returns an archive of `TEXT`, and a view of it from its directory record. */
function buildArchive(options) {
  const bytes = Buffer.from(zipSync({ "a.txt": strToU8(TEXT) }, options));
  return { bytes, record: bytes.subarray(bytes.indexOf("PK\x01\x02")) };
}

const buildContent = (length) =>
  Uint8Array.from({ length }, (_, index) => (index * index) >> 7);

async function writeArchive(content) {
  const chunks = [];
  const writer = createZipWriter((chunk) => chunks.push(chunk));
  await writer.addEntry({ path: "a", content }, createTask());
  writer.close();
  return concatenateBytes(chunks);
}

test("reads what another library writes, at any size and level", () =>
  fc.assert(
    fc.asyncProperty(fc.nat(400_000), fc.nat(9), async (length, level) => {
      const content = buildContent(length);

      const result = await readFirstEntry(zipSync({ content }, { level }));

      assert.deepEqual(result, content);
    }),
    { seed: 1, numRuns: 15 },
  ));

for (const length of [0, 65_535, 65_536, 200_000]) {
  test(`another library reads an entry of ${length} bytes`, async () => {
    const content = buildContent(length);

    const bytes = await writeArchive(content);

    assert.deepEqual(unzipSync(bytes).a, content);
  });
}

test("an entry written from chunks has the checksum of their concatenation", async () => {
  const chunks = [100, 0, 70_000, 1].map(buildContent);

  const result = await readFirstEntry(await writeArchive(chunks));

  assert.deepEqual(result, concatenateBytes(chunks));
});

test("refuses an entry with one changed digit", async () => {
  const { bytes } = buildArchive({ level: 0 });
  bytes.write("151", bytes.indexOf("150"));

  await assert.rejects(readFirstEntry(bytes), { code: "damaged" });
});

test("a stream refuses damage after the bytes that were read", async () => {
  const { bytes } = buildArchive({ level: 0 });
  bytes.write("67", bytes.indexOf("66"));

  await assert.rejects(streamFirstBytes(bytes, 6), { code: "damaged" });
});

test("a stream may stop before the end of its entry", async () => {
  const result = await streamFirstBytes(buildArchive().bytes, 6);

  assert.equal(strFromU8(result), "150.35");
});

test("a stream refuses a read past the end of its entry", async () => {
  await assert.rejects(
    streamFirstBytes(buildArchive().bytes, 28),
    /truncated at 27 bytes/,
  );
});

test("refuses an entry that understates its size", async () => {
  const { bytes, record } = buildArchive();
  record.writeUInt32LE(5, 24);

  await assert.rejects(readFirstEntry(bytes), { code: "damaged" });
});

test("refuses an encrypted entry", async () => {
  const { bytes, record } = buildArchive();
  record.writeUInt16LE(1, 8);

  await assert.rejects(readFirstEntry(bytes), { code: "password_required" });
});

test("refuses an LZMA entry", async () => {
  const { bytes, record } = buildArchive();
  record.writeUInt16LE(14, 10);

  await assert.rejects(readFirstEntry(bytes), {
    code: "unsupported_compression",
  });
});

test("takes a size from the ZIP64 extra field", async () => {
  const zip64Size = Uint8Array.of(TEXT.length, 0, 0, 0, 0, 0, 0, 0);
  const { bytes, record } = buildArchive({ extra: { 2: zip64Size } });
  record.writeUInt16LE(1, 46 + "a.txt".length);
  record.writeUInt32LE(0xffffffff, 24);

  assert.equal(strFromU8(await readFirstEntry(bytes)), TEXT);
});

test("reads an archive that is followed by padding", async () => {
  const bytes = Buffer.concat([buildArchive().bytes, Buffer.alloc(500)]);

  assert.equal(strFromU8(await readFirstEntry(bytes)), TEXT);
});
