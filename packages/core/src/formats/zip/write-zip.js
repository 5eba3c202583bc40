import CRC32 from "crc-32";
import { Zip } from "fflate";
import { concatenateBytes } from "../concatenate-bytes.js";
import { DEFLATE_METHOD } from "./zip-methods.js";

// The most that one uncompressed DEFLATE block holds.
const SLICE_BYTES = 65_535;

/**
 * Returns the header of an uncompressed DEFLATE block (RFC 1951, 3.2.4). Java's ZIP reader refuses a
 * stored entry that is streamed, and fflate's `ZipDeflate` at level 0 takes three times as long.
 */
function buildBlockHeader(byteCount, isFinal) {
  const header = new DataView(new ArrayBuffer(5));
  header.setUint8(0, isFinal ? 1 : 0);
  header.setUint16(1, byteCount, true);
  header.setUint16(3, ~byteCount, true);
  return new Uint8Array(header.buffer);
}

/**
 * @typedef {{ path: string, content: Uint8Array | string }} ZipFile
 */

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
    const bytes =
      typeof content === "string" ? new TextEncoder().encode(content) : content;
    const file = {
      filename: path,
      size: bytes.length,
      crc: 0,
      compression: DEFLATE_METHOD,
    };
    zip.add(file);

    for (let start = 0; start <= bytes.length; start += SLICE_BYTES) {
      const slice = bytes.subarray(start, start + SLICE_BYTES);
      const isFinal = slice.length < SLICE_BYTES;
      file.crc = CRC32.buf(slice, file.crc);
      file.ondata(null, buildBlockHeader(slice.length, isFinal), false);
      file.ondata(null, slice, isFinal);

      if (!isFinal)
        await task.reportProgress((start + SLICE_BYTES) / bytes.length);
    }
  }

  return { addEntry, close: () => zip.end() };
}

/**
 * Writes an uncompressed ZIP archive to memory.
 *
 * @param {ZipFile[]} entries
 * @param {import("../../tasks/create-task.js").Task} task
 */
export async function writeZip(entries, task) {
  const chunks = [];
  const writer = createZipWriter((chunk) => chunks.push(chunk));
  const totalLength = entries.reduce(
    (sum, { content }) => sum + content.length,
    0,
  );

  let startFraction = 0;
  for (const entry of entries) {
    const endFraction = startFraction + entry.content.length / totalLength;
    await writer.addEntry(
      entry,
      task.createSubtask(startFraction, endFraction),
    );
    startFraction = endFraction;
  }
  writer.close();
  return concatenateBytes(chunks);
}
