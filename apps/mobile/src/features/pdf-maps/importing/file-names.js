// A file name is limited to 255 bytes, and a character takes up to four.
const MAX_STEM_LENGTH = 60;
const DEFAULT_STEM = "map";

const removeExtension = (fileName) => fileName.replace(/\.pdf$/i, "");

/** Returns a name ending in ".pdf" that is a single, visible path segment on both platforms. */
export function sanitizeFileName(fileName) {
  const characters = [...removeExtension(fileName)].map((character) =>
    character < " " || '/\\:*?"<>|%#'.includes(character) ? " " : character,
  );
  const stem = characters
    .slice(0, MAX_STEM_LENGTH)
    .join("")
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
