import { Zip, ZipDeflate } from "fflate";
import { buildBaseName } from "../format-catalog/index.js";
import { concatenateBytes } from "../formats/concatenate-bytes.js";
import { writeCsv } from "../formats/export/write-csv.js";
import { createTask } from "../tasks/index.js";
import { buildPhotoRecords, listPhotoWarnings } from "./photo-records.js";

const SLICE_BYTES = 262_144;

/** JSZip holds every entry in memory until the end, which a phone cannot do with hundreds of photos. */
function createStreamingZip(writeChunk) {
  const pendingChunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  const flushChunks = () =>
    writeChunk(concatenateBytes(pendingChunks.splice(0)));

  return {
    async addEntry(path, bytes, yieldIfDue) {
      // Level 0 does not compress. Unlike a stored entry, every reader accepts it when streamed.
      const entry = new ZipDeflate(path, { level: 0 });
      zip.add(entry);
      for (let start = 0; start <= bytes.length; start += SLICE_BYTES) {
        entry.push(
          bytes.subarray(start, start + SLICE_BYTES),
          start + SLICE_BYTES > bytes.length,
        );
        await yieldIfDue?.();
      }
      await flushChunks();
    },

    async close() {
      zip.end();
      await flushChunks();
    },
  };
}

function buildIndexRow({ photo, number, itemName, gridReference }, path) {
  return {
    number,
    file: path,
    takenAt: new Date(photo.takenAt).toISOString(),
    latitude: photo.lat,
    longitude: photo.lon,
    gridReference,
    isApproximate: Boolean(photo.isApproximate),
    headingDegTrue: photo.headingDeg ?? null,
    item: itemName,
    author: photo.authorName ?? "",
    note: photo.note ?? "",
  };
}

function formatIndexGeoJson(rows) {
  const features = rows.map((row) => ({
    type: "Feature",
    properties: row,
    geometry: { type: "Point", coordinates: [row.longitude, row.latitude] },
  }));
  return JSON.stringify({ type: "FeatureCollection", features });
}

/**
 * Streams a ZIP archive of photos, with an index as both CSV and GeoJSON. A photo whose image is
 * unavailable is still listed, with no file.
 *
 * @param {object} options
 * @param {object[]} options.photos
 * @param {object[]} options.items The items that the photos may belong to.
 * @param {(photo: object) => Promise<{ bytes: Uint8Array, extension: string } | null>} options.loadImage
 * @param {(chunk: Uint8Array) => unknown} options.writeChunk Receives the archive in order, and is awaited.
 * @returns {Promise<{ warnings: { code: string, count: number }[] }>}
 */
export async function writePhotoZip({
  photos,
  items,
  gridSystem,
  loadImage,
  writeChunk,
  signal,
  onProgress,
}) {
  const task = createTask({ signal, onProgress });
  const zip = createStreamingZip(writeChunk);
  const rows = [];

  for (const record of buildPhotoRecords({ photos, items, gridSystem })) {
    const reportProgress = () =>
      task.reportProgress(rows.length / photos.length);
    await reportProgress();

    const image = await loadImage(record.photo);
    const baseName = buildBaseName(
      `${String(record.number).padStart(3, "0")} ${record.itemName}`,
    );
    const path = image ? `photos/${baseName}.${image.extension}` : "";
    if (image) await zip.addEntry(path, image.bytes, reportProgress);
    rows.push(buildIndexRow(record, path));
  }

  const encoder = new TextEncoder();
  await zip.addEntry("index.csv", encoder.encode(writeCsv(rows)));
  await zip.addEntry("index.geojson", encoder.encode(formatIndexGeoJson(rows)));
  await zip.close();
  await task.reportProgress(1);

  return {
    warnings: listPhotoWarnings(rows.filter((row) => row.file === "").length),
  };
}
