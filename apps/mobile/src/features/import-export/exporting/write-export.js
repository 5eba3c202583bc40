import { describeExportFile } from "@flankline/core/format-catalog";
import { writeItemTiles, writeKmz, writeVectorFile } from "./write-items.js";
import { writeMapPdf } from "./write-map-pdf.js";
import { writePhotoArchive, writePhotoReport } from "./write-photos.js";
import { writeSheetTiles } from "./write-sheet-tiles.js";

/**
 * @typedef {object} ExportRequest
 * @property {string} formatId
 * @property {string} title
 * @property {object} [pdfMap] A sheet to export. Without it, the request has the fields below.
 * @property {string} [mapId]
 * @property {number | null} [situationTimeMs] Null stands for now.
 * @property {object[]} [items]
 * @property {object[]} [photos]
 * @property {string} [gridSystem]
 * @property {string} [units]
 * @property {import("./basemap-tiles.js").BasemapOptions} [basemap]
 * @property {{ pageSize: string, orientation: string, centre: { lat: number, lon: number }, scaleDenominator: number, isGeoreferenced: boolean }} [pageSetup]
 *
 * @callback Writer Writes the file at `path`, and returns its warnings.
 * @param {object} services
 * @param {ExportRequest} request
 * @param {string} path
 * @param {{ signal?: AbortSignal, onProgress: (fraction: number) => void }} jobOptions
 * @returns {Promise<{ code: string, count: number }[]>}
 */

/** @type {Record<string, Writer>} */
const WRITERS = {
  kml: writeVectorFile,
  gpx: writeVectorFile,
  geojson: writeVectorFile,
  shapefile: writeVectorFile,
  kmz: writeKmz,
  pdf: writeMapPdf,
  mbtiles: writeItemTiles,
  photoZip: writePhotoArchive,
  photoReport: writePhotoReport,
};

/**
 * Writes an export to a temporary file for the share sheet. A failed or cancelled one leaves no file.
 *
 * @param {ExportRequest} request
 * @returns {Promise<{ uri: string, fileName: string, mimeType: string, sizeBytes: number, warnings: object[] }>}
 */
export async function writeExport(services, request, jobOptions) {
  const { fileSystem, idGenerator, errorReporter } = services;
  const { fileName, mimeType } = describeExportFile(
    request.formatId,
    request.title,
  );
  const directory = `temporary/exports/${idGenerator.createId()}`;
  const path = `${directory}/${fileName}`;
  const writeFile = request.pdfMap
    ? writeSheetTiles
    : WRITERS[request.formatId];

  try {
    const warnings = await writeFile(services, request, path, jobOptions);
    return {
      uri: fileSystem.getUri(path),
      fileName,
      mimeType,
      sizeBytes: await fileSystem.getSizeBytes(path),
      warnings,
    };
  } catch (error) {
    if (error.code !== "cancelled" && error.code !== "disk_full")
      errorReporter.reportError(error);
    await fileSystem.deletePath(directory);
    throw error;
  }
}
