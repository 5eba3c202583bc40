/**
 * Every export format, in the order shown. `content` is what it is made from.
 *
 * @type {{ id: string, content: "items" | "photos", isPro: boolean, suffix: string, mimeType: string }[]}
 */
export const EXPORT_FORMATS = [
  {
    id: "kml",
    content: "items",
    isPro: false,
    suffix: ".kml",
    mimeType: "application/vnd.google-earth.kml+xml",
  },
  {
    id: "gpx",
    content: "items",
    isPro: false,
    suffix: ".gpx",
    mimeType: "application/gpx+xml",
  },
  {
    id: "geojson",
    content: "items",
    isPro: false,
    suffix: ".geojson",
    mimeType: "application/geo+json",
  },
  {
    id: "shapefile",
    content: "items",
    isPro: false,
    suffix: ".zip",
    mimeType: "application/zip",
  },
  {
    id: "pdf",
    content: "items",
    isPro: true,
    suffix: ".pdf",
    mimeType: "application/pdf",
  },
  {
    id: "kmz",
    content: "items",
    isPro: true,
    suffix: ".kmz",
    mimeType: "application/vnd.google-earth.kmz",
  },
  {
    id: "mbtiles",
    content: "items",
    isPro: true,
    suffix: ".mbtiles",
    mimeType: "application/vnd.sqlite3",
  },
  {
    id: "photoZip",
    content: "photos",
    isPro: false,
    suffix: " photos.zip",
    mimeType: "application/zip",
  },
  {
    id: "photoReport",
    content: "photos",
    isPro: true,
    suffix: " photo report.pdf",
    mimeType: "application/pdf",
  },
];

/** Groups `formats` by their `content`, in order, as `[content, formats]` entries. */
export function groupFormatsByContent(formats) {
  const contents = new Set(formats.map((format) => format.content));
  return [...contents].map((content) => [
    content,
    formats.filter((format) => format.content === content),
  ]);
}

// Forbidden by some file system, special in a file URI, or able to disguise the extension.
const UNSAFE_CHARACTERS =
  /[\p{Cc}\\/:*?"<>|#%{}[\]^`\u202A-\u202E\u2066-\u2069\uD800-\uDFFF\s]+/gu;
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)$/i;
// At four bytes a character, with the longest suffix, this stays under the usual limit of 255 bytes.
const MAX_BASE_NAME_LENGTH = 58;

/** Converts user text to a file name, without an extension, that is valid on every system. */
export function buildBaseName(text, fallback = "Map") {
  const characters = [...text.replace(UNSAFE_CHARACTERS, " ")].slice(
    0,
    MAX_BASE_NAME_LENGTH,
  );
  const baseName = characters.join("").replace(/^[. ]+|[. ]+$/g, "");
  if (baseName === "") return fallback;
  return WINDOWS_DEVICE_NAME.test(baseName)
    ? `${fallback} ${baseName}`
    : baseName;
}

/** Returns the `fileName` and `mimeType` of an export named after `title`. */
export function describeExportFile(formatId, title) {
  const { suffix, mimeType } = EXPORT_FORMATS.find(
    (format) => format.id === formatId,
  );
  return { fileName: buildBaseName(title) + suffix, mimeType };
}
