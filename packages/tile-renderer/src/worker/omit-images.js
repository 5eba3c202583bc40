/** The start of an image object, from its `obj` keyword. Neither run may pass into another object or a stream. */
const IMAGE_START_PATTERN =
  /\bobj\s*<<(?:(?!obj|stream).){0,2000}?\/Subtype\s*\/Image\b(?:(?!obj|stream).){0,2000}stream/gs;
const IMAGE_END_PATTERN = /endstream/g;
const NULL_OBJECT = new TextEncoder().encode("obj null ");

/** The end of a chunk is searched again with the next, since a match can span both. */
const OVERLAP_BYTES = 5000;

/** Decodes each byte as one character, so that an index in the text is an offset in the bytes. */
const singleByteDecoder = new TextDecoder("latin1");

function concatenateBytes(first, second) {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

/**
 * Yields the bytes of a PDF with each image object replaced by null. Images are nearly all of a
 * large map, and hold no georeferencing. The cross-reference offsets become wrong, which pdf-lib
 * does not notice, because it parses the objects in sequence.
 *
 * @param {AsyncIterable<Uint8Array> | Iterable<Uint8Array>} chunks
 */
export async function* omitImages(chunks) {
  let overlap = new Uint8Array(0);
  let isInImage = false;

  function findBoundary(text, offset) {
    const pattern = isInImage ? IMAGE_END_PATTERN : IMAGE_START_PATTERN;
    pattern.lastIndex = offset;
    return pattern.exec(text);
  }

  for await (const chunk of chunks) {
    const bytes = concatenateBytes(overlap, chunk);
    const text = singleByteDecoder.decode(bytes);
    let offset = 0;

    for (let match; (match = findBoundary(text, offset));) {
      if (!isInImage) yield* [bytes.subarray(offset, match.index), NULL_OBJECT];
      offset = match.index + match[0].length;
      isInImage = !isInImage;
    }

    const overlapOffset = Math.max(offset, bytes.length - OVERLAP_BYTES);
    if (!isInImage) yield bytes.subarray(offset, overlapOffset);
    overlap = bytes.subarray(overlapOffset);
  }
  yield overlap;
}
