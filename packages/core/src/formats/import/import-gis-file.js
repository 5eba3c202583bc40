import { MAX_IMPORT_SIZE_BYTES } from "../../format-catalog/index.js";
import { createTask } from "../../tasks/index.js";
import { readShapefile } from "../shapefile/read-shapefile.js";
import { buildItems } from "./build-items.js";
import { ImportError } from "./import-error.js";
import { openArchive } from "./open-archive.js";
import { readTextFile } from "./read-text-file.js";

const ZIP_SIGNATURE = "PK";
const REFUSED_SIGNATURES = {
  "%PDF": "pdf_file",
  "\0\0'\n": "unzipped_shapefile",
};
const SHAPEFILE_PART = /\.(?:shp|shx|dbf|prj|cpg)$/i;
const ARCHIVED_GIS_FILE = /\.(?:shp|kml|gpx|geojson)$/i;
const UNREAD_ENTRY = /\.(?:zip|kmz|gpkg|tab|mif|gml|dxf)$/i;
const READING_FRACTION = 0.7;

const getFileName = (path) => path.split(/[/\\]/).at(-1);
const getBaseName = (path) => getFileName(path).replace(/\.[^.]*$/, "");

function listGisPaths(paths) {
  const gisPaths = paths.filter((path) => ARCHIVED_GIS_FILE.test(path));
  // Beside other data, a .json file is usually metadata.
  const candidates =
    gisPaths.length > 0
      ? gisPaths
      : paths.filter((path) => /\.json$/i.test(path));
  if (candidates.length > 0) return candidates;
  throw new ImportError(
    "empty_archive",
    "archive has no .shp, .kml, .gpx or .geojson entry",
  );
}

/** Tests for the index of a Shapefile layer whose geometry was not zipped with it. */
function isOrphanedIndex(path, paths) {
  if (!/\.shx$/i.test(path)) return false;

  const shpPath = path.toLowerCase().replace(/shx$/, "shp");
  return !paths.some((other) => other.toLowerCase() === shpPath);
}

/** Reports the entries that may hold map data and are not read, so that none is left out silently. */
function listUnreadFeatures(paths, layerName) {
  return paths
    .filter((path) => UNREAD_ENTRY.test(path) || isOrphanedIndex(path, paths))
    .map((path) => ({
      layerName,
      name: getFileName(path),
      attributes: {},
      parts: [],
      skipReason: "unread_file",
    }));
}

/** Files of one name in several directories, such as each day's perimeter, stay separate layers. */
function getLayerName(path, paths) {
  const baseName = getBaseName(path);
  const isAmbiguous = paths.some(
    (other) => other !== path && getBaseName(other) === baseName,
  );
  return isAmbiguous ? path : baseName;
}

async function readArchive(bytes, { layerName, task }) {
  const archive = openArchive(bytes);
  const paths = listGisPaths(archive.paths);
  const sources = [];

  for (const [index, path] of paths.entries()) {
    const options = {
      layerName: /^doc\.kml$/i.test(path)
        ? layerName
        : getLayerName(path, paths),
      isArchived: true,
      task: task.createSubtask(
        index / paths.length,
        (index + 1) / paths.length,
      ),
    };
    const source = /\.shp$/i.test(path)
      ? await readShapefile(archive, path, options)
      : await readTextFile(
          await archive.readEntry(path, options.task),
          options,
        );
    sources.push(source);
  }

  return {
    format: sources[0].format === "kml" ? "kmz" : sources[0].format,
    crsName: [...new Set(sources.map((source) => source.crsName))].join(", "),
    features: sources
      .flatMap((source) => source.features)
      .concat(listUnreadFeatures(archive.paths, layerName)),
    warnings: sources.flatMap((source) => source.warnings),
  };
}

function readFile({ fileName, bytes, task }) {
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  const options = { layerName: getBaseName(fileName), isArchived: false, task };
  if (signature.startsWith(ZIP_SIGNATURE)) return readArchive(bytes, options);

  const code = SHAPEFILE_PART.test(fileName)
    ? "unzipped_shapefile"
    : REFUSED_SIGNATURES[signature];
  if (code)
    throw new ImportError(
      code,
      `"${fileName}" must be KML, KMZ, GPX, GeoJSON or a zipped Shapefile`,
    );
  return readTextFile(bytes, options);
}

/**
 * Reads a KML, KMZ, GPX, GeoJSON or zipped Shapefile into map items in WGS 84, one per geometry part.
 * The format is recognised by content. Nothing is stored and nothing is fetched.
 *
 * Besides the MapItem fields, an item has its `layerName`, its `sourceAttributes` and, for a timed
 * track, `trackSegments`. A file that cannot be read throws an `ImportError`.
 *
 * @param {{ fileName: string, bytes: Uint8Array, signal?: AbortSignal, onProgress?: (fraction: number) => void }} options
 * @returns {Promise<{
 *   format: "kml" | "kmz" | "gpx" | "geojson" | "shapefile",
 *   crsName: string,
 *   items: object[],
 *   skippedFeatures: { layerName: string, row: number, name: string, reason: string, isPartial: boolean }[],
 *   warnings: { layerName: string, row?: number, name: string, code: string }[],
 * }>}
 */
export async function importGisFile({ fileName, bytes, signal, onProgress }) {
  if (bytes.length > MAX_IMPORT_SIZE_BYTES) {
    throw new ImportError(
      "file_too_large",
      `bytes.length must be at most ${MAX_IMPORT_SIZE_BYTES}, got ${bytes.length}`,
    );
  }

  const task = createTask({ signal, onProgress });
  const source = await readFile({
    fileName,
    bytes,
    task: task.createSubtask(0, READING_FRACTION),
  });
  const { items, skippedFeatures, warnings } = await buildItems(
    source.features,
    task.createSubtask(READING_FRACTION, 1),
  );

  return {
    format: source.format,
    crsName: source.crsName,
    items,
    skippedFeatures,
    warnings: [...source.warnings, ...warnings],
  };
}
