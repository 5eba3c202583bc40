import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { ImportError } from "../import/import-error.js";
import {
  detectCoordinateUnit,
  reprojectFeatures,
  WGS84_EPSG_CODE,
} from "../import/reproject.js";
import { createFullTextRestorer, FULL_TEXT_SUFFIX } from "./full-text-table.js";
import { openDbf } from "./read-dbf.js";
import { listShapeRecords, readShape } from "./read-shp.js";

async function readLayerFiles(archive, shpPath, task) {
  const basePath = shpPath.slice(0, -".shp".length).toLowerCase();

  async function readBytes(suffix) {
    const path = archive.paths.find(
      (candidate) => candidate.toLowerCase() === basePath + suffix,
    );
    return path && archive.readEntry(path, task);
  }
  async function readText(suffix) {
    const bytes = await readBytes(suffix);
    return bytes ? legacyHookDecode(bytes).trim() : "";
  }

  // Small files first: V8 then optimises the checksum having seen all of its code, and only once.
  const wkt = await readText(".prj");
  const codePage = await readText(".cpg");
  const shxBytes = await readBytes(".shx");
  const records = listShapeRecords(
    await archive.readEntry(shpPath, task),
    shxBytes,
  );
  const dbfBytes = await readBytes(".dbf");
  return {
    wkt,
    fullTextCsv: await readText(FULL_TEXT_SUFFIX),
    table: dbfBytes && openDbf(dbfBytes, codePage),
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
    task,
  );
  if (table && table.recordCount !== records.length) {
    throw new ImportError(
      "damaged",
      `.dbf has ${table.recordCount} records, but .shp has ${records.length}`,
    );
  }

  const tableRecords = await table?.readRecords(task.createSubtask(0, 0.3));
  const restoreFullText = createFullTextRestorer(fullTextCsv);
  const features = [];

  await task.createSubtask(0.3, 0.5).forEach(records, (record, index) => {
    const attributes = tableRecords ? tableRecords[index] : {};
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
