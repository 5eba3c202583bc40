import Papa from "papaparse";

// Without a byte-order mark, Excel reads UTF-8 as the system's code page.
const BYTE_ORDER_MARK = "\uFEFF";
const FORMULA_START = /^[=+\-@\t\r]/;

/** Writes objects as CSV. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function writeCsv(rows) {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
}
