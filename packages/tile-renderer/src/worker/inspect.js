import { assertPdfSize, readGeoPdf } from "@flankline/core/geopdf";
import { createSourceReader } from "./source-reader.js";

/** Runs `readGeoPdf`, which is too slow for the app's JavaScript engine. */
export function inspect({ source }) {
  assertPdfSize(source.sizeBytes);

  const bytes = new Uint8Array(source.sizeBytes);
  createSourceReader(source)(0, bytes);
  return readGeoPdf(bytes);
}
