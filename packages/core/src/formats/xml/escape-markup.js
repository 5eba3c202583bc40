const REPLACEMENTS = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" };

// XML 1.0 cannot represent most control characters, even as references, so they are removed.
// eslint-disable-next-line no-control-regex
const SPECIAL_CHARACTER = /[&<>"\x00-\x08\x0B\x0C\x0E-\x1F\uFFFE\uFFFF]/g;

const getReplacement = (character) => REPLACEMENTS[character] ?? "";

/** Escapes a value for XML or HTML text, or for a double-quoted attribute. */
export function escapeMarkup(value) {
  const text = String(value);
  return text.search(SPECIAL_CHARACTER) === -1
    ? text
    : text.replace(SPECIAL_CHARACTER, getReplacement);
}
