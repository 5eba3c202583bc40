import { Directory, File, FileMode, Paths } from "expo-file-system";

const URI_PATTERN = /^[a-z][a-z0-9+.-]*:\//i;

// expo-file-system reports both of these only in the message text, worded per platform.
const DISK_FULL_PATTERN =
  /ENOSPC|No space left|enough space|out of space|Code=640/i;
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;

// Each read of `Paths.document` parses a URL in JavaScript, which is too slow to repeat for every tile.
const DOCUMENT_URI = Paths.document.uri;

/** `Paths.join` leaves brackets and other characters unescaped, which Android's `java.net.URI` rejects. */
function getUri(path) {
  return DOCUMENT_URI + path.split("/").map(encodeURIComponent).join("/");
}

const openFile = (source) =>
  new File(URI_PATTERN.test(source) ? source : getUri(source));
const openDirectory = (path) => new Directory(getUri(path));

/** Returns the File or Directory that exists at `source`, or null. */
function findEntry(source) {
  const file = openFile(source);
  if (file.exists) return file;
  if (URI_PATTERN.test(source)) return null;

  const directory = openDirectory(source);
  return directory.exists ? directory : null;
}

function createDirectory(path) {
  const directory = openDirectory(path);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function prepareDestination(path) {
  createDirectory(path.split("/").slice(0, -1).join("/"));
  return openFile(path);
}

/** Runs `write`, adding `code` or `status` to the errors that callers handle. */
async function runWrite(write) {
  try {
    return await write();
  } catch (error) {
    if (DISK_FULL_PATTERN.test(error.message)) error.code = "disk_full";

    const statusMatch = HTTP_STATUS_PATTERN.exec(error.message);
    if (statusMatch) error.status = Number(statusMatch[1]);
    throw error;
  }
}

async function readRange(path, offset, length) {
  const handle = openFile(path).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(
      Math.max(0, Math.min(length, handle.size - offset)),
    );
  } finally {
    handle.close();
  }
}

/** Android writes a download in place as it arrives, so it gets its name only when complete. */
async function downloadFile(url, path, options) {
  const partialPath = `${path}.partial`;
  try {
    const file = await File.downloadFileAsync(
      url,
      prepareDestination(partialPath),
      {
        ...options,
        idempotent: true,
      },
    );
    await file.move(openFile(path), { overwrite: true });
  } finally {
    findEntry(partialPath)?.delete();
  }
}

/**
 * Files in the app's document directory. A `path` is relative to that directory, because iOS moves
 * it on update. A `source` is a path, or a URI from a picker, the camera or another app. Writes
 * create parent directories and overwrite; on a full disk they reject with the code `disk_full`.
 */
export function createFileSystem() {
  return {
    getUri,
    readBytes: async (source) => openFile(source).bytes(),
    readBase64: async (source) => openFile(source).base64(),
    readText: async (source) => openFile(source).text(),
    readRange,
    writeBytes: (path, bytes) =>
      runWrite(() => prepareDestination(path).write(bytes)),
    appendBytes: (path, bytes) =>
      runWrite(() => prepareDestination(path).write(bytes, { append: true })),
    writeBase64: (path, base64) =>
      runWrite(() =>
        prepareDestination(path).write(base64, { encoding: "base64" }),
      ),
    writeText: (path, text) =>
      runWrite(() => prepareDestination(path).write(text)),
    copyFile: (source, path) =>
      runWrite(() =>
        openFile(source).copy(prepareDestination(path), { overwrite: true }),
      ),
    /** Keeps the file's display name, which an Android content URI does not contain. */
    copyIntoDirectory: (source, path) =>
      runWrite(() => openFile(source).copy(createDirectory(path))),
    deletePath: async (path) => findEntry(path)?.delete(),
    downloadFile: (url, path, options) =>
      runWrite(() => downloadFile(url, path, options)),
    hasPath: async (path) => findEntry(path) !== null,
    async listDirectory(path) {
      const directory = openDirectory(path);
      return directory.exists
        ? directory.list().map((entry) => entry.name)
        : [];
    },
    getSizeBytes: async (source) => findEntry(source)?.size ?? 0,
    computeChecksum: async (path) => openFile(path).md5,
    getFreeBytes: async () => Paths.availableDiskSpace,
  };
}
