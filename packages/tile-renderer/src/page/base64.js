/** Decodes base64 text to bytes. */
export function decodeBase64(base64) {
  // From Chrome 140 and Safari 18.2.
  if (Uint8Array.fromBase64) return Uint8Array.fromBase64(base64);

  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++)
    bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}
