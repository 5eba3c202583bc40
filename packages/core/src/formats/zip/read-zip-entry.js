import CRC32 from "crc-32";
import { Z_NO_FLUSH, zlibInflate, zlibInflateInit2, ZStream } from "pako";
import { ImportError } from "../import/import-error.js";
import { DEFLATE_METHOD, STORE_METHOD } from "./zip-methods.js";

// With a multiple of 16, V8 repeatedly deoptimises `CRC32.buf` and it takes twice as long.
const SLICE_BYTES = 125_000;
// To zlib, negative window bits mean DEFLATE with no header.
const RAW_WINDOW_BITS = -15;

/** Returns a function that fills `target` with the next bytes. zlib never writes past its end. */
function createInflater(data) {
  const stream = new ZStream();
  zlibInflateInit2(stream, RAW_WINDOW_BITS);
  stream.input = data;
  stream.avail_in = data.length;

  return function inflateInto(target) {
    stream.output = target;
    stream.next_out = 0;
    stream.avail_out = target.length;
    zlibInflate(stream, Z_NO_FLUSH);
  };
}

function createExtractor({ path, isEncrypted, method, data }) {
  if (isEncrypted)
    throw new ImportError("password_required", `"${path}" is encrypted`);
  if (method === DEFLATE_METHOD) return createInflater(data);
  if (method === STORE_METHOD)
    return (target, offset) =>
      target.set(data.subarray(offset, offset + target.length));

  throw new ImportError(
    "unsupported_compression",
    `compression method of "${path}" must be 0 or 8, got ${method}`,
  );
}

/**
 * Lets `consume` read a ZIP entry piece by piece. Its result is returned only once the checksum of
 * the whole entry is verified, because one changed bit can move a position. No more than the declared
 * size is inflated.
 *
 * @template T
 * @param {import("./list-zip-entries.js").ZipEntry} entry
 * @param {(readInto: (target: Uint8Array) => Uint8Array) => Promise<T>} consume
 * @param {import("../../tasks/create-task.js").Task} task
 * @returns {Promise<T>}
 */
export async function streamZipEntry(entry, consume, task) {
  const extractInto = createExtractor(entry);
  let offset = 0;
  let checksum = 0;

  function readInto(target) {
    if (offset + target.length > entry.sizeBytes)
      throw new ImportError(
        "damaged",
        `"${entry.path}" is truncated at ${entry.sizeBytes} bytes`,
      );

    extractInto(target, offset);
    checksum = CRC32.buf(target, checksum);
    offset += target.length;
    return target;
  }

  const result = await consume(readInto);
  while (offset < entry.sizeBytes) {
    readInto(new Uint8Array(Math.min(SLICE_BYTES, entry.sizeBytes - offset)));
    await task.reportProgress(1);
  }

  if (checksum === entry.checksum) return result;
  throw new ImportError(
    "damaged",
    `CRC-32 of "${entry.path}" must be ${entry.checksum}, got ${checksum}`,
  );
}

/**
 * Extracts a whole ZIP entry and verifies its checksum.
 *
 * @param {import("./list-zip-entries.js").ZipEntry} entry
 * @param {import("../../tasks/create-task.js").Task} task
 */
export function readZipEntry(entry, task) {
  async function readContent(readInto) {
    const content = new Uint8Array(entry.sizeBytes);
    for (let start = 0; start < content.length; start += SLICE_BYTES) {
      const slice = readInto(content.subarray(start, start + SLICE_BYTES));
      await task.reportProgress((start + slice.length) / content.length);
    }
    return content;
  }

  return streamZipEntry(entry, readContent, task);
}
