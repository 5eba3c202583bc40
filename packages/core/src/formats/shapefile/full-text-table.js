import Papa from "papaparse";
import { MAX_BYTES_PER_CODE_UNIT } from "../chunk-encoder.js";

/** A .dbf text field holds at most this many bytes. */
const MAX_FIELD_BYTES = 254;
/** Follows a layer's name, to name the file that holds the values that its .dbf file cannot. */
export const FULL_TEXT_SUFFIX = "-full-text.csv";

const ELLIPSIS = "…";
const ELLIPSIS_BYTES = 3;

const encoder = new TextEncoder();
const fieldBuffer = new Uint8Array(MAX_FIELD_BYTES);

const countFittingCodeUnits = (text, byteCount) =>
  encoder.encodeInto(text, fieldBuffer.subarray(0, byteCount)).read;

/** Returns `text` if it fits a field. Longer text is cut between characters and ends in an ellipsis. */
export function fitFieldText(text) {
  const isWithinLimit =
    text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_FIELD_BYTES ||
    countFittingCodeUnits(text, MAX_FIELD_BYTES) === text.length;
  if (isWithinLimit) return text;

  const length = countFittingCodeUnits(text, MAX_FIELD_BYTES - ELLIPSIS_BYTES);
  return text.slice(0, length) + ELLIPSIS;
}

/**
 * Creates a function that puts the full text back into a record. A value that no longer matches,
 * because the layer was edited or reordered in another program, is left as it is.
 *
 * @param {string} csv Rows of `row` (from 1), `field` and `text`.
 */
export function createFullTextRestorer(csv) {
  const entriesByRow = new Map();
  for (const entry of Papa.parse(csv, {
    header: true,
    delimiter: ",",
    skipEmptyLines: true,
  }).data) {
    entriesByRow.set(Number(entry.row), [
      ...(entriesByRow.get(Number(entry.row)) ?? []),
      entry,
    ]);
  }

  return function restoreFullText(record, row) {
    if (!entriesByRow.has(row)) return;

    for (const { field, text = "" } of entriesByRow.get(row)) {
      const value = record[field];
      if (typeof value !== "string" || !value.endsWith(ELLIPSIS)) continue;

      // `writeCsv` puts an apostrophe before text that a spreadsheet would run as a formula.
      const fullText = [text, text.slice(1)].find((candidate) =>
        candidate.startsWith(value.slice(0, -1)),
      );
      record[field] = fullText ?? value;
    }
  };
}
