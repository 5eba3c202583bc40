// Both platforms limit a file name to 255 bytes.
const MAX_STEM_SIZE_BYTES = 200;
const DEFAULT_STEM = "map";

const removeExtension = (fileName) => fileName.replace(/\.pdf$/i, "");

function truncateStem(characters) {
  const encoder = new TextEncoder();
  let stem = "";
  for (const character of characters) {
    if (encoder.encode(stem + character).length > MAX_STEM_SIZE_BYTES) break;
    stem += character;
  }
  return stem;
}

/** Returns a name ending in ".pdf" that is a single, visible path segment on both platforms. */
export function sanitizeFileName(fileName) {
  const characters = [...removeExtension(fileName)].map((character) =>
    character < " " || '/\\:*?"<>|%#'.includes(character) ? " " : character,
  );
  const stem = truncateStem(characters)
    .replace(/^[.\s]+/, "")
    .trimEnd();
  return `${stem || DEFAULT_STEM}.pdf`;
}

/**
 * Suggests a map's name: "kestrel-ridge-operations.pdf" gives "Kestrel ridge operations". The PDF's
 * own title is often its template's, so it is used only when it has the same words.
 */
export function suggestMapName(fileName, title) {
  const words =
    removeExtension(fileName)
      .replace(/[_\s]+|(?<!\d)-|-(?!\d)/g, " ")
      .replace(/ +/g, " ")
      .trim() || DEFAULT_STEM;
  if (title?.toLowerCase() === words.toLowerCase()) return title;
  return words[0].toUpperCase() + words.slice(1);
}
