import { MAX_FIELD_BYTES, truncateFieldBytes } from "./full-text-table.js";

const DBASE_III = 0x03;
const HEADER_BYTES = 32;
const FIELD_DESCRIPTOR_BYTES = 32;
const HEADER_TERMINATOR = 0x0d;
const END_OF_FILE = 0x1a;
const SPACE = 0x20;

/** Most values repeat (types, symbols, authors), so each distinct one is encoded once. */
function createValueEncoder() {
  const encoder = new TextEncoder();
  const bytesByText = new Map();

  return function encodeValue(value, decimalCount) {
    const text =
      decimalCount === undefined ? String(value) : value.toFixed(decimalCount);
    if (!bytesByText.has(text)) bytesByText.set(text, encoder.encode(text));
    return bytesByText.get(text);
  };
}

function writeHeader(
  bytes,
  { columns, recordCount, headerBytes, recordBytes },
) {
  const view = new DataView(bytes.buffer);
  const today = new Date();
  bytes.set([
    DBASE_III,
    today.getFullYear() - 1900,
    today.getMonth() + 1,
    today.getDate(),
  ]);
  view.setUint32(4, recordCount, true);
  view.setUint16(8, headerBytes, true);
  view.setUint16(10, recordBytes, true);

  columns.forEach(({ name, decimalCount, widthBytes }, index) => {
    const offset = HEADER_BYTES + index * FIELD_DESCRIPTOR_BYTES;
    const fieldType = decimalCount === undefined ? "C" : "N";
    bytes.set(new TextEncoder().encode(name), offset);
    bytes[offset + 11] = fieldType.charCodeAt(0);
    bytes.set([widthBytes, decimalCount ?? 0], offset + 16);
  });
  bytes[headerBytes - 1] = HEADER_TERMINATOR;
}

/**
 * Writes a dBASE III table in UTF-8, with each column as wide as its longest value.
 *
 * @param {{ name: string, key?: string, decimalCount?: number }[]} fields A field with `decimalCount`
 *   is numeric. `key` is the record's property, when it differs from `name`.
 * @param {object[]} records
 * @returns {Promise<{ dbf: Uint8Array, truncatedValues: { row: number, field: string, text: string }[] }>}
 */
export async function writeDbf(fields, records, task) {
  const encodeValue = createValueEncoder();
  const columns = fields.map((field) => ({
    key: field.name,
    ...field,
    widthBytes: (field.decimalCount ?? 0) + 2,
  }));
  const truncatedValues = [];
  const rows = [];

  function encodeCell(value, column, row) {
    if (value === null) return null;

    let cell = encodeValue(value, column.decimalCount);
    if (cell.length > MAX_FIELD_BYTES) {
      truncatedValues.push({ row, field: column.name, text: value });
      cell = truncateFieldBytes(cell);
    }
    if (cell.length > column.widthBytes) column.widthBytes = cell.length;
    return cell;
  }
  await task.createSubtask(0, 0.7).forEach(records, (record, index) => {
    rows.push(
      columns.map((column) =>
        encodeCell(record[column.key], column, index + 1),
      ),
    );
  });

  const headerBytes =
    HEADER_BYTES + columns.length * FIELD_DESCRIPTOR_BYTES + 1;
  const recordBytes = columns.reduce(
    (sum, column) => sum + column.widthBytes,
    1,
  );
  const dbf = new Uint8Array(
    headerBytes + records.length * recordBytes + 1,
  ).fill(SPACE, headerBytes);
  writeHeader(dbf, {
    columns,
    recordCount: records.length,
    headerBytes,
    recordBytes,
  });
  dbf[dbf.length - 1] = END_OF_FILE;

  await task.createSubtask(0.7, 1).forEach(rows, (cells, rowIndex) => {
    let offset = headerBytes + rowIndex * recordBytes + 1;
    cells.forEach((cell, columnIndex) => {
      const { widthBytes, decimalCount } = columns[columnIndex];
      const isRightAligned = decimalCount !== undefined;
      if (cell)
        dbf.set(
          cell,
          isRightAligned ? offset + widthBytes - cell.length : offset,
        );
      offset += widthBytes;
    });
  });

  return { dbf, truncatedValues };
}
