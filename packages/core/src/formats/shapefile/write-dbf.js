import { MAX_FIELD_BYTES, truncateFieldText } from "./full-text-table.js";
import {
  FIELD_DESCRIPTOR_BYTES,
  HEADER_BYTES,
  HEADER_TERMINATOR,
  RECORD_FLAG_BYTES,
  SPACE,
  VALUE_SEPARATOR,
} from "./dbf-layout.js";

const DBASE_III = 0x03;
const END_OF_FILE = 0x1a;

const encoder = new TextEncoder();

function buildHeader(columns, { recordCount, recordBytes }) {
  const bytes = new Uint8Array(
    HEADER_BYTES + columns.length * FIELD_DESCRIPTOR_BYTES + 1,
  );
  const view = new DataView(bytes.buffer);
  const today = new Date();
  bytes.set([
    DBASE_III,
    today.getFullYear() - 1900,
    today.getMonth() + 1,
    today.getDate(),
  ]);
  view.setUint32(4, recordCount, true);
  view.setUint16(8, bytes.length, true);
  view.setUint16(10, recordBytes, true);

  columns.forEach(({ name, decimalCount, widthBytes }, index) => {
    const offset = HEADER_BYTES + index * FIELD_DESCRIPTOR_BYTES;
    const fieldType = decimalCount ? "N" : "C";
    bytes.set(encoder.encode(name), offset);
    bytes[offset + 11] = fieldType.charCodeAt(0);
    bytes.set([widthBytes, decimalCount], offset + 16);
  });
  bytes[bytes.length - 1] = HEADER_TERMINATOR;
  return bytes;
}

function formatValue(value, decimalCount) {
  if (value === null) return "";
  if (decimalCount) return value.toFixed(decimalCount);
  return value.includes(VALUE_SEPARATOR)
    ? value.replaceAll(VALUE_SEPARATOR, "")
    : value;
}

/** Encodes all `texts` in one call, which is several times faster than a call for each. */
function encodeValues(texts) {
  const bytes = encoder.encode(texts.join(VALUE_SEPARATOR) + VALUE_SEPARATOR);
  const byteCounts = new Uint32Array(texts.length);
  let maxByteCount = 0;

  for (let index = 0, start = 0; index < texts.length; index++) {
    // A text has at least as many bytes as UTF-16 code units.
    let byteCount = texts[index].length;
    while (bytes[start + byteCount] !== 0) byteCount++;

    byteCounts[index] = byteCount;
    if (byteCount > maxByteCount) maxByteCount = byteCount;
    start += byteCount + 1;
  }
  return { bytes, byteCounts, maxByteCount };
}

function buildColumn({ name, key = name, decimalCount = 0 }, records) {
  // Trailing empty cells need no work, and many columns have nothing else.
  const lastIndex = records.findLastIndex((record) => record[key] !== null);
  const texts = records
    .slice(0, lastIndex + 1)
    .map((record) => formatValue(record[key], decimalCount));
  const truncatedValues = [];
  let values = encodeValues(texts);

  if (values.maxByteCount > MAX_FIELD_BYTES) {
    values.byteCounts.forEach((byteCount, index) => {
      if (byteCount <= MAX_FIELD_BYTES) return;
      truncatedValues.push({ row: index + 1, field: name, text: texts[index] });
      texts[index] = truncateFieldText(texts[index]);
    });
    values = encodeValues(texts);
  }

  const widthBytes = Math.max(values.maxByteCount, decimalCount + 2);
  return { name, decimalCount, widthBytes, values, truncatedValues };
}

/** Copies a column into `cells`, which starts at its field in the first record. Numbers align right. */
function writeColumn({ decimalCount, widthBytes, values }, cells, recordBytes) {
  const { bytes, byteCounts } = values;
  let sourceOffset = 0;

  for (let index = 0; index < byteCounts.length; index++, sourceOffset++) {
    const paddingBytes = decimalCount ? widthBytes - byteCounts[index] : 0;
    let offset = index * recordBytes + paddingBytes;
    while (bytes[sourceOffset] !== 0) cells[offset++] = bytes[sourceOffset++];
  }
}

/**
 * Writes a dBASE III table in UTF-8.
 *
 * @param {{ name: string, key?: string, decimalCount?: number }[]} fields A field with `decimalCount`
 *   is numeric. `key` is the record's property, when it differs from `name`.
 * @param {object[]} records Null is an empty value.
 * @returns {Promise<{ dbf: Uint8Array, truncatedValues: { row: number, field: string, text: string }[] }>}
 */
export async function writeDbf(fields, records, task) {
  const columns = [];
  await task
    .createSubtask(0, 0.6)
    .forEach(fields, (field) => columns.push(buildColumn(field, records)));

  const recordCount = records.length;
  const recordBytes = columns.reduce(
    (sum, column) => sum + column.widthBytes,
    RECORD_FLAG_BYTES,
  );
  const header = buildHeader(columns, { recordCount, recordBytes });
  // A space pads each field, and is also the flag of a record that is not deleted.
  const dbf = new Uint8Array(header.length + recordCount * recordBytes + 1);
  dbf.fill(SPACE).set(header);
  dbf[dbf.length - 1] = END_OF_FILE;

  let offset = header.length + RECORD_FLAG_BYTES;
  await task.createSubtask(0.6, 1).forEach(columns, (column) => {
    writeColumn(column, dbf.subarray(offset), recordBytes);
    offset += column.widthBytes;
  });
  return {
    dbf,
    truncatedValues: columns.flatMap((column) => column.truncatedValues),
  };
}
