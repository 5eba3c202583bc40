import { listGeometryPaths } from "../../sync/index.js";
import { writeCsv } from "../export/write-csv.js";
import {
  buildExportGeometry,
  buildItemAttributes,
} from "../item-attributes.js";
import { orientRings, unwrapPath } from "../ring-orientation.js";
import { writeZip } from "../zip/write-zip.js";
import { FULL_TEXT_SUFFIX } from "./full-text-table.js";
import { SHAPE_TYPES } from "./shp-layout.js";
import { writeDbf } from "./write-dbf.js";
import { writeShp } from "./write-shp.js";

const WGS84_WKT =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';
const LAYERS_FRACTION = 0.6;

const LAYERS = [
  {
    name: "points",
    itemTypes: ["point", "label"],
    shapeType: SHAPE_TYPES.point,
    preparePaths: (paths) => paths,
  },
  {
    name: "lines",
    itemTypes: ["line"],
    shapeType: SHAPE_TYPES.polyline,
    preparePaths: (paths) => paths.map((path) => unwrapPath(path)),
  },
  {
    name: "polygons",
    itemTypes: ["polygon", "circle"],
    shapeType: SHAPE_TYPES.polygon,
    preparePaths: (rings) => orientRings(rings, "clockwise"),
  },
];

// A field name has at most ten characters.
const FIELDS = [
  { name: "name" },
  { name: "notes" },
  { name: "type" },
  { name: "symbolName" },
  { name: "symbolSet" },
  { name: "symbolCode" },
  { name: "status" },
  { name: "colour" },
  { name: "rotation", key: "rotationDeg", decimalCount: 2 },
  { name: "radiusM", decimalCount: 3 },
  { name: "centreLon", decimalCount: 10 },
  { name: "centreLat", decimalCount: 10 },
  { name: "FeatureCat", key: "FeatureCategory" },
  { name: "author" },
  { name: "updatedAt" },
];

async function writeLayer({ name, shapeType, preparePaths, items }, task) {
  const shapes = [];
  const records = [];
  await task.createSubtask(0, 0.4).forEach(items, (item) => {
    shapes.push(preparePaths(listGeometryPaths(buildExportGeometry(item))));
    records.push(buildItemAttributes(item));
  });

  const { shp, shx } = await writeShp(
    shapeType,
    shapes,
    task.createSubtask(0.4, 0.6),
  );
  const { dbf, truncatedValues } = await writeDbf(
    FIELDS,
    records,
    task.createSubtask(0.6, 1),
  );

  const entries = [
    { path: `${name}.shp`, content: shp },
    { path: `${name}.shx`, content: shx },
    { path: `${name}.dbf`, content: dbf },
    { path: `${name}.prj`, content: WGS84_WKT },
    { path: `${name}.cpg`, content: "UTF-8" },
  ];
  if (truncatedValues.length > 0)
    entries.push({
      path: name + FULL_TEXT_SUFFIX,
      content: writeCsv(truncatedValues),
    });

  return { entries, truncatedCount: truncatedValues.length };
}

/**
 * Writes a ZIP archive with a Shapefile for each geometry type in `items`. Text that exceeds a .dbf
 * field is kept in full in a CSV file beside its layer, and reported in `warnings`.
 */
export async function writeShapefile({ items, task }) {
  const allLayers = LAYERS.map((layer) => ({
    ...layer,
    items: items.filter((item) => layer.itemTypes.includes(item.type)),
  }));
  const layers =
    items.length === 0
      ? allLayers
      : allLayers.filter((layer) => layer.items.length > 0);
  const layerFraction = LAYERS_FRACTION / layers.length;

  const entries = [];
  let count = 0;
  for (const [index, layer] of layers.entries()) {
    const result = await writeLayer(
      layer,
      task.createSubtask(index * layerFraction, (index + 1) * layerFraction),
    );
    entries.push(...result.entries);
    count += result.truncatedCount;
  }

  return {
    // Compressing would make the export five times slower on a phone, mostly on doubles that hardly shrink.
    bytes: await writeZip(entries, task.createSubtask(LAYERS_FRACTION, 1)),
    warnings: count > 0 ? [{ code: "long_text", count }] : [],
  };
}
