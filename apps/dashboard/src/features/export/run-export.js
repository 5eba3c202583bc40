import { downloadFile } from "../../runtime/index.js";
import { exportItemTiles, exportVectorFile } from "./export-items.js";
import { exportPhotoZip, printPhotoReport } from "./export-photos.js";

const FILE_EXPORTERS = { mbtiles: exportItemTiles, photoZip: exportPhotoZip };

/**
 * Makes an export and hands it to the browser.
 *
 * @param {{ formatId: string, apiClient: object, mapId: string, title: string, items: object[], photos: object[], gridSystem: string }} request
 * @returns {Promise<{ warnings: { code: string, count: number }[] }>}
 */
export async function runExport(request, jobOptions) {
  if (request.formatId === "photoReport")
    return printPhotoReport(request, jobOptions);

  const exportFile = FILE_EXPORTERS[request.formatId] ?? exportVectorFile;
  const file = await exportFile(request, jobOptions);
  downloadFile(file);
  return { warnings: file.warnings };
}
