import { normalizeEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { ImportError } from "../import/import-error.js";
import {
  FIELD_DESCRIPTOR_BYTES,
  HEADER_BYTES,
  HEADER_TERMINATOR,
  RECORD_FLAG_BYTES,
  SPACE,
  VALUE_SEPARATOR,
} from "./dbf-layout.js";

const FIELD_NAME_BYTES = 11;
const DELETED_RECORD_FLAG = 0x2a;
const LANGUAGE_DRIVER_OFFSET = 29;
const FOUR_SPACES = 0x20202020;
const DATE_DIGITS = /^[1-9]\d{7}$/;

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
  let recordOffset = RECORD_FLAG_BYTES;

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
  if (type === "N" || type === "F") {
    const number = Number(text);
    return Number.isFinite(number) ? number : null;
  }
  if (type !== "D") return text;
  return DATE_DIGITS.test(text)
    ? `${text.slice(0, 4)}-${text.slice(4, 6)}-${text.slice(6)}`
    : null;
}

/** Returns where a field's padding starts. Most of a table is padding, so it is skipped by words first. */
function findValueEnd(view, start, fieldEnd) {
  let end = fieldEnd;
  while (end - start >= 4 && view.getInt32(end - 4) === FOUR_SPACES) end -= 4;
  while (end > start && view.getUint8(end - 1) <= SPACE) end--;
  return end;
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
  const valueBytes = new Uint8Array(recordBytes + fields.length);
  if (
    fields.some((field) => field.recordOffset + field.widthBytes > recordBytes)
  )
    throw new ImportError(
      "damaged",
      `.dbf fields exceed the record length of ${recordBytes} bytes`,
    );

  /** Decodes a record's values in one call, which is several times faster than a call for each. */
  function readTexts(offset) {
    let length = 0;
    for (let index = 0; index < fields.length; index++) {
      let start = offset + fields[index].recordOffset;
      const end = findValueEnd(view, start, start + fields[index].widthBytes);
      while (start < end && bytes[start] !== 0)
        valueBytes[length++] = bytes[start++];
      valueBytes[length++] = 0;
    }
    return decoder
      .decode(valueBytes.subarray(0, length))
      .split(VALUE_SEPARATOR);
  }

  function readRecord(recordIndex) {
    const offset = headerBytes + recordIndex * recordBytes;
    if (bytes[offset] === DELETED_RECORD_FLAG) return null;

    const texts = readTexts(offset);
    const record = { ...emptyRecord };
    for (let index = 0; index < fields.length; index++) {
      const { name, type } = fields[index];
      if (texts[index]) record[name] = parseValue(texts[index], type);
    }
    return record;
  }

  return { recordCount, readRecord };
}
