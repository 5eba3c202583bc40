import { MAX_UNZIPPED_SIZE_BYTES } from "../../format-catalog/index.js";
import { listZipEntries } from "../zip/list-zip-entries.js";
import { readZipEntry, streamZipEntry } from "../zip/read-zip-entry.js";
import { ImportError } from "./import-error.js";

// macOS adds a "._" companion, with the same extension, for each file that it zips.
const HIDDEN_PATH = /(?:^|[/\\])(?:__MACOSX[/\\]|\.[^/\\]*$)/;

function readDirectory(bytes) {
  try {
    return listZipEntries(bytes);
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    throw new ImportError(
      "damaged",
      `ZIP archive is unreadable: ${error.message}`,
    );
  }
}

/**
 * Opens a ZIP archive, and refuses one over the size limit before anything is inflated.
 * `readEntry` and `streamEntry` call `readZipEntry` and `streamZipEntry` for one of `paths`.
 */
export function openArchive(bytes) {
  const entries = readDirectory(bytes);
  const sizeBytes = entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
  if (sizeBytes > MAX_UNZIPPED_SIZE_BYTES) {
    throw new ImportError(
      "archive_too_large",
      `unzipped size must be at most ${MAX_UNZIPPED_SIZE_BYTES} bytes, got ${sizeBytes}`,
    );
  }

  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  return {
    paths: [...entriesByPath.keys()].filter((path) => !HIDDEN_PATH.test(path)),
    // Inflating is quick beside parsing, so it yields without advancing the progress.
    readEntry: (path, task) =>
      readZipEntry(entriesByPath.get(path), task.createSubtask(0, 0)),
    streamEntry: (path, consume, task) =>
      streamZipEntry(entriesByPath.get(path), consume, task),
  };
}
