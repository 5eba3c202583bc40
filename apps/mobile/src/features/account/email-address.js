/** Input props for an email address. */
export const EMAIL_INPUT_PROPS = {
  inputMode: "email",
  autoCapitalize: "none",
  autoCorrect: false,
  maxLength: 254,
};

/** Returns the address in typed or pasted text, such as "Ann <Ann@example.org> ", or null if there is not exactly one. */
export function parseEmailAddress(text) {
  const addressText = text.match(/^[^<@]*<([^<>]*)>\s*$/)?.[1] ?? text;
  const address = addressText
    .trim()
    .toLowerCase()
    .replace(/^mailto:|[.,;]$/g, "");
  return /^[^\s<>,;@]+@[^\s<>,;@]+\.[a-z]{2,}$/.test(address) ? address : null;
}
