import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { ImportError } from "../import/import-error.js";
import {
  detectCoordinateUnit,
  reprojectFeatures,
  WGS84_EPSG_CODE,
} from "../import/reproject.js";
import { createFullTextRestorer, FULL_TEXT_SUFFIX } from "./full-text-table.js";
import { readDbf } from "./read-dbf.js";
import { listShapeRecords, readShape } from "./read-shp.js";

async function readLayerFiles(archive, shpPath, task) {
  const basePath = shpPath.slice(0, -".shp".length).toLowerCase();
  const findPath = (suffix) =>
    archive.paths.find((path) => path.toLowerCase() === basePath + suffix);

  async function readBytes(suffix) {
    const path = findPath(suffix);
    return path && archive.readEntry(path, task);
  }
  async function readText(suffix) {
    const bytes = await readBytes(suffix);
    return bytes ? legacyHookDecode(bytes).trim() : "";
  }
  async function readTable(options) {
    const path = findPath(".dbf");
    const consume = (readInto) => readDbf(readInto, { ...options, task });
    return path && archive.streamEntry(path, consume, task);
  }

  // Small files first: V8 then optimises the checksum having seen all of its code, and only once.
  const wkt = await readText(".prj");
  const codePage = await readText(".cpg");
  const shxBytes = await readBytes(".shx");
  const records = listShapeRecords(
    await archive.readEntry(shpPath, task),
    shxBytes,
  );
  return {
    wkt,
    fullTextCsv: await readText(FULL_TEXT_SUFFIX),
    table: await readTable({ codePage, shapeCount: records.length }),
    records,
  };
}

/** Without a .prj file, only coordinates that can be degrees are usable, and the user is warned. */
function selectCrsDefinition(wkt, features, layerName) {
  if (wkt) return { wkt };
  if (detectCoordinateUnit(features) !== "grid")
    return { epsg: WGS84_EPSG_CODE };
  throw new ImportError(
    "missing_projection",
    `layer "${layerName}" is projected and has no .prj file`,
    { layerName },
  );
}

/**
 * Reads one layer of a zipped Shapefile and reprojects it from its .prj file.
 *
 * @param {ReturnType<import("../import/open-archive.js").openArchive>} archive
 * @param {string} shpPath
 */
export async function readShapefile(archive, shpPath, { layerName, task }) {
  const { wkt, fullTextCsv, table, records } = await readLayerFiles(
    archive,
    shpPath,
    task.createSubtask(0, 0.3),
  );
  const restoreFullText = createFullTextRestorer(fullTextCsv);
  const features = [];

  await task.createSubtask(0.3, 0.5).forEach(records, (record, index) => {
    const attributes = table ? table[index] : {};
    if (!attributes) return;

    restoreFullText(attributes, index + 1);

    const { parts, skipReason } = readShape(record);
    features.push({ layerName, attributes, parts, skipReason });
  });
  const crsName = await reprojectFeatures(
    features,
    selectCrsDefinition(wkt, features, layerName),
    task.createSubtask(0.5, 1),
  );

  const warningCodes = [
    !wkt && "assumed_wgs84",
    !table && "missing_attributes",
  ].filter(Boolean);
  const warnings = warningCodes.map((code) => ({
    layerName,
    name: layerName,
    code,
  }));
  return { format: "shapefile", crsName, features, warnings };
}
