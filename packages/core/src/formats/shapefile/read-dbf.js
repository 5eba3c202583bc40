import { ImportError } from "../import/import-error.js";
import { SPACE, VALUE_SEPARATOR } from "./dbf-layout.js";
import { readDbfHeader } from "./read-dbf-header.js";

// Decoding many records in one call is several times faster than a call for each value.
const BATCH_BYTES = 125_000;
const DELETED_RECORD_FLAG = 0x2a;
// GDAL fills a null number with asterisks.
const NULL_NUMBER_MARK = 0x2a;
const FOUR_SPACES = 0x20202020;
const DATE_DIGITS = /^[1-9]\d{7}$/;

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

function buildRecord(fields, emptyRecord, texts, firstIndex) {
  const record = { ...emptyRecord };
  for (let index = 0; index < fields.length; index++) {
    const text = texts[firstIndex + index];
    if (text) record[fields[index].name] = parseValue(text, fields[index]);
  }
  return record;
}

/** Returns a function that reads up to `batchSize` records, always through the same buffers. */
function createBatchReader(
  readInto,
  { recordBytes, fields, decoder },
  batchSize,
) {
  const bytes = new Uint8Array(batchSize * recordBytes);
  const source = { bytes, view: new DataView(bytes.buffer), fields };
  const values = new Uint8Array(batchSize * (recordBytes + fields.length));
  const emptyRecord = Object.fromEntries(
    fields.map(({ name }) => [name, null]),
  );

  return function readBatch(recordCount) {
    readInto(bytes.subarray(0, recordCount * recordBytes));
    let length = 0;
    for (let index = 0; index < recordCount; index++)
      length = copyValues(source, index * recordBytes, values, length);
    const texts = decoder
      .decode(values.subarray(0, length))
      .split(VALUE_SEPARATOR);

    return Array.from({ length: recordCount }, (_, index) =>
      bytes[index * recordBytes] === DELETED_RECORD_FLAG
        ? null
        : buildRecord(fields, emptyRecord, texts, index * fields.length),
    );
  };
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
  const readBatch = createBatchReader(readInto, header, batchSize);
  const batches = [];
  for (let index = 0; index < shapeCount; index += batchSize) {
    batches.push(readBatch(Math.min(batchSize, shapeCount - index)));
    await task.reportProgress(index / shapeCount);
  }
  return batches.flat();
}
