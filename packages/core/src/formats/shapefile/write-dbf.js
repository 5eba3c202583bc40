import { concatenateBytes } from "../concatenate-bytes.js";
import { encodeDocument } from "../export/encode-document.js";
import {
  countUtf8Bytes,
  MAX_FIELD_BYTES,
  truncateFieldText,
} from "./full-text-table.js";

const DBASE_III = 0x03;
const HEADER_BYTES = 32;
const FIELD_DESCRIPTOR_BYTES = 32;
const HEADER_TERMINATOR = 0x0d;
const LIVE_RECORD_FLAG = " ";
const END_OF_FILE = "\x1A";

function buildHeader(columns, recordCount) {
  const bytes = new Uint8Array(
    HEADER_BYTES + columns.length * FIELD_DESCRIPTOR_BYTES + 1,
  );
  const view = new DataView(bytes.buffer);
  const recordBytes = columns.reduce(
    (sum, column) => sum + column.widthBytes,
    LIVE_RECORD_FLAG.length,
  );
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
    bytes.set(new TextEncoder().encode(name), offset);
    bytes[offset + 11] = fieldType.charCodeAt(0);
    bytes.set([widthBytes, decimalCount], offset + 16);
  });
  bytes[bytes.length - 1] = HEADER_TERMINATOR;
  return bytes;
}

/** Formats one field of every record as `cells`, each padded to the bytes of the longest. */
function buildColumn({ name, key = name, decimalCount = 0 }, records) {
  const truncatedValues = [];
  const byteCounts = [];
  let widthBytes = decimalCount + 2;

  const texts = records.map((record, index) => {
    let text =
      (decimalCount ? record[key]?.toFixed(decimalCount) : record[key]) ?? "";
    let byteCount = countUtf8Bytes(text);
    if (byteCount > MAX_FIELD_BYTES) {
      truncatedValues.push({ row: index + 1, field: name, text });
      text = truncateFieldText(text);
      byteCount = countUtf8Bytes(text);
    }
    byteCounts.push(byteCount);
    if (byteCount > widthBytes) widthBytes = byteCount;
    return text;
  });

  const paddings = Array.from({ length: widthBytes + 1 }, (_, byteCount) =>
    " ".repeat(widthBytes - byteCount),
  );
  const cells = texts.map((text, index) => {
    const padding = paddings[byteCounts[index]];
    return decimalCount ? padding + text : text + padding;
  });
  return { name, decimalCount, widthBytes, cells, truncatedValues };
}

/**
 * Writes a dBASE III table in UTF-8.
 *
 * @param {{ name: string, key?: string, decimalCount?: number }[]} fields A field with `decimalCount`
 *   is numeric. `key` is the record's property, when it differs from `name`.
 * @param {object[]} records
 * @returns {Promise<{ dbf: Uint8Array, truncatedValues: { row: number, field: string, text: string }[] }>}
 */
export async function writeDbf(fields, records, task) {
  const columns = [];
  await task
    .createSubtask(0, 0.6)
    .forEach(fields, (field) => columns.push(buildColumn(field, records)));

  const body = await encodeDocument({
    header: "",
    values: records,
    formatValue: (_record, index) =>
      LIVE_RECORD_FLAG + columns.map((column) => column.cells[index]).join(""),
    footer: END_OF_FILE,
    task: task.createSubtask(0.6, 1),
  });
  return {
    dbf: concatenateBytes([buildHeader(columns, records.length), body]),
    truncatedValues: columns.flatMap((column) => column.truncatedValues),
  };
}
