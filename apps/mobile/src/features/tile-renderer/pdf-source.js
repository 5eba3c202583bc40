import { PDF_CHUNK_SIZE_BYTES } from "@flankline/tile-renderer";

/**
 * Splits a PDF into chunk files, because WebKit ignores `Range` on `file://`.
 *
 * @returns {Promise<{ sizeBytes: number, chunkPaths: string[] }>}
 */
export async function splitPdf({
  fileSystem,
  pdfPath,
  chunkDirectory,
  signal,
}) {
  const sizeBytes = await fileSystem.getSizeBytes(pdfPath);
  const chunkPaths = [];

  for (let offset = 0; offset < sizeBytes; offset += PDF_CHUNK_SIZE_BYTES) {
    // Reading and writing are synchronous on a phone, so touches are handled between chunks.
    if (offset > 0) await new Promise((resolve) => setTimeout(resolve));
    if (signal?.aborted)
      throw Object.assign(new Error(`splitting ${pdfPath} was aborted`), {
        code: "cancelled",
      });

    const chunkPath = `${chunkDirectory}/${chunkPaths.length}`;
    await fileSystem.writeBytes(
      chunkPath,
      await fileSystem.readRange(pdfPath, offset, PDF_CHUNK_SIZE_BYTES),
    );
    chunkPaths.push(chunkPath);
  }
  return { sizeBytes, chunkPaths };
}

/** Sends the chunks over the bridge, for a WebView that may not read files, and returns their URLs. */
export async function transferChunks({
  fileSystem,
  client,
  chunkPaths,
  signal,
}) {
  const chunkUrls = [];
  for (const chunkPath of chunkPaths) {
    chunkUrls.push(
      await client.storeChunk(await fileSystem.readBase64(chunkPath), {
        signal,
      }),
    );
  }
  return chunkUrls;
}
