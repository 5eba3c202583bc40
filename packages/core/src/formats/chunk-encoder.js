/** UTF-8 needs at most this many bytes for one UTF-16 code unit. */
export const MAX_BYTES_PER_CODE_UNIT = 3;

/**
 * Creates a function that encodes text as UTF-8. `TextEncoder.encode` reads its text twice, first to
 * measure it. Encoding into a reused buffer reads it once.
 */
export function createChunkEncoder() {
  const encoder = new TextEncoder();
  let buffer = new Uint8Array();

  return function encodeChunk(text) {
    const maxBytes = text.length * MAX_BYTES_PER_CODE_UNIT;
    if (buffer.length < maxBytes) buffer = new Uint8Array(maxBytes);
    return buffer.slice(0, encoder.encodeInto(text, buffer).written);
  };
}
