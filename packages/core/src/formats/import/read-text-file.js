import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import { findRootTagName } from "../xml/stream-xml-elements.js";
import { ImportError } from "./import-error.js";
import { readGeoJson } from "./read-geojson.js";
import { readGpx } from "./read-gpx.js";
import { readKml } from "./read-kml.js";

const READERS = { kml: readKml, gpx: readGpx, geojson: readGeoJson };
const XML_DECLARATION_MAX_BYTES = 200;
// A declaration that can be read as ASCII is not UTF-16, whatever it says.
const DECLARED_ENCODING =
  /^\s*<\?xml[^>]*encoding\s*=\s*["'](?!utf-16)([\w-]+)/i;

/** A byte-order mark overrides the XML declaration, and UTF-8 is the default. */
function decodeText(bytes) {
  const declaration = String.fromCharCode(
    ...bytes.subarray(0, XML_DECLARATION_MAX_BYTES),
  );
  const label = DECLARED_ENCODING.exec(declaration)?.[1] ?? "utf-8";
  const encoding = normalizeEncoding(label);
  if (!encoding)
    throw new ImportError("unknown_encoding", `encoding is unknown: ${label}`, {
      encoding: label,
    });

  return legacyHookDecode(bytes, encoding).trim();
}

function detectFormat(text) {
  if (text === "") throw new ImportError("empty_file", "file has no content");
  if (text[0] === "{" || text[0] === "[") return "geojson";

  const rootTagName = text[0] === "<" ? findRootTagName(text) : undefined;
  if (rootTagName === "kml" || rootTagName === "gpx") return rootTagName;
  throw new ImportError(
    "unsupported_format",
    "content must be KML, GPX, GeoJSON or ZIP",
  );
}

/** Reads KML, GPX or GeoJSON, which it tells apart by content. */
export async function readTextFile(bytes, options) {
  const text = decodeText(bytes);
  const format = detectFormat(text);
  await options.task.reportProgress(0);

  return {
    format,
    crsName: "WGS 84",
    warnings: [],
    ...(await READERS[format](text, options)),
  };
}
