import CRC32 from "crc-32";
import { Z_NO_FLUSH, zlibInflate, zlibInflateInit2, ZStream } from "pako";
import { ImportError } from "../import/import-error.js";
import { DEFLATE_METHOD, STORE_METHOD } from "./zip-methods.js";

// With a multiple of 16, V8 repeatedly deoptimises `CRC32.buf` and it takes twice as long.
const SLICE_BYTES = 125_000;
// To zlib, negative window bits mean DEFLATE with no header.
const RAW_WINDOW_BITS = -15;

/** Returns a function that fills the next range of `content`. zlib never writes past that range. */
function createInflater(data, content) {
  const stream = new ZStream();
  zlibInflateInit2(stream, RAW_WINDOW_BITS);
  stream.input = data;
  stream.avail_in = data.length;
  stream.output = content;

  return function inflateRange(start, end) {
    stream.avail_out = end - start;
    zlibInflate(stream, Z_NO_FLUSH);
  };
}

function createExtractor({ path, isEncrypted, method, data }, content) {
  if (isEncrypted)
    throw new ImportError("password_required", `"${path}" is encrypted`);
  if (method === DEFLATE_METHOD) return createInflater(data, content);
  if (method === STORE_METHOD)
    return (start, end) => content.set(data.subarray(start, end), start);

  throw new ImportError(
    "unsupported_compression",
    `compression method of "${path}" must be 0 or 8, got ${method}`,
  );
}

/**
 * Extracts a ZIP entry and verifies its checksum, because one changed bit can move a position. No more
 * than the declared size is inflated.
 *
 * @param {import("./list-zip-entries.js").ZipEntry} entry
 * @param {import("../../tasks/create-task.js").Task} task
 */
export async function readZipEntry(entry, task) {
  const content = new Uint8Array(entry.sizeBytes);
  const extractRange = createExtractor(entry, content);
  let checksum = 0;

  for (let start = 0; start < content.length; start += SLICE_BYTES) {
    const end = Math.min(start + SLICE_BYTES, content.length);
    extractRange(start, end);
    checksum = CRC32.buf(content.subarray(start, end), checksum);
    await task.reportProgress(end / content.length);
  }

  if (checksum === entry.checksum) return content;
  throw new ImportError(
    "damaged",
    `CRC-32 of "${entry.path}" must be ${entry.checksum}, got ${checksum}`,
  );
}
