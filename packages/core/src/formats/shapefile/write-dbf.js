import { createChunkEncoder } from "../chunk-encoder.js";
import { encodeBatch, padBatch } from "./dbf-batch.js";
import {
  FIELD_DESCRIPTOR_BYTES,
  HEADER_BYTES,
  HEADER_TERMINATOR,
  RECORD_FLAG_BYTES,
} from "./dbf-layout.js";

const DBASE_III = 0x03;
const END_OF_FILE = 0x1a;
// Encoding many records in one call is several times faster than a call for each value.
const BATCH_RECORD_COUNT = 100;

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
    bytes.set(new TextEncoder().encode(name), offset);
    bytes[offset + 11] = fieldType.charCodeAt(0);
    bytes.set([widthBytes, decimalCount], offset + 16);
  });
  bytes[bytes.length - 1] = HEADER_TERMINATOR;
  return bytes;
}

function listTruncatedValues(batches) {
  return batches.flatMap(({ truncatedValues }, batchIndex) =>
    truncatedValues.map(({ recordIndex, field, text }) => ({
      row: batchIndex * BATCH_RECORD_COUNT + recordIndex + 1,
      field,
      text,
    })),
  );
}

/**
 * Creates a writer of a dBASE III table in UTF-8. Each column is as wide as its longest value.
 *
 * @param {{ name: string, decimalCount?: number }[]} fields A field with `decimalCount` is numeric.
 */
export function createDbfWriter(fields) {
  const columns = fields.map(({ name, decimalCount = 0 }) => ({
    name,
    decimalCount,
    widthBytes: decimalCount + 2,
  }));
  const encodeChunk = createChunkEncoder();
  const batches = [];
  const pendingRecords = [];
  let recordCount = 0;

  function flushRecords() {
    batches.push(encodeBatch(pendingRecords.splice(0), columns, encodeChunk));
  }

  /** @param {object} record One property for each field, in order. Null is an empty value. */
  function addRecord(record) {
    recordCount++;
    pendingRecords.push(record);
    if (pendingRecords.length === BATCH_RECORD_COUNT) flushRecords();
  }

  /** @returns {Promise<{ dbf: Uint8Array[], truncatedValues: { row: number, field: string, text: string }[] }>} */
  async function closeTable(task) {
    flushRecords();
    const recordBytes = columns.reduce(
      (sum, column) => sum + column.widthBytes,
      RECORD_FLAG_BYTES,
    );

    const dbf = [buildHeader(columns, { recordCount, recordBytes })];
    await task.forEach(batches, (batch) =>
      dbf.push(padBatch(batch, columns, recordBytes)),
    );
    dbf.push(Uint8Array.of(END_OF_FILE));
    return { dbf, truncatedValues: listTruncatedValues(batches) };
  }

  return { addRecord, closeTable };
}
