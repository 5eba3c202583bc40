import { Zip, ZipPassThrough } from "fflate";
import { concatenateBytes } from "../concatenate-bytes.js";
import { DEFLATE_METHOD } from "./zip-methods.js";

// The most that one uncompressed DEFLATE block holds.
const SLICE_BYTES = 65_535;

/**
 * An entry of uncompressed DEFLATE blocks (RFC 1951, 3.2.4). Java's ZIP reader refuses a stored entry
 * that is streamed, and `ZipDeflate` at level 0 takes three times as long, because it copies each byte.
 */
class UncompressedEntry extends ZipPassThrough {
  compression = DEFLATE_METHOD;

  process(chunk, isFinal) {
    const header = new DataView(new ArrayBuffer(5));
    header.setUint8(0, isFinal ? 1 : 0);
    header.setUint16(1, chunk.length, true);
    header.setUint16(3, ~chunk.length, true);

    this.ondata(null, new Uint8Array(header.buffer), false);
    this.ondata(null, chunk, isFinal);
  }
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
    const stream = new UncompressedEntry(path);
    zip.add(stream);

    for (let start = 0; start <= bytes.length; start += SLICE_BYTES) {
      const end = start + SLICE_BYTES;
      stream.push(bytes.subarray(start, end), end > bytes.length);
      if (end < bytes.length) await task.reportProgress(end / bytes.length);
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
