import { normalizeEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { ImportError } from "../import/import-error.js";

const HEADER_BYTES = 32;
const FIELD_DESCRIPTOR_BYTES = 32;
const FIELD_NAME_BYTES = 11;
const HEADER_TERMINATOR = 0x0d;
const DELETED_RECORD_FLAG = 0x2a;
const LANGUAGE_DRIVER_OFFSET = 29;
const SPACE = 0x20;

const LANGUAGE_DRIVER_ENCODINGS = {
  0x03: "windows-1252",
  0x13: "shift_jis",
  0x4d: "gbk",
  0x4e: "euc-kr",
  0x4f: "big5",
  0x57: "windows-1252",
  0x58: "windows-1252",
  0x59: "windows-1252",
  0x65: "ibm866",
  0xc8: "windows-1250",
  0xc9: "windows-1251",
  0xca: "windows-1254",
  0xcb: "windows-1253",
};
const CODE_PAGE_ENCODINGS = {
  866: "ibm866",
  932: "shift_jis",
  936: "gbk",
  949: "euc-kr",
  950: "big5",
  65001: "utf-8",
};

/**
 * ArcGIS writes a .cpg file as "UTF-8", "1252", "ANSI 1252", "OEM 866" or "88591". A code page with
 * no decoder, such as 850, is read as UTF-8, which keeps its ASCII and marks every other character.
 */
function resolveEncoding(codePage, languageDriverId) {
  const code = codePage.replace(/^(?:ANSI|OEM|CP) ?/i, "");
  const label = code
    .replace(/^(125\d|874)$/, "windows-$1")
    .replace(/^(?:ISO ?)?8859-?(\d+)$/i, "iso-8859-$1");
  const encoding = normalizeEncoding(
    CODE_PAGE_ENCODINGS[Number(code)] ?? label,
  );

  if (encoding && encoding !== "replacement") return encoding;
  return LANGUAGE_DRIVER_ENCODINGS[languageDriverId] ?? "utf-8";
}

function readFields(bytes, headerBytes, decoder) {
  const fields = [];
  // The first byte of a record is its deletion flag.
  let recordOffset = 1;

  for (
    let offset = HEADER_BYTES;
    offset + FIELD_DESCRIPTOR_BYTES <= headerBytes;
    offset += FIELD_DESCRIPTOR_BYTES
  ) {
    if (bytes[offset] === HEADER_TERMINATOR) break;

    const [name] = decoder
      .decode(bytes.subarray(offset, offset + FIELD_NAME_BYTES))
      .split("\0");
    const widthBytes = bytes[offset + 16];
    fields.push({
      name: name.trim(),
      type: String.fromCharCode(bytes[offset + 11]),
      recordOffset,
      widthBytes,
    });
    recordOffset += widthBytes;
  }
  return fields;
}

function parseValue(text, type) {
  if (type === "N" || type === "F")
    return Number.isFinite(Number(text)) ? Number(text) : null;
  if (type === "D")
    return Number(text)
      ? text.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
      : null;
  return text;
}

/**
 * Opens a dBASE table.
 *
 * @param {Uint8Array} bytes
 * @param {string} codePage The content of the .cpg file, or "".
 * @returns {{ recordCount: number, readRecord: (index: number) => object | null }} A deleted record is null.
 */
export function openDbf(bytes, codePage) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const truncationError = new ImportError(
    "damaged",
    `.dbf file is truncated at ${bytes.length} bytes`,
  );
  if (bytes.length < HEADER_BYTES) throw truncationError;

  const recordCount = view.getUint32(4, true);
  const headerBytes = view.getUint16(8, true);
  const recordBytes = view.getUint16(10, true);
  if (headerBytes + recordCount * recordBytes > bytes.length)
    throw truncationError;

  const decoder = new TextDecoder(
    resolveEncoding(codePage, bytes[LANGUAGE_DRIVER_OFFSET]),
  );
  const fields = readFields(bytes, headerBytes, decoder);
  const emptyRecord = Object.fromEntries(
    fields.map(({ name }) => [name, null]),
  );

  function readRecord(index) {
    const offset = headerBytes + index * recordBytes;
    if (bytes[offset] === DELETED_RECORD_FLAG) return null;

    const record = { ...emptyRecord };
    for (const field of fields) {
      const start = offset + field.recordOffset;
      let end = start + field.widthBytes;
      while (end > start && bytes[end - 1] <= SPACE) end--;
      if (end === start) continue;

      const text = decoder.decode(bytes.subarray(start, end));
      record[field.name] = parseValue(text, field.type);
    }
    return record;
  }

  return { recordCount, readRecord };
}
