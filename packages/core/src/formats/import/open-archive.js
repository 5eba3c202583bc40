import { unzipSync } from "fflate";
import JSZip from "jszip";
import { MAX_UNZIPPED_SIZE_BYTES } from "../../format-catalog/index.js";
import { collectZipStream } from "../collect-zip-stream.js";
import { ImportError } from "./import-error.js";

// macOS adds a "._" companion, with the same extension, for each file that it zips.
const HIDDEN_PATH = /(?:^|[/\\])(?:__MACOSX[/\\]|\.[^/\\]*$)/;

function assertUnzippedSize(sizeBytes) {
  if (sizeBytes <= MAX_UNZIPPED_SIZE_BYTES) return;
  throw new ImportError(
    "archive_too_large",
    `unzipped size must be at most ${MAX_UNZIPPED_SIZE_BYTES} bytes, got ${sizeBytes}`,
  );
}

/** JSZip does not publish entry sizes. fflate lists them without inflating anything. */
function sumDeclaredSizes(bytes) {
  let sizeBytes = 0;
  unzipSync(bytes, {
    filter(entry) {
      sizeBytes += entry.originalSize;
      return false;
    },
  });
  return sizeBytes;
}

function convertZipError(error) {
  if (error instanceof ImportError || error.code === "cancelled") return error;

  const code = /encrypted/i.test(error.message)
    ? "password_required"
    : "damaged";
  return new ImportError(code, `ZIP archive is unreadable: ${error.message}`);
}

/**
 * Opens a ZIP archive. The size limit applies to the declared sizes at once, and again to the
 * inflated bytes, because an archive can understate its sizes.
 *
 * @returns {Promise<{ paths: string[], readEntry: (path: string, task: object) => Promise<Uint8Array> }>}
 */
export async function openArchive(bytes) {
  let zip;
  try {
    zip = await JSZip.loadAsync(bytes);
    assertUnzippedSize(sumDeclaredSizes(bytes));
  } catch (error) {
    throw convertZipError(error);
  }
  let inflatedSizeBytes = 0;

  function countInflatedBytes(chunk) {
    inflatedSizeBytes += chunk.length;
    assertUnzippedSize(inflatedSizeBytes);
  }

  async function readEntry(path, task) {
    const stream = zip.file(path).internalStream("uint8array");
    try {
      // Inflating is quick beside parsing, so it yields without advancing the progress.
      return await collectZipStream(stream, {
        task: task.createSubtask(0, 0),
        onChunk: countInflatedBytes,
      });
    } catch (error) {
      throw convertZipError(error);
    }
  }

  const entries = Object.values(zip.files).filter(
    (entry) => !entry.dir && !HIDDEN_PATH.test(entry.name),
  );
  return { paths: entries.map((entry) => entry.name), readEntry };
}
