const FILE_URI_PATTERN = /^(?:file|content):\/\//i;

// The router percent-decodes a parameter more than once, which would change a content URI.
const encodeParameter = (uri) =>
  Array.from(uri, (character) => character.codePointAt(0).toString(16)).join(
    "-",
  );

/** Returns the file URI in a parameter made by `redirectSystemPath`, or null if it holds none. */
export function decodeFileParameter(parameter) {
  const codePoints = String(parameter).match(/[0-9a-f]{1,5}/g) ?? [];
  const uri = codePoints
    .map((hex) => String.fromCodePoint(parseInt(hex, 16)))
    .join("");
  return FILE_URI_PATTERN.test(uri) ? uri : null;
}

/** expo-router's hook for incoming links. "Open with" delivers a file's URI, which is not a route. */
export function redirectSystemPath({ path }) {
  return FILE_URI_PATTERN.test(path)
    ? `/open-file?file=${encodeParameter(path)}`
    : path;
}
