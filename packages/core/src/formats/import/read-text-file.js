import {
  getBOMEncoding,
  normalizeEncoding,
  TextDecoder,
} from "@exodus/bytes/encoding.js";
import { findRootTagName } from "../xml/stream-xml-elements.js";
import { ImportError } from "./import-error.js";
import { readGeoJson } from "./read-geojson.js";
import { readGpx } from "./read-gpx.js";
import { readKml } from "./read-kml.js";

const READERS = { kml: readKml, gpx: readGpx, geojson: readGeoJson };
// Google Earth also opens a file that lacks the <kml> element.
const KML_ROOT_TAGS = ["kml", "Document", "Folder", "Placemark"];
const CHUNK_BYTES = 262_144;
const XML_DECLARATION_MAX_BYTES = 200;
// A declaration that can be read as ASCII is not UTF-16, whatever it says.
const DECLARED_ENCODING =
  /^\s*<\?xml[^>]*encoding\s*=\s*["'](?!utf-16)([\w-]+)/i;

/** A byte-order mark overrides the XML declaration, and UTF-8 is the default. */
function getEncoding(bytes) {
  const declaration = String.fromCharCode(
    ...bytes.subarray(0, XML_DECLARATION_MAX_BYTES),
  );
  const label = DECLARED_ENCODING.exec(declaration)?.[1] ?? "utf-8";
  const encoding = getBOMEncoding(bytes) ?? normalizeEncoding(label);
  if (!encoding)
    throw new ImportError("unknown_encoding", `encoding is unknown: ${label}`, {
      encoding: label,
    });

  return encoding;
}

/** Hermes has no native decoder, so a large file is decoded in chunks between which the task can yield. */
async function decodeText(bytes, task) {
  const decoder = new TextDecoder(getEncoding(bytes));
  const texts = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    texts.push(
      decoder.decode(bytes.subarray(start, start + CHUNK_BYTES), {
        stream: true,
      }),
    );
    await task.reportProgress(0);
  }
  return [...texts, decoder.decode()].join("").trim();
}

function detectFormat(text) {
  if (text === "") throw new ImportError("empty_file", "file has no content");
  if (text[0] === "{" || text[0] === "[") return "geojson";

  const rootTagName = text[0] === "<" ? findRootTagName(text) : undefined;
  if (rootTagName === "gpx") return "gpx";
  if (KML_ROOT_TAGS.includes(rootTagName)) return "kml";
  throw new ImportError(
    "unsupported_format",
    "content must be KML, GPX, GeoJSON or ZIP",
  );
}

/** Reads KML, GPX or GeoJSON, which it tells apart by content. */
export async function readTextFile(bytes, options) {
  const text = await decodeText(bytes, options.task);
  const format = detectFormat(text);

  return {
    format,
    crsName: "WGS 84",
    warnings: [],
    ...(await READERS[format](text, options)),
  };
}
