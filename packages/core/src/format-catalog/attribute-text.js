import { MAX_NAME_LENGTH } from "../sync/index.js";

// XML cannot hold control characters, and PostgreSQL stores neither NUL nor an unpaired surrogate.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTER = /[\x00-\x08\x0E-\x1F\uD800-\uDFFF]/gu;
// Without the "u" flag the search is several times faster, and most text has no match.
const CONTROL_OR_SURROGATE = /[^\n -\uD7FF\uE000-\uFFFF]/;

/** Returns an attribute value as trimmed text with LF line endings. Objects and null give "". */
export function formatAttribute(value) {
  if (value === undefined || typeof value === "object") return "";

  const text = String(value);
  if (!CONTROL_OR_SURROGATE.test(text)) return text.trim();
  return text.replace(UNSTORABLE_CHARACTER, "").replace(/\r\n?/g, "\n").trim();
}

/** Shortens text to `maxLength` UTF-16 code units, ending with an ellipsis, without splitting a character. */
export function shortenText(text, maxLength) {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(UNSTORABLE_CHARACTER, "")}…`;
}

/** Converts any attribute value to an item name. */
export function formatItemName(value) {
  return shortenText(
    formatAttribute(value).replace(/[\n\t]\s*/g, " "),
    MAX_NAME_LENGTH,
  );
}
