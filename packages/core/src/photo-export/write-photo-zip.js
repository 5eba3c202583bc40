import { buildBaseName } from "../format-catalog/index.js";
import { concatenateBytes } from "../formats/concatenate-bytes.js";
import { writeCsv } from "../formats/export/write-csv.js";
import { createZipWriter } from "../formats/zip/write-zip.js";
import { createTask } from "../tasks/index.js";
import { buildPhotoRecords, listPhotoWarnings } from "./photo-records.js";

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
  const pendingChunks = [];
  const writer = createZipWriter((chunk) => pendingChunks.push(chunk));
  const flushChunks = () =>
    writeChunk(concatenateBytes(pendingChunks.splice(0)));
  const rows = [];

  for (const record of buildPhotoRecords({ photos, items, gridSystem })) {
    const photoTask = task.createSubtask(
      rows.length / photos.length,
      (rows.length + 1) / photos.length,
    );
    await photoTask.reportProgress(0);

    const image = await loadImage(record.photo);
    const baseName = buildBaseName(
      `${String(record.number).padStart(3, "0")} ${record.itemName}`,
    );
    const path = image ? `photos/${baseName}.${image.extension}` : "";
    if (image) {
      await writer.addEntry({ path, content: image.bytes }, photoTask);
      await flushChunks();
    }
    rows.push(buildIndexRow(record, path));
  }

  const indexEntries = [
    { path: "index.csv", content: writeCsv(rows) },
    { path: "index.geojson", content: formatIndexGeoJson(rows) },
  ];
  for (const entry of indexEntries)
    await writer.addEntry(entry, task.createSubtask(1, 1));
  writer.close();
  await flushChunks();
  await task.reportProgress(1);

  return {
    warnings: listPhotoWarnings(rows.filter((row) => row.file === "").length),
  };
}
