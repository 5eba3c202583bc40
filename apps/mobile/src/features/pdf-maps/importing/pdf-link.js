const LINK_IN_TEXT_PATTERN = /https?:\/\/\S.*/i;
const BARE_ADDRESS_PATTERN = /^[\w-]+(?:\.[\w-]+)+(?::\d+)?\/\S/;
const GOOGLE_DRIVE_PATTERN = /^https:\/\/drive\.google\.com\/file\/d\/([\w-]+)/;
const DROPBOX_PATTERN = /^(https:\/\/(?:www\.)?dropbox\.com\/.*[?&]dl=)0/;

/** Browsers accept these in a link, but Android's `java.net.URI` does not. */
const ILLEGAL_CHARACTER_PATTERN = /[\s"<>[\\\]^`{|}]|%(?![0-9a-f]{2})/gi;

/** These services' share links open a viewer page, not the file. */
function convertToDirectLink(url) {
  const driveMatch = GOOGLE_DRIVE_PATTERN.exec(url);
  if (driveMatch)
    return `https://drive.google.com/uc?export=download&id=${driveMatch[1]}`;
  return url.replace(DROPBOX_PATTERN, (match, prefix) => `${prefix}1`);
}

/** Returns the http(s) URL in typed or pasted text, or null. The scheme may be left out. */
export function parsePdfLink(text) {
  const trimmed = text.trim();
  const link = BARE_ADDRESS_PATTERN.test(trimmed)
    ? `https://${trimmed}`
    : LINK_IN_TEXT_PATTERN.exec(trimmed)?.[0];
  if (!link) return null;

  // Spaces belong to the link only when it goes on to name a PDF.
  const [url] =
    /^.*?\.pdf(?:[?#]\S*|(?=[.,;)>"']*(?:\s|$)))/i.exec(link) ??
    /^\S+/.exec(link);
  const normalizedUrl = url
    .replace(/^https?/i, (scheme) => scheme.toLowerCase())
    .replace(ILLEGAL_CHARACTER_PATTERN, encodeURIComponent);
  return convertToDirectLink(normalizedUrl);
}

/** Returns the last path segment of a URL, decoded where it can be. */
export function getLinkFileName(url) {
  const segment = url.split(/[?#]/)[0].split("/").at(-1);
  try {
    return decodeURIComponent(segment);
  } catch {
    return segment;
  }
}
