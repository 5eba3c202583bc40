// Offsets are from PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3. JSZip and fflate read the same
// directory, but neither publishes an entry's checksum or its compressed bytes.
import { TextDecoder } from "@exodus/bytes/encoding.js";

const END_SIGNATURE = 0x06054b50;
const END_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_FIELDS = ["sizeBytes", "compressedBytes", "headerOffset"];
const RECORD_SIGNATURE = 0x02014b50;
const RECORD_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;
const ENCRYPTED_FLAG = 0x1;
const UTF8_FLAG = 0x800;
const DOS_HOST = 0;

/**
 * @typedef {object} ZipEntry
 * @property {string} path
 * @property {boolean} isEncrypted
 * @property {number} method The compression method.
 * @property {number} checksum The CRC-32 of the content, as a signed integer.
 * @property {number} sizeBytes The declared size of the content.
 * @property {Uint8Array} data The compressed content.
 */

const readUint64 = (view, offset) =>
  view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;

function findEndOffset(view) {
  const lastOffset = view.byteLength - END_BYTES;
  const firstOffset = Math.max(0, lastOffset - MAX_COMMENT_BYTES);
  for (let offset = lastOffset; offset >= firstOffset; offset--) {
    if (view.getUint32(offset, true) === END_SIGNATURE) return offset;
  }
  throw new RangeError("end of central directory is missing");
}

function locateDirectory(view) {
  const endOffset = findEndOffset(view);
  const locatorOffset = Math.max(0, endOffset - ZIP64_LOCATOR_BYTES);
  if (view.getUint32(locatorOffset, true) !== ZIP64_LOCATOR_SIGNATURE) {
    return {
      entryCount: view.getUint16(endOffset + 10, true),
      directoryOffset: view.getUint32(endOffset + 16, true),
    };
  }

  const zip64EndOffset = readUint64(view, locatorOffset + 8);
  return {
    entryCount: readUint64(view, zip64EndOffset + 32),
    directoryOffset: readUint64(view, zip64EndOffset + 48),
  };
}

/** Replaces each placeholder in `record` with its value from the ZIP64 extra field. */
function applyZip64Field(view, record) {
  let offset = record.extraOffset;
  while (view.getUint16(offset, true) !== ZIP64_EXTRA_ID)
    offset += 4 + view.getUint16(offset + 2, true);

  ZIP64_FIELDS.filter((field) => record[field] === ZIP64_PLACEHOLDER).forEach(
    (field, index) => {
      record[field] = readUint64(view, offset + 4 + index * 8);
    },
  );
}

function readRecord(view, offset) {
  if (view.getUint32(offset, true) !== RECORD_SIGNATURE)
    throw new RangeError(`no directory record at offset ${offset}`);

  const pathOffset = offset + RECORD_BYTES;
  const extraOffset = pathOffset + view.getUint16(offset + 28, true);
  const commentOffset = extraOffset + view.getUint16(offset + 30, true);
  const record = {
    host: view.getUint8(offset + 5),
    flags: view.getUint16(offset + 8, true),
    method: view.getUint16(offset + 10, true),
    checksum: view.getInt32(offset + 16, true),
    compressedBytes: view.getUint32(offset + 20, true),
    sizeBytes: view.getUint32(offset + 24, true),
    headerOffset: view.getUint32(offset + 42, true),
    pathOffset,
    extraOffset,
    endOffset: commentOffset + view.getUint16(offset + 32, true),
  };

  if (ZIP64_FIELDS.some((field) => record[field] === ZIP64_PLACEHOLDER))
    applyZip64Field(view, record);
  return record;
}

function buildEntry(bytes, view, record) {
  const { host, flags, method, checksum, sizeBytes, headerOffset } = record;
  // Windows writes a path in an unnamed code page. A single-byte encoding keeps such paths distinct.
  const encoding =
    flags & UTF8_FLAG || host !== DOS_HOST ? "utf-8" : "windows-1252";
  const dataOffset =
    headerOffset +
    LOCAL_HEADER_BYTES +
    view.getUint16(headerOffset + 26, true) +
    view.getUint16(headerOffset + 28, true);

  return {
    path: new TextDecoder(encoding).decode(
      bytes.subarray(record.pathOffset, record.extraOffset),
    ),
    isEncrypted: Boolean(flags & ENCRYPTED_FLAG),
    method,
    checksum,
    sizeBytes,
    data: bytes.subarray(dataOffset, dataOffset + record.compressedBytes),
  };
}

/**
 * Lists the entries of a ZIP archive without inflating any.
 *
 * @param {Uint8Array} bytes
 * @returns {ZipEntry[]}
 * @throws {RangeError} If the directory is missing or points outside `bytes`.
 */
export function listZipEntries(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const { entryCount, directoryOffset } = locateDirectory(view);

  const entries = [];
  let offset = directoryOffset;
  while (entries.length < entryCount) {
    const record = readRecord(view, offset);
    entries.push(buildEntry(bytes, view, record));
    offset = record.endOffset;
  }
  return entries;
}
