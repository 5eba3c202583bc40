import { listGeometryPaths } from "../../sync/index.js";
import { concatenateBytes } from "../concatenate-bytes.js";
import { writeCsv } from "../export/write-csv.js";
import {
  buildExportGeometry,
  buildItemAttributes,
} from "../item-attributes.js";
import { orientRings, unwrapPath } from "../ring-orientation.js";
import { createZipWriter } from "../zip/write-zip.js";
import { FULL_TEXT_SUFFIX } from "./full-text-table.js";
import { SHAPE_TYPES } from "./shp-layout.js";
import { createDbfWriter } from "./write-dbf.js";
import { createShpWriter } from "./write-shp.js";

const WGS84_WKT =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';
const LAYERS_FRACTION = 0.5;

const LAYERS = [
  {
    name: "points",
    geometryTypes: ["Point"],
    shapeType: SHAPE_TYPES.point,
    preparePaths: (paths) => paths,
  },
  {
    name: "lines",
    geometryTypes: ["LineString", "MultiLineString"],
    shapeType: SHAPE_TYPES.polyline,
    preparePaths: (paths) => paths.map((path) => unwrapPath(path)),
  },
  {
    name: "polygons",
    geometryTypes: ["Polygon"],
    shapeType: SHAPE_TYPES.polygon,
    preparePaths: (rings) => orientRings(rings, "clockwise"),
  },
];

// A field name has at most ten characters.
const FIELD_OPTIONS = {
  rotationDeg: { name: "rotation", decimalCount: 2 },
  radiusM: { decimalCount: 3 },
  centreLon: { decimalCount: 10 },
  centreLat: { decimalCount: 10 },
  FeatureCategory: { name: "FeatureCat" },
};
const FIELDS = Object.keys(buildItemAttributes({})).map((key) => ({
  name: key,
  ...FIELD_OPTIONS[key],
}));

function createLayer({ name, geometryTypes, shapeType, preparePaths }) {
  return {
    name,
    geometryTypes,
    preparePaths,
    shpWriter: createShpWriter(shapeType),
    dbfWriter: createDbfWriter(FIELDS),
    itemCount: 0,
  };
}

/** Adds each item to its layer, and returns the layers in use. An empty map has all of them. */
async function buildLayers(items, task) {
  const layers = LAYERS.map(createLayer);
  const layersByGeometryType = new Map(
    layers.flatMap((layer) => layer.geometryTypes.map((type) => [type, layer])),
  );

  await task.forEach(items, (item) => {
    const geometry = buildExportGeometry(item);
    const layer = layersByGeometryType.get(geometry.type);
    layer.shpWriter.addShape(layer.preparePaths(listGeometryPaths(geometry)));
    layer.dbfWriter.addRecord(buildItemAttributes(item));
    layer.itemCount++;
  });
  return layers.filter((layer) => layer.itemCount > 0 || items.length === 0);
}

/** Adds a layer's files to the archive, and returns the number of values that were truncated. */
async function writeLayer({ name, shpWriter, dbfWriter }, zipWriter, task) {
  const addFile = (
    suffix,
    content,
    startFraction,
    endFraction = startFraction,
  ) =>
    zipWriter.addEntry(
      { path: name + suffix, content },
      task.createSubtask(startFraction, endFraction),
    );

  // Small files first: V8 then optimises the checksum having seen all of its code, and only once.
  await addFile(".prj", WGS84_WKT, 0);
  await addFile(".cpg", "UTF-8", 0);

  const { shp, shx } = shpWriter.closeFiles();
  await addFile(".shx", shx, 0);

  const { dbf, truncatedValues } = await dbfWriter.closeTable(
    task.createSubtask(0, 0.1),
  );
  await addFile(".shp", shp, 0.1, 0.6);
  await addFile(".dbf", dbf, 0.6, 1);
  if (truncatedValues.length > 0)
    await addFile(FULL_TEXT_SUFFIX, writeCsv(truncatedValues), 1);
  return truncatedValues.length;
}

/**
 * Writes a ZIP archive with a Shapefile for each geometry type in `items`. Text that exceeds a .dbf
 * field is kept in full in a CSV file beside its layer, and reported in `warnings`.
 */
export async function writeShapefile({ items, task }) {
  const layers = await buildLayers(
    items,
    task.createSubtask(0, LAYERS_FRACTION),
  );

  const chunks = [];
  // Compressing would make the export five times slower on a phone, mostly on doubles that hardly shrink.
  const zipWriter = createZipWriter((chunk) => chunks.push(chunk));
  const zipTask = task.createSubtask(LAYERS_FRACTION, 1);
  let count = 0;
  for (const [index, layer] of layers.entries()) {
    const layerTask = zipTask.createSubtask(
      index / layers.length,
      (index + 1) / layers.length,
    );
    count += await writeLayer(layer, zipWriter, layerTask);
  }
  zipWriter.close();

  return {
    bytes: concatenateBytes(chunks),
    warnings: count > 0 ? [{ code: "long_text", count }] : [],
  };
}
