// Outlook wraps addresses in apostrophes, which are valid inside one but never start it.
const EMAIL_PATTERN =
  /[^\s<>()[\],;:"@'][^\s<>()[\],;:"@]*@[^\s<>(),;:"@]+\.[a-z]{2,}(?!\.?\w)/gi;

/**
 * Reads addresses as they are typed, or pasted from a spreadsheet or a mail header.
 *
 * @returns {{ emails: string[], invalidEntry: string | null }} `invalidEntry` is the first line or word that is no address.
 */
export function parseEmailList(text) {
  const emails = [...new Set(text.toLowerCase().match(EMAIL_PATTERN))];
  const lineWithoutEmail = text
    .split("\n")
    .find((line) => line.trim() && !line.includes("@"));
  const malformedEmail = text
    .replace(EMAIL_PATTERN, " ")
    .match(/[^\s,;]*@[^\s,;]*/)?.[0];

  return {
    emails,
    invalidEntry: malformedEmail ?? lineWithoutEmail?.trim() ?? null,
  };
}
