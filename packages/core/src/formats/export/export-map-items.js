import { describeExportFile } from "../../format-catalog/index.js";
import { createTask } from "../../tasks/index.js";
import { writeShapefile } from "../shapefile/write-shapefile.js";
import { attachTracks } from "./attach-tracks.js";
import { writeGeoJson } from "./write-geojson.js";
import { writeGpx, writeGpxTracks } from "./write-gpx.js";
import { writeKml } from "./write-kml.js";
import { writeKmz } from "./write-kmz.js";

/**
 * @typedef {object} ExportedFile
 * @property {string} fileName
 * @property {string} mimeType
 * @property {Uint8Array} bytes
 * @property {{ code: string, count: number }[]} warnings
 */

const WRITERS = new Map([
  ["kml", writeKml],
  ["kmz", writeKmz],
  ["gpx", writeGpx],
  ["geojson", writeGeoJson],
  ["shapefile", writeShapefile],
]);

/**
 * Writes map items to a vector format. Deleted items are left out. A line's optional `trackSegments`
 * give its vertices their times.
 *
 * @param {object} options
 * @param {"kml" | "kmz" | "gpx" | "geojson" | "shapefile"} options.format
 * @param {string} options.mapName
 * @param {object[]} options.items
 * @param {object[]} [options.trackChunks] The map's stored tracks, which become `trackSegments`.
 * @param {(image: { svg: string, widthPx: number, heightPx: number }) => Promise<Uint8Array>} [options.rasterizeSvg]
 *   Returns a PNG image. Required for `kmz`.
 * @param {AbortSignal} [options.signal]
 * @param {(fraction: number) => void} [options.onProgress]
 * @returns {Promise<ExportedFile>}
 */
export async function exportMapItems({
  format,
  mapName,
  items,
  trackChunks = [],
  rasterizeSvg,
  signal,
  onProgress,
}) {
  const writeFile = WRITERS.get(format);
  if (!writeFile)
    throw new RangeError(
      `format must be one of ${[...WRITERS.keys()].join(", ")}, got ${format}`,
    );
  if (format === "kmz" && !rasterizeSvg)
    throw new TypeError("rasterizeSvg is required when format is kmz");

  const task = createTask({ signal, onProgress });
  const { bytes, warnings = [] } = await writeFile({
    mapName,
    items: attachTracks(
      items.filter((item) => !item.deleted),
      trackChunks,
    ),
    rasterizeSvg,
    task,
  });
  await task.reportProgress(1);

  return { ...describeExportFile(format, mapName), bytes, warnings };
}

/**
 * Writes timed tracks, such as crews' position histories, to GPX.
 *
 * @param {{ name: string, tracks: { name: string, segments: { lat: number, lon: number, alt?: number, t: number }[][] }[] }} options
 * @returns {Promise<ExportedFile>}
 */
export async function exportTracks({ name, tracks }) {
  const bytes = await writeGpxTracks({ name, tracks, task: createTask() });
  return { ...describeExportFile("gpx", name), bytes, warnings: [] };
}
