import { assertPdfSize, readGeoPdf } from "@flankline/core/geopdf";
import { omitImages } from "./omit-images.js";
import { readChunks } from "./source-reader.js";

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

  // The part that is never written takes no physical memory.
  const bytes = new SharedSliceArray(source.sizeBytes);
  let length = 0;
  for await (const part of omitImages(readChunks(source))) {
    bytes.set(part, length);
    length += part.length;
  }
  return readGeoPdf(bytes.subarray(0, length), { password: source.password });
}
