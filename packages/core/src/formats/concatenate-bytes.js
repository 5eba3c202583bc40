/** Returns the total length of byte arrays. */
export function countBytes(chunks) {
  return chunks.reduce((length, chunk) => length + chunk.length, 0);
}

/** Joins byte arrays into one. */
export function concatenateBytes(chunks) {
  const bytes = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
