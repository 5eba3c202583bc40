/**
 * Identifies an image by its signature. The declared type is not trusted.
 *
 * @param {Buffer} bytes
 * @returns {string | undefined} The media type, if it is JPEG, PNG or WebP.
 */
export function detectImageType(bytes) {
  const header = bytes.toString("latin1", 0, 12);

  if (header.startsWith("\xFF\xD8\xFF")) return "image/jpeg";
  if (header.startsWith("\x89PNG\r\n\x1A\n")) return "image/png";
  if (header.startsWith("RIFF") && header.startsWith("WEBP", 8))
    return "image/webp";
  return undefined;
}
