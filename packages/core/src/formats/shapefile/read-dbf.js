import { TextDecoder } from "@exodus/bytes/encoding.js";
import { ImportError } from "../import/import-error.js";
import { resolveDbfEncoding } from "./dbf-encoding.js";
import {
  BATCH_RECORD_COUNT,
  FIELD_DESCRIPTOR_BYTES,
  HEADER_BYTES,
  HEADER_TERMINATOR,
  RECORD_FLAG_BYTES,
  SPACE,
  VALUE_SEPARATOR,
} from "./dbf-layout.js";

const FIELD_NAME_BYTES = 11;
const DELETED_RECORD_FLAG = 0x2a;
// GDAL fills a null number with asterisks.
const NULL_NUMBER_MARK = 0x2a;
const LANGUAGE_DRIVER_OFFSET = 29;
const FOUR_SPACES = 0x20202020;
const DATE_DIGITS = /^[1-9]\d{7}$/;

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
    const type = String.fromCharCode(bytes[offset + 11]);
    const widthBytes = bytes[offset + 16];
    fields.push({
      name: name.trim(),
      isNumeric: type === "N" || type === "F",
      isDate: type === "D",
      recordOffset,
      widthBytes,
    });
    recordOffset += widthBytes;
  }
  return fields;
}

function parseValue(text, { isNumeric, isDate }) {
  if (isNumeric) {
    const number = Number(text);
    return Number.isFinite(number) ? number : null;
  }
  if (!isDate) return text;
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

/** Copies a record's values to `target` from `targetOffset`, each followed by 0, and returns where they end. */
function copyValues({ bytes, view, fields }, offset, target, targetOffset) {
  let length = targetOffset;

  for (let index = 0; index < fields.length; index++) {
    const { recordOffset, widthBytes, isNumeric } = fields[index];
    let start = offset + recordOffset;
    const isNull = isNumeric && bytes[start] === NULL_NUMBER_MARK;
    const end = isNull ? start : findValueEnd(view, start, start + widthBytes);

    while (start < end && bytes[start] !== 0) target[length++] = bytes[start++];
    target[length++] = 0;
  }
  return length;
}

/** Decodes the values of the records from `start` to `end`, record by record. */
function decodeValues(table, start, end) {
  const { recordBytes, valueBuffer, decoder } = table;
  let length = 0;
  for (let offset = start; offset < end; offset += recordBytes)
    length = copyValues(table, offset, valueBuffer, length);

  return decoder.decode(valueBuffer.subarray(0, length)).split(VALUE_SEPARATOR);
}

function buildRecord({ fields, emptyRecord }, texts, firstIndex) {
  const record = { ...emptyRecord };
  for (let index = 0; index < fields.length; index++) {
    const text = texts[firstIndex + index];
    if (text) record[fields[index].name] = parseValue(text, fields[index]);
  }
  return record;
}

async function readRecords(table, task) {
  const { bytes, headerBytes, recordBytes, recordCount, fields } = table;
  const records = [];

  while (records.length < recordCount) {
    const count = Math.min(BATCH_RECORD_COUNT, recordCount - records.length);
    const start = headerBytes + records.length * recordBytes;
    const texts = decodeValues(table, start, start + count * recordBytes);

    for (let index = 0; index < count; index++) {
      const isDeleted =
        bytes[start + index * recordBytes] === DELETED_RECORD_FLAG;
      records.push(
        isDeleted ? null : buildRecord(table, texts, index * fields.length),
      );
    }
    if (task.isYieldDue())
      await task.reportProgress(records.length / recordCount);
  }
  return records;
}

/**
 * Opens a dBASE table.
 *
 * @param {Uint8Array} bytes
 * @param {string} codePage The content of the .cpg file, or "".
 * @returns {{ recordCount: number, readRecords: (task: object) => Promise<(object | null)[]> }} A deleted
 *   record is null.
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
    resolveDbfEncoding(codePage, bytes[LANGUAGE_DRIVER_OFFSET]),
    { ignoreBOM: true },
  );
  const fields = readFields(bytes, headerBytes, decoder);
  const fieldBytes = fields.reduce((sum, field) => sum + field.widthBytes, 0);
  if (RECORD_FLAG_BYTES + fieldBytes > recordBytes)
    throw new ImportError(
      "damaged",
      `.dbf fields exceed the record length of ${recordBytes} bytes`,
    );

  const table = {
    bytes,
    view,
    headerBytes,
    recordBytes,
    recordCount,
    fields,
    decoder,
    emptyRecord: Object.fromEntries(fields.map(({ name }) => [name, null])),
    valueBuffer: new Uint8Array(
      BATCH_RECORD_COUNT * (fieldBytes + fields.length),
    ),
  };
  return { recordCount, readRecords: (task) => readRecords(table, task) };
}
