import { DateTime } from "luxon";

/** Returns trimmed text, or null when the value is missing or blank. */
export function readText(value) {
  return String(value ?? "").trim() || null;
}

/** Returns a number, or null for a missing or blank value, which `Number` would turn into 0. */
export function readNumber(value) {
  const number = Number.parseFloat(value);
  return Number.isFinite(number) ? number : null;
}

/** Returns a quantity such as "1,200 ha", or null: providers mark a missing one with -1 or -999. */
export function readQuantity(value) {
  const number = readNumber(String(value).replaceAll(",", ""));
  return number !== null && number >= 0 ? number : null;
}

/** Returns the epoch milliseconds of a timestamp that carries its own offset, or null. */
export function readTimestamp(text) {
  const timeMs = Date.parse(text);
  return Number.isNaN(timeMs) ? null : timeMs;
}

/** Returns the epoch milliseconds of `text`, a time in `zone` with a Luxon `format`, or null. */
export function readZonedTime(text, format, zone) {
  const time = DateTime.fromFormat(text ?? "", format, {
    zone,
    locale: "en-US",
  });
  return time.isValid ? time.toMillis() : null;
}

/** Splits "KEY: value" pairs, separated by line breaks or `<br />`, into an object. */
export function readLabelledLines(text) {
  const matches = text
    .split(/<br\s*\/?>|[\r\n]+/)
    .map((line) => line.match(/^([^:]+):(.*)$/))
    .filter(Boolean);
  return Object.fromEntries(
    matches.map(([, label, value]) => [label.trim(), value.trim()]),
  );
}

/** Returns the items of a parsed RSS document. */
export function readRssItems(document) {
  if (!document.rss?.channel) {
    throw new TypeError("response body has no RSS channel");
  }
  return document.rss.channel.item ?? [];
}

/** Converts "GRASS AND BUSH FIRE" or "Bush Fire" to sentence case. */
export function readSentenceCase(value) {
  const text = readText(value);
  return text && text[0].toUpperCase() + text.slice(1).toLowerCase();
}
