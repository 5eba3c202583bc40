import { TextDecoder } from "@exodus/bytes/encoding.js";
import { ImportError } from "../import/import-error.js";
import { resolveDbfEncoding } from "./dbf-encoding.js";
import {
  FIELD_DESCRIPTOR_BYTES,
  HEADER_BYTES,
  HEADER_TERMINATOR,
  RECORD_FLAG_BYTES,
} from "./dbf-layout.js";

const FIELD_NAME_BYTES = 11;
const LANGUAGE_DRIVER_OFFSET = 29;

/** Names that were cut to ten characters can repeat. A repeated name gets its field's number. */
function reserveFieldName(name, fieldNumber, usedNames) {
  let uniqueName = name;
  while (usedNames.has(uniqueName)) uniqueName += `_${fieldNumber}`;

  usedNames.add(uniqueName);
  return uniqueName;
}

function readFields(bytes, decoder) {
  const fields = [];
  const usedNames = new Set();
  let recordOffset = RECORD_FLAG_BYTES;

  for (
    let offset = 0;
    offset + FIELD_DESCRIPTOR_BYTES <= bytes.length;
    offset += FIELD_DESCRIPTOR_BYTES
  ) {
    if (bytes[offset] === HEADER_TERMINATOR) break;

    const [name] = decoder
      .decode(bytes.subarray(offset, offset + FIELD_NAME_BYTES))
      .split("\0");
    const type = String.fromCharCode(bytes[offset + 11]);
    const widthBytes = bytes[offset + 16];
    fields.push({
      name: reserveFieldName(name.trim(), fields.length + 1, usedNames),
      isNumeric: type === "N" || type === "F",
      isDate: type === "D",
      recordOffset,
      widthBytes,
    });
    recordOffset += widthBytes;
  }
  return fields;
}

/**
 * Reads a dBASE table up to its first record.
 *
 * @param {(target: Uint8Array) => Uint8Array} readInto Fills `target` with the file's next bytes.
 * @param {string} codePage The content of the .cpg file, or "".
 */
export function readDbfHeader(readInto, codePage) {
  const view = new DataView(readInto(new Uint8Array(HEADER_BYTES)).buffer);
  const recordCount = view.getUint32(4, true);
  const headerBytes = view.getUint16(8, true);
  const recordBytes = view.getUint16(10, true);
  if (headerBytes < HEADER_BYTES)
    throw new ImportError(
      "damaged",
      `.dbf header must have at least ${HEADER_BYTES} bytes, got ${headerBytes}`,
    );

  const decoder = new TextDecoder(
    resolveDbfEncoding(codePage, view.getUint8(LANGUAGE_DRIVER_OFFSET)),
    { ignoreBOM: true },
  );
  const descriptors = readInto(new Uint8Array(headerBytes - HEADER_BYTES));
  const fields = readFields(descriptors, decoder);
  const fieldBytes = fields.reduce((sum, field) => sum + field.widthBytes, 0);
  if (RECORD_FLAG_BYTES + fieldBytes > recordBytes)
    throw new ImportError(
      "damaged",
      `.dbf fields exceed the record length of ${recordBytes} bytes`,
    );

  return { recordCount, recordBytes, fields, decoder };
}
