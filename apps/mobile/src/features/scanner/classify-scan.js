import { parseCoordinateQuery } from "@flankline/core/coordinates";

// Any host is accepted, because only the code is used, and only with the app's own server.
const INVITE_LINK =
  /^(?:https?:\/\/[^\s?#]+\/join\/|flankline:\/\/join\?code=)([2-9A-HJKMNP-Z]{8})\/?$/;
const WEB_LINK = /^(?:https?:\/\/|www\.)\S+$/i;
const POSITION_LABELS =
  "geo|gr|grid|mgrs|usng|utm|gps|pos|position|loc|location|coords?|lat|latitude|lon|lng|long|longitude";
const OTHER_SCHEME = new RegExp(
  `^(?!(?:${POSITION_LABELS}):)[a-z][a-z\\d+.-]+:\\S`,
  "i",
);

function readWebLink(text) {
  if (!WEB_LINK.test(text)) return null;

  const address = /^www\./i.test(text) ? `https://${text}` : text;
  if (!URL.canParse(address)) return null;

  // The parsed URL is the one opened, so the host shown is the host reached, whatever precedes an "@".
  const { href, hostname, pathname, protocol, search } = new URL(address);
  return {
    kind: "link",
    url: href,
    // Expo's URL does not convert to Punycode, so a look-alike letter would pass unnoticed.
    host: hostname.replace(/\P{ASCII}/gu, encodeURIComponent),
    isSecure: protocol === "https:",
    isPdf: /\.pdf$/i.test(pathname) || /\.pdf(?:&|$)/i.test(search),
  };
}

/**
 * Decides what a scanned code's text is. A mistyped position counts as one, so that search explains it.
 *
 * @param {string} scannedText
 * @param {{ lat: number, lon: number }} reference Where a short grid reference would be resolved.
 * @returns {{ kind: "invite", code: string } | { kind: "position" | "text", text: string } |
 *   { kind: "link", url: string, host: string, isSecure: boolean, isPdf: boolean }}
 */
export function classifyScan(scannedText, reference) {
  const text = scannedText.trim();
  const inviteCode = INVITE_LINK.exec(text)?.[1];
  if (inviteCode) return { kind: "invite", code: inviteCode };

  const { status, reason } = parseCoordinateQuery(text, { reference });
  const link = readWebLink(text);
  if (link && (link.isPdf || status === "invalid")) return link;

  const hasNoPosition = [
    "no_coordinate",
    "link_without_coordinates",
    "input_too_long",
  ].includes(reason);
  if (!link && (hasNoPosition || OTHER_SCHEME.test(text)))
    return { kind: "text", text };
  return { kind: "position", text: text.replace(/\s+/g, " ") };
}
