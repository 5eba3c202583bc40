import { assertPdfSize, MAX_PDF_SIZE_BYTES } from "@flankline/core/geopdf";
import { assertFreeSpace, PdfMapError } from "../pdf-map-error.js";
import { parsePdfLink } from "./pdf-link.js";

/** Copies a picked or received file to `pdfPath`, once it is known to be within the limits. */
export async function copyPdf({ fileSystem }, { source, pdfPath }) {
  const sizeBytes = await fileSystem.getSizeBytes(source);
  assertPdfSize(sizeBytes);

  // The renderer reads a second copy, in chunks.
  await assertFreeSpace(fileSystem, 2 * sizeBytes);
  try {
    await fileSystem.copyFile(source, pdfPath);
  } catch (error) {
    if (error.code === "disk_full") throw error;
    throw new PdfMapError(
      "file_unreadable",
      `source could not be copied: ${error.message}`,
    );
  }
}

/** Downloads `link` to `pdfPath`, stopping as soon as it is known to be over the size limit. */
export async function downloadPdf(
  { fileSystem, network },
  { link, pdfPath, signal, onProgress },
) {
  const url = parsePdfLink(link);
  if (!url)
    throw new PdfMapError("link_invalid", "link must be an http or https URL");

  const controller = new AbortController();
  signal.addEventListener("abort", () => controller.abort());
  let knownSizeBytes = 0;

  function handleProgress(progress) {
    knownSizeBytes = Math.max(progress.bytesWritten, progress.totalBytes);
    if (knownSizeBytes > MAX_PDF_SIZE_BYTES) controller.abort();
    onProgress(progress);
  }

  // Tried even when offline: a fire camp's Wi-Fi can serve maps with no internet.
  try {
    await fileSystem.downloadFile(url, pdfPath, {
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } catch (error) {
    assertPdfSize(knownSizeBytes);
    if (error.code === "disk_full") throw error;
    if (error.status < 500)
      throw new PdfMapError(
        "link_refused",
        `link returned status ${error.status}`,
      );
    throw new PdfMapError(
      network.isOnline() ? "link_failed" : "link_offline",
      error.message,
    );
  }
  await assertFreeSpace(fileSystem, knownSizeBytes);
}
