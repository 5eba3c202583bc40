import CRC32 from "crc-32";
import { Zip } from "fflate";
import { countBytes } from "../concatenate-bytes.js";
import { DEFLATE_METHOD } from "./zip-methods.js";

// The most that one uncompressed DEFLATE block holds.
const SLICE_BYTES = 65_535;

/**
 * Returns the header of an uncompressed DEFLATE block (RFC 1951, 3.2.4). Java's ZIP reader refuses a
 * stored entry that is streamed, and fflate's `ZipDeflate` at level 0 takes three times as long.
 */
function buildBlockHeader(byteCount, isFinal) {
  const [low, high] = [byteCount & 0xff, byteCount >> 8];
  return Uint8Array.of(isFinal ? 1 : 0, low, high, ~low, ~high);
}

/**
 * @typedef {{ path: string, content: string | Uint8Array | Uint8Array[] }} ZipFile
 */

function listContentChunks(content) {
  return typeof content === "string"
    ? [new TextEncoder().encode(content)]
    : [content].flat();
}

/**
 * Creates a writer of an uncompressed ZIP archive, which holds one entry in memory at a time.
 *
 * @param {(chunk: Uint8Array) => void} onChunk Receives the archive in order.
 */
export function createZipWriter(onChunk) {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    onChunk(chunk);
  });

  /**
   * @param {ZipFile} file
   * @param {import("../../tasks/create-task.js").Task} task
   */
  async function addEntry({ path, content }, task) {
    const chunks = listContentChunks(content);
    const sizeBytes = countBytes(chunks);
    const file = {
      filename: path,
      size: 0,
      crc: 0,
      compression: DEFLATE_METHOD,
    };
    zip.add(file);

    for (const chunk of chunks) {
      for (let start = 0; start < chunk.length; start += SLICE_BYTES) {
        const slice = chunk.subarray(start, start + SLICE_BYTES);
        file.size += slice.length;
        file.crc = CRC32.buf(slice, file.crc);
        file.ondata(null, buildBlockHeader(slice.length, false), false);
        file.ondata(null, slice, false);
        if (task.isYieldDue()) await task.reportProgress(file.size / sizeBytes);
      }
    }
    file.ondata(null, buildBlockHeader(0, true), true);
  }

  return { addEntry, close: () => zip.end() };
}
