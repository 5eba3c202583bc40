const SENSITIVE_PATTERNS = [
  /\b[a-z]+:\/\/\S+/gi, // URLs: tile addresses, tickets and invite codes
  /[^\s@]+@[^\s@]+/g, // email addresses
  /\bBearer \S+/gi,
  /[\w-]{32,}/g, // tokens and identifiers
  /\b\d{1,2}[C-X] ?[A-Z]{2}[\d ]*\d/g, // MGRS references
  /-?\d[\d°′″'". ]{2,}\d/g, // degrees, eastings and northings
];

function scrubText(text) {
  if (!text) return text;
  return SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, "[redacted]"),
    text,
  );
}

/** Returns a Sentry event without positions, email addresses or tokens. */
export function scrubEvent(sentryEvent) {
  const { user, request, extra, breadcrumbs, ...scrubbedEvent } = sentryEvent;
  const exceptions = sentryEvent.exception?.values ?? [];

  return {
    ...scrubbedEvent,
    message: scrubText(sentryEvent.message),
    exception: {
      values: exceptions.map((exception) => ({
        ...exception,
        value: scrubText(exception.value),
      })),
    },
  };
}
