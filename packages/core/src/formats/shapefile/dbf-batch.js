import { RECORD_FLAG_BYTES, SPACE, VALUE_SEPARATOR } from "./dbf-layout.js";
import { fitFieldText } from "./full-text-table.js";

/**
 * @typedef {{ name: string, decimalCount: number, widthBytes: number }} Column
 *
 * @typedef {object} Batch Records that are encoded, but not yet padded to their columns' final widths.
 * @property {Uint8Array} bytes Each value that is not empty, followed by `VALUE_SEPARATOR`.
 * @property {Uint8Array} sizes The byte count of each cell, record by record.
 * @property {{ recordIndex: number, field: string, text: string }[]} truncatedValues
 */

function formatValue(value, decimalCount) {
  if (decimalCount) return value.toFixed(decimalCount);
  return value.includes(VALUE_SEPARATOR)
    ? value.replaceAll(VALUE_SEPARATOR, "")
    : value;
}

/** Returns the text of each cell that is not empty, and the size of every cell in UTF-16 code units. */
function formatCells(records, columns) {
  const sizes = new Uint8Array(records.length * columns.length);
  const texts = new Array(sizes.length);
  const truncatedValues = [];
  let textCount = 0;

  for (let recordIndex = 0; recordIndex < records.length; recordIndex++) {
    const record = records[recordIndex];
    let columnIndex = -1;

    // `for...in` reads a property faster than a lookup by its column's key.
    for (const key in record) {
      columnIndex++;
      if (record[key] === null) continue;

      const { name, decimalCount } = columns[columnIndex];
      const text = formatValue(record[key], decimalCount);
      const cellText = fitFieldText(text);
      if (cellText !== text)
        truncatedValues.push({ recordIndex, field: name, text });
      if (cellText !== "") texts[textCount++] = cellText;
      sizes[recordIndex * columns.length + columnIndex] = cellText.length;
    }
  }

  // One more element, which is unset, puts a separator after the last value.
  texts.length = textCount + 1;
  return { texts, sizes, truncatedValues };
}

/** Converts `sizes` from code units to bytes, which are never fewer, and widens `columns` to fit. */
function measureCells(bytes, sizes, columns) {
  for (let index = 0, start = 0; index < sizes.length; index++) {
    let byteCount = sizes[index];
    if (byteCount === 0) continue;
    while (bytes[start + byteCount] !== 0) byteCount++;

    const column = columns[index % columns.length];
    if (byteCount > column.widthBytes) column.widthBytes = byteCount;
    sizes[index] = byteCount;
    start += byteCount + 1;
  }
}

/**
 * Encodes `records`, and widens `columns` to fit them.
 *
 * @param {object[]} records Each has one property for each column, in order.
 * @param {Column[]} columns
 * @param {(text: string) => Uint8Array} encodeChunk
 * @returns {Batch}
 */
export function encodeBatch(records, columns, encodeChunk) {
  const { texts, sizes, truncatedValues } = formatCells(records, columns);
  const bytes = encodeChunk(texts.join(VALUE_SEPARATOR));

  measureCells(bytes, sizes, columns);
  return { bytes, sizes, truncatedValues };
}

/** Copies the values at `valuesOffset` of `buffer` into the records before them. Numbers align right. */
function copyCells(buffer, valuesOffset, sizes, columns) {
  let start = valuesOffset;

  for (let index = 0, offset = 0; index < sizes.length; index++) {
    const columnIndex = index % columns.length;
    if (columnIndex === 0) offset += RECORD_FLAG_BYTES;

    const { decimalCount, widthBytes } = columns[columnIndex];
    const byteCount = sizes[index];
    const paddingBytes = decimalCount ? widthBytes - byteCount : 0;
    if (byteCount > 0) {
      buffer.copyWithin(offset + paddingBytes, start, start + byteCount);
      start += byteCount + 1;
    }
    offset += widthBytes;
  }
}

/**
 * Returns the fixed-width records of a batch.
 *
 * @param {Batch} batch
 * @param {Column[]} columns
 * @param {number} recordBytes
 */
export function padBatch({ bytes, sizes }, columns, recordBytes) {
  // Values and records share a buffer, because `copyWithin` needs no view for each cell.
  const valuesOffset = (sizes.length / columns.length) * recordBytes;
  const buffer = new Uint8Array(valuesOffset + bytes.length);
  // A space pads each field, and is also the flag of a record that is not deleted.
  buffer.fill(SPACE, 0, valuesOffset).set(bytes, valuesOffset);

  copyCells(buffer, valuesOffset, sizes, columns);
  return buffer.subarray(0, valuesOffset);
}
