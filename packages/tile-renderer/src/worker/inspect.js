import { assertPdfSize, readGeoPdf } from "@flankline/core/geopdf";
import { readWholeSource } from "./source-reader.js";

/** The parser slices out every stream. As in Node's Buffer, a slice is a view, so the file is held once. */
class SharedSliceArray extends Uint8Array {
  slice(start, end) {
    return new Uint8Array(this.buffer, this.byteOffset, this.length).subarray(
      start,
      end,
    );
  }
}

/** Runs `readGeoPdf`, which is too slow for the app's JavaScript engine. */
export async function inspectPdf({ source }) {
  assertPdfSize(source.sizeBytes);

  const bytes = new SharedSliceArray(source.sizeBytes);
  await readWholeSource(source, bytes);
  return readGeoPdf(bytes, { password: source.password });
}
