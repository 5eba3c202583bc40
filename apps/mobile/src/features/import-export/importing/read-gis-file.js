import { MAX_IMPORT_SIZE_BYTES } from "@flankline/core/format-catalog";
import { ImportError, importGisFile } from "@flankline/core/formats";

/**
 * Reads a picked or received file. One that is too large is refused before it is loaded into memory.
 *
 * @param {{ source: string, name: string }} file `source` is a `fileSystem` path or URI.
 */
export async function readGisFile(
  { fileSystem, errorReporter },
  file,
  jobOptions,
) {
  try {
    const sizeBytes = await fileSystem.getSizeBytes(file.source);
    if (sizeBytes > MAX_IMPORT_SIZE_BYTES) {
      throw new ImportError(
        "file_too_large",
        `sizeBytes must be at most ${MAX_IMPORT_SIZE_BYTES}, got ${sizeBytes}`,
      );
    }
    return await importGisFile({
      fileName: file.name,
      bytes: await fileSystem.readBytes(file.source),
      ...jobOptions,
    });
  } catch (error) {
    const isExpected =
      error instanceof ImportError || error.code === "cancelled";
    if (!isExpected) errorReporter.reportError(error);
    throw error;
  }
}
