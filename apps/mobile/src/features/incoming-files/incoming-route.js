const FILE_URI_PATTERN = /^(?:file|content):\/\//i;
const FILE_PARAMETER_PATTERN = /^[0-9a-f]{1,4}(?:-[0-9a-f]{1,4})+$/;

/** Returns the route that receives a file. The URI is in hexadecimal, because the router decodes percent escapes twice. */
export function getIncomingFileRoute(uri) {
  const codeUnits = uri
    .split("")
    .map((character) => character.charCodeAt(0).toString(16));
  return `/open-file?file=${codeUnits.join("-")}`;
}

/** Returns the URI in the `file` parameter of that route, or null if it is malformed. */
export function decodeFileParameter(parameter) {
  if (!FILE_PARAMETER_PATTERN.test(parameter)) return null;
  return String.fromCharCode(
    ...parameter.split("-").map((hex) => parseInt(hex, 16)),
  );
}

/** expo-router's hook for incoming links. "Open with" delivers a file's URI, which is not a route. */
export function redirectSystemPath({ path }) {
  return FILE_URI_PATTERN.test(path) ? getIncomingFileRoute(path) : path;
}
