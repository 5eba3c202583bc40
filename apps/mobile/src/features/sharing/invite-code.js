import { CODE_LENGTH } from "../../ui/index.js";

const LINK_PATTERN = /join(?:\/|\?code=)(\w{8})/i;
// The lookahead finds overlapping pairs, as in "here K7RD 4MXP".
const CODE_PATTERN = /\b(?=([2-9A-HJKMNP-Z]{4}[\s-]*[2-9A-HJKMNP-Z]{4})\b)/gi;
const AMBIGUOUS_CHARACTER_PATTERN = /[0O1IL]/;

/** Two words of a sentence can fit the code's alphabet, but they have fewer capitals and digits. */
const scoreCandidate = (text) => text.replace(/[^A-Z\d]/g, "").length;

function findCode(text) {
  const candidates = Array.from(
    text.matchAll(CODE_PATTERN),
    (match) => match[1],
  );
  candidates.sort(
    (first, second) => scoreCandidate(second) - scoreCandidate(first),
  );
  return text.match(LINK_PATTERN)?.[1] ?? candidates[0];
}

/**
 * Returns the code, or as much of it as is typed, from a field's `text`. A pasted code, link or
 * message replaces the `previousCode` that it was appended to.
 */
export function parseInviteCode(text, previousCode = "") {
  const addedText = text.startsWith(previousCode)
    ? text.slice(previousCode.length)
    : text;

  return (findCode(addedText) ?? text)
    .toUpperCase()
    .replace(/[^A-Z\d]/g, "")
    .slice(0, CODE_LENGTH);
}

/** Tests whether `code` has a character that the server never issues, so it was misread. */
export const hasAmbiguousCharacter = (code) =>
  AMBIGUOUS_CHARACTER_PATTERN.test(code);
