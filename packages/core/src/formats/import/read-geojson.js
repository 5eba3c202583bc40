import { splitGeometry } from "./geometry-parts.js";
import { ImportError } from "./import-error.js";
import { createReprojector } from "./reproject.js";

const WGS84_EPSG_CODE = 4326;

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
  if (root.type === "Feature") return [root];
  if (root.coordinates || root.geometries) return [{ geometry: root }];
  if (Array.isArray(root) && root[0]?.type === "Feature") return root;
  throw new ImportError(
    "unsupported_format",
    "JSON root must be a GeoJSON object",
  );
}

/** GeoJSON from before RFC 7946, which QGIS and ArcGIS still write, may name another CRS. */
function readEpsgCode({ crs }) {
  if (!crs) return WGS84_EPSG_CODE;

  const { name, code } = crs.properties ?? {};
  const crsName =
    [name, crs, code && `EPSG:${Number(code)}`].find(
      (value) => typeof value === "string",
    ) ?? "";
  if (/CRS:?84h?$/i.test(crsName)) return WGS84_EPSG_CODE;

  const match = /EPSG.*[:/](\d+)$/i.exec(crsName);
  if (match) return Number(match[1]);
  throw new ImportError(
    "unsupported_projection",
    `crs must name an EPSG code, got "${crsName}"`,
    { crsName },
  );
}

function readFeature(feature, reprojectPart) {
  const properties = feature?.properties;
  const attributes =
    properties && typeof properties === "object" ? properties : {};
  const parts = splitGeometry(feature?.geometry).map(reprojectPart);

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
  const { crsName, reprojectPart } = createReprojector({
    epsg: readEpsgCode(root),
  });

  const features = [];
  await task.forEach(sourceFeatures, (feature) => {
    const { attributes, parts } = readFeature(feature, reprojectPart);
    features.push({ layerName, attributes, parts });
  });
  return { features, crsName };
}
