import { ImportError } from "../import/import-error.js";
import { SPACE, VALUE_SEPARATOR } from "./dbf-layout.js";
import { readDbfHeader } from "./read-dbf-header.js";

// Decoding many records in one call is several times faster than a call for each value.
const BATCH_BYTES = 125_000;
const DELETED_RECORD_FLAG = 0x2a;
const FOUR_SPACES = 0x20202020;
const DATE_DIGITS = /^[1-9]\d{7}$/;

function parseValue(text, { isNumeric, isDate }) {
  if (!text) return null;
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

function areBytesEqual(view, offset, otherOffset, byteCount) {
  let index = 0;
  for (; index + 4 <= byteCount; index += 4) {
    if (
      view.getInt32(offset + index, true) !==
      view.getInt32(otherOffset + index, true)
    )
      return false;
  }
  for (; index < byteCount; index++) {
    if (view.getUint8(offset + index) !== view.getUint8(otherOffset + index))
      return false;
  }
  return true;
}

/**
 * Flags the values of a record that differ from the previous record's, and copies only those to
 * `batch.values`, each followed by 0. Returns where they end.
 */
function copyChangedValues(batch, recordIndex, valuesOffset) {
  const { bytes, view, fields, recordBytes, values, changeFlags } = batch;
  let length = valuesOffset;

  for (let index = 0; index < fields.length; index++) {
    const { recordOffset, widthBytes } = fields[index];
    let start = recordIndex * recordBytes + recordOffset;
    const isChanged =
      recordIndex === 0 ||
      !areBytesEqual(view, start, start - recordBytes, widthBytes);
    changeFlags[recordIndex * fields.length + index] = isChanged ? 1 : 0;
    if (!isChanged) continue;

    const end = findValueEnd(view, start, start + widthBytes);
    while (start < end && bytes[start] !== 0) values[length++] = bytes[start++];
    values[length++] = 0;
  }
  return length;
}

/** Updates `record` with the changed values of the one at `recordIndex`, and returns the next index in `texts`. */
function applyChangedValues(
  { fields, changeFlags, record },
  recordIndex,
  texts,
  firstTextIndex,
) {
  let textIndex = firstTextIndex;

  for (let index = 0; index < fields.length; index++) {
    if (!changeFlags[recordIndex * fields.length + index]) continue;
    record[fields[index].name] = parseValue(texts[textIndex++], fields[index]);
  }
  return textIndex;
}

/** Creates the buffers for `batchSize` records, which every batch of a table reuses. */
function createBatch({ recordBytes, fields, decoder }, batchSize) {
  const bytes = new Uint8Array(batchSize * recordBytes);
  return {
    recordBytes,
    fields,
    decoder,
    bytes,
    view: new DataView(bytes.buffer),
    values: new Uint8Array(batchSize * (recordBytes + fields.length)),
    changeFlags: new Uint8Array(batchSize * fields.length),
    record: Object.fromEntries(fields.map(({ name }) => [name, null])),
  };
}

function parseBatch(batch, recordCount) {
  let length = 0;
  for (let index = 0; index < recordCount; index++)
    length = copyChangedValues(batch, index, length);
  const texts = batch.decoder
    .decode(batch.values.subarray(0, length))
    .split(VALUE_SEPARATOR);

  const records = [];
  for (let index = 0, textIndex = 0; index < recordCount; index++) {
    textIndex = applyChangedValues(batch, index, texts, textIndex);
    const isDeleted =
      batch.bytes[index * batch.recordBytes] === DELETED_RECORD_FLAG;
    records.push(isDeleted ? null : { ...batch.record });
  }
  return records;
}

/**
 * Reads a dBASE table as a stream, because its padding makes it the largest file of most layers.
 *
 * @param {(target: Uint8Array) => Uint8Array} readInto Fills `target` with the file's next bytes.
 * @param {{ codePage: string, shapeCount: number, task: import("../../tasks/create-task.js").Task }} options
 * @returns {Promise<(object | null)[]>} A record for each shape. A deleted record is null.
 */
export async function readDbf(readInto, { codePage, shapeCount, task }) {
  const header = readDbfHeader(readInto, codePage);
  if (header.recordCount !== shapeCount) {
    throw new ImportError(
      "damaged",
      `.dbf has ${header.recordCount} records, but .shp has ${shapeCount}`,
    );
  }

  const batchSize = Math.ceil(
    BATCH_BYTES / (header.recordBytes + header.fields.length),
  );
  const batch = createBatch(header, batchSize);
  const batches = [];
  for (let index = 0; index < shapeCount; index += batchSize) {
    const recordCount = Math.min(batchSize, shapeCount - index);
    readInto(batch.bytes.subarray(0, recordCount * header.recordBytes));
    batches.push(parseBatch(batch, recordCount));
    await task.reportProgress(index / shapeCount);
  }
  return batches.flat();
}
