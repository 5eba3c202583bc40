import { splitGeometry } from "./geometry-parts.js";
import { ImportError } from "./import-error.js";
import { reprojectFeatures, WGS84_EPSG_CODE } from "./reproject.js";

const EPSG_CODES_BY_OGC_CODE = { 84: WGS84_EPSG_CODE, 83: 4269, 27: 4267 };
const WGS84_3D_EPSG_CODE = 4979;

const isGeometry = (value) => Boolean(value?.coordinates ?? value?.geometries);

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError(
      "invalid_json",
      `JSON is not well-formed: ${error.message}`,
    );
  }
}

function listFeatures(root) {
  if (root.type === "FeatureCollection" && Array.isArray(root.features))
    return root.features;

  const features = [root].flat();
  if (features[0]?.type === "Feature" || isGeometry(features[0]))
    return features;
  throw new ImportError(
    "unsupported_format",
    "JSON root must be a GeoJSON object",
  );
}

/** GeoJSON from before RFC 7946, which QGIS and ArcGIS still write, may name another CRS. */
function readEpsgCode(crs) {
  if (!crs) return WGS84_EPSG_CODE;

  const { name, code } = crs.properties ?? {};
  const crsName =
    [name, crs, code && `EPSG:${Number(code)}`].find(
      (value) => typeof value === "string",
    ) ?? "";
  const ogcCode = /CRS:?(84|83|27)h?$/i.exec(crsName)?.[1];
  if (ogcCode) return EPSG_CODES_BY_OGC_CODE[ogcCode];

  const epsg = Number(/EPSG.*[:/](\d+)$/i.exec(crsName)?.[1]);
  if (epsg) return epsg === WGS84_3D_EPSG_CODE ? WGS84_EPSG_CODE : epsg;
  throw new ImportError(
    "unsupported_projection",
    `crs must name an EPSG code, got "${crsName}"`,
    { crsName },
  );
}

/** PostGIS puts the `crs` member on each geometry. */
function findSharedEpsgCode(root, features) {
  const members = new Set(
    features.map(
      (feature) => feature?.geometry?.crs ?? feature?.crs ?? root.crs,
    ),
  );
  const codes = [...new Set([...members].map(readEpsgCode))];
  if (codes.length <= 1) return codes[0] ?? WGS84_EPSG_CODE;
  throw new ImportError(
    "unsupported_projection",
    `features must share one crs, got EPSG codes ${codes.join(", ")}`,
  );
}

function readFeature(feature) {
  const properties = feature?.properties;
  const attributes =
    properties && typeof properties === "object" ? properties : {};
  const parts = splitGeometry(
    feature?.geometry ?? (isGeometry(feature) ? feature : null),
  );

  // The two conventions for track times, both from togeojson.
  const times = attributes.coordinateProperties?.times ?? attributes.coordTimes;
  if (!Array.isArray(times)) return { attributes, parts };

  const timesByPart = Array.isArray(times[0]) ? times : [times];
  return {
    attributes,
    parts: parts.map((part, index) => ({ ...part, times: timesByPart[index] })),
  };
}

/**
 * Reads a GeoJSON feature collection, feature or geometry.
 *
 * @returns {Promise<{ features: import("./build-items.js").SourceFeature[], crsName: string }>}
 */
export async function readGeoJson(text, { layerName, task }) {
  const root = parseJson(text);
  const sourceFeatures = listFeatures(root);
  const epsg = findSharedEpsgCode(root, sourceFeatures);

  const features = [];
  await task.createSubtask(0, 0.5).forEach(sourceFeatures, (feature) => {
    const { attributes, parts } = readFeature(feature);
    features.push({ layerName, attributes, parts });
  });
  const crsName = await reprojectFeatures(
    features,
    { epsg },
    task.createSubtask(0.5, 1),
  );
  return { features, crsName };
}
