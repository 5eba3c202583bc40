import base64Codec from "base64-js";

// In the preview, the URI of a bundled asset starts with /assets/.
const URI_PATTERN = /^(?:[a-z][a-z0-9+.-]*:\/|blob:|data:|\/assets\/)/i;
const DEFAULT_FREE_BYTES = 16e9;

function assertRelativePath(path) {
  if (
    URI_PATTERN.test(path) ||
    path.startsWith("/") ||
    path.split("/").includes("..")
  ) {
    throw new RangeError(
      `path must be relative to the document directory, got ${path}`,
    );
  }
}

/**
 * Stands in for `src/device/file-system.js`, over any store of bytes by URI.
 *
 * @param {object} options
 * @param {string} options.rootUri Ends with "/".
 * @param {{ get: Function, set: Function, delete: Function }} options.storage
 * @param {Map<string, number>} [options.sizesByUri] The files that `storage` already holds.
 * @param {{ isOnline: () => boolean }} [options.network]
 * @param {typeof fetch} [options.fetch]
 */
export function createFakeFileSystem({
  rootUri,
  storage,
  sizesByUri = new Map(),
  network,
  fetch = globalThis.fetch,
}) {
  const documentUri = `${rootUri}documents/`;
  let freeBytes = DEFAULT_FREE_BYTES;
  let externalFileCount = sizesByUri.size;

  function getUri(path) {
    assertRelativePath(path);
    return documentUri + path.split("/").map(encodeURIComponent).join("/");
  }

  const resolveSource = (source) =>
    URI_PATTERN.test(source) ? source : getUri(source);

  function listUris(uri) {
    return [...sizesByUri.keys()].filter(
      (key) => key === uri || key.startsWith(`${uri}/`),
    );
  }

  async function readBytes(source) {
    const uri = resolveSource(source);
    if (sizesByUri.has(uri)) return new Uint8Array(await storage.get(uri));
    if (uri.startsWith(rootUri))
      throw new Error(`source does not exist: ${source}`);

    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  }

  async function writeUri(uri, bytes) {
    const addedBytes = bytes.length - (sizesByUri.get(uri) ?? 0);
    if (addedBytes > freeBytes) {
      throw Object.assign(new Error(`No space left to write ${uri}`), {
        code: "disk_full",
      });
    }

    freeBytes -= addedBytes;
    await storage.set(uri, new Uint8Array(bytes));
    sizesByUri.set(uri, bytes.length);
  }

  async function deleteUri(uri) {
    freeBytes += sizesByUri.get(uri);
    sizesByUri.delete(uri);
    await storage.delete(uri);
  }

  const writeBytes = async (path, bytes) => writeUri(getUri(path), bytes);

  async function appendBytes(path, bytes) {
    const existingBytes = sizesByUri.has(getUri(path))
      ? await readBytes(path)
      : [];
    const joinedBytes = new Uint8Array(existingBytes.length + bytes.length);
    joinedBytes.set(existingBytes);
    joinedBytes.set(bytes, existingBytes.length);
    await writeBytes(path, joinedBytes);
  }

  async function deletePath(path) {
    await Promise.all(listUris(getUri(path)).map(deleteUri));
  }

  async function downloadFile(url, path, { headers, signal, onProgress } = {}) {
    if (network?.isOnline() === false)
      throw new Error(`Unable to download ${url}: offline`);

    const response = await fetch(url, { headers, signal });
    if (!response.ok) {
      const { status } = response;
      throw Object.assign(new Error(`response has status ${status}`), {
        status,
      });
    }

    const bytes = new Uint8Array(await response.arrayBuffer());
    onProgress?.({ bytesWritten: bytes.length, totalBytes: bytes.length });
    if (signal?.aborted)
      throw Object.assign(new Error("The operation was aborted."), {
        name: "AbortError",
      });
    await writeBytes(path, bytes);
  }

  async function getSizeBytes(source) {
    const uri = resolveSource(source);
    if (!uri.startsWith(rootUri)) return (await readBytes(uri)).length;
    return listUris(uri).reduce((total, key) => total + sizesByUri.get(key), 0);
  }

  return {
    getUri,
    readBytes,
    readBase64: async (source) =>
      base64Codec.fromByteArray(await readBytes(source)),
    readText: async (source) =>
      new TextDecoder().decode(await readBytes(source)),
    readRange: async (path, offset, length) =>
      (await readBytes(getUri(path))).slice(offset, offset + length),
    writeBytes,
    appendBytes,
    writeBase64: async (path, base64) =>
      writeBytes(path, base64Codec.toByteArray(base64)),
    writeText: async (path, text) =>
      writeBytes(path, new TextEncoder().encode(text)),
    copyFile: async (source, path) => writeBytes(path, await readBytes(source)),
    async copyIntoDirectory(source, path) {
      const fileName = decodeURIComponent(
        resolveSource(source).split("/").at(-1),
      );
      await writeBytes(`${path}/${fileName}`, await readBytes(source));
    },
    deletePath,
    downloadFile,
    hasPath: async (path) => listUris(getUri(path)).length > 0,
    async listDirectory(path) {
      const uri = getUri(path);
      const names = listUris(uri).map(
        (key) => key.slice(uri.length + 1).split("/")[0],
      );
      return [...new Set(names)].filter(Boolean).map(decodeURIComponent);
    },
    getSizeBytes,
    async computeChecksum(path) {
      const digest = await crypto.subtle.digest("SHA-1", await readBytes(path));
      return Array.from(new Uint8Array(digest), (byte) =>
        byte.toString(16).padStart(2, "0"),
      ).join("");
    },
    getFreeBytes: async () => freeBytes,

    setFreeBytes(byteCount) {
      freeBytes = byteCount;
    },
    /** Returns the path of every file in the document directory, sorted. */
    listFiles() {
      const uris = listUris(documentUri.slice(0, -1));
      return uris
        .map((uri) => decodeURIComponent(uri.slice(documentUri.length)))
        .sort();
    },
    /** Stores a file outside the document directory, as a picker or camera does, and returns its URI. */
    async addExternalFile(fileName, bytes) {
      externalFileCount += 1;
      const uri = `${rootUri}external/${externalFileCount}/${encodeURIComponent(fileName)}`;
      await storage.set(uri, new Uint8Array(bytes));
      sizesByUri.set(uri, bytes.length);
      return uri;
    },
  };
}

/** Returns an empty file system for Jest and Node. */
export function createMemoryFileSystem({ network, fetch } = {}) {
  return createFakeFileSystem({
    rootUri: "file:///phone/",
    storage: new Map(),
    network,
    fetch,
  });
}
