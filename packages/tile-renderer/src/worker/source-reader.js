import { PDF_CHUNK_SIZE_BYTES, RendererError } from "../protocol.js";

const MAX_CACHED_CHUNK_COUNT = 4;

/** Android's WebView refuses `fetch` on file URLs. */
function openRequest(url, { isAsync }) {
  const request = new XMLHttpRequest();
  request.open("GET", url, isAsync);
  request.responseType = "arraybuffer";
  return request;
}

/** A failed request has an empty response. */
function readResponse(request, { sizeBytes }, index) {
  const chunk = new Uint8Array(request.response);
  const expectedLength = Math.min(
    PDF_CHUNK_SIZE_BYTES,
    sizeBytes - index * PDF_CHUNK_SIZE_BYTES,
  );
  if (chunk.length !== expectedLength) {
    throw new RendererError(
      "source_unreadable",
      `chunk ${index} must have ${expectedLength} bytes, got ${chunk.length}`,
    );
  }
  return chunk;
}

function loadChunk(source, index) {
  const url = source.chunkUrls[index];
  const request = openRequest(url, { isAsync: false });
  try {
    request.send();
  } catch (error) {
    throw new RendererError(
      "source_unreadable",
      `request for ${url} failed: ${error.message}`,
    );
  }
  return readResponse(request, source, index);
}

/**
 * Yields the file's chunks in order. Synchronous requests would leave extra copies of them for the collector.
 *
 * @param {import("../protocol.js").PdfSource} source
 */
export async function* readChunks(source) {
  for (const [index, url] of source.chunkUrls.entries()) {
    const request = openRequest(url, { isAsync: true });
    await new Promise((resolve) => {
      request.onloadend = resolve;
      request.send();
    });
    yield readResponse(request, source, index);
  }
}

/**
 * Creates the synchronous reader that PDFium needs.
 *
 * @param {import("../protocol.js").PdfSource} source
 * @returns {(offset: number, target: Uint8Array) => void} Fills `target` with the bytes at `offset`.
 */
export function createSourceReader(source) {
  const cachedChunks = new Map();

  function getChunk(index) {
    const chunk = cachedChunks.get(index) ?? loadChunk(source, index);

    // A Map iterates in insertion order, so its first key is the least recently used.
    cachedChunks.delete(index);
    cachedChunks.set(index, chunk);
    if (cachedChunks.size > MAX_CACHED_CHUNK_COUNT)
      cachedChunks.delete(cachedChunks.keys().next().value);
    return chunk;
  }

  return function readRange(offset, target) {
    const endOffset = offset + target.length;
    const firstIndex = Math.floor(offset / PDF_CHUNK_SIZE_BYTES);

    for (
      let index = firstIndex;
      index * PDF_CHUNK_SIZE_BYTES < endOffset;
      index++
    ) {
      const chunkOffset = index * PDF_CHUNK_SIZE_BYTES;
      const startOffset = Math.max(offset, chunkOffset);
      const part = getChunk(index).subarray(
        startOffset - chunkOffset,
        endOffset - chunkOffset,
      );
      target.set(part, startOffset - offset);
    }
  };
}
