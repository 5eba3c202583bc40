import {
  applyRegionalShift,
  classifyDatumCoverage,
  createCrsConverter,
  CrsError,
  resolveCrs,
} from "../../crs/index.js";
import { readOrdinate } from "./geometry-parts.js";
import { ImportError } from "./import-error.js";

/** The CRS of a file that names none. */
export const WGS84_EPSG_CODE = 4326;

const MAX_DEGREES = 360;
const NESTING_DEPTHS = { Point: 0, LineString: 1, Polygon: 2 };

function resolveSupportedCrs(definition) {
  try {
    const crs = resolveCrs(definition);
    // Throws if proj4 cannot build the projection.
    createCrsConverter(crs);
    return crs;
  } catch (error) {
    if (!(error instanceof CrsError)) throw error;
    throw new ImportError(error.code, error.message, {
      crsName: error.crsName,
    });
  }
}

function createConverterNear(crs, point) {
  const lonLat = createCrsConverter(crs).toLonLat(point);
  if (classifyDatumCoverage(crs, [...lonLat, ...lonLat]) !== "covered") {
    throw new ImportError(
      "datum_outside_area",
      `[${lonLat}] is outside the area of datum ${crs.datumName}`,
      { crsName: crs.datumName },
    );
  }
  return createCrsConverter(applyRegionalShift(crs, lonLat));
}

/** The shift of NAD27 depends on the region, which the first point of the data gives. */
function createRegionalConverter(crs) {
  let converter;
  return function toLonLat(point) {
    converter ??= createConverterNear(crs, point);
    return converter.toLonLat(point);
  };
}

function findFirstVertex({ type, coordinates }) {
  let vertex = coordinates;
  for (let depth = NESTING_DEPTHS[type]; depth > 0; depth--)
    vertex = vertex?.[0];
  return [readOrdinate(vertex?.[0]), readOrdinate(vertex?.[1])];
}

/**
 * Judges from the size of the coordinates of `features` what their unit is.
 *
 * @returns {"degrees" | "grid" | null} Null if there is no coordinate to judge from.
 */
export function detectCoordinateUnit(features) {
  let unit = null;
  for (const { parts } of features) {
    for (const [x, y] of parts.map(findFirstVertex)) {
      if (Math.abs(x) > MAX_DEGREES || Math.abs(y) > MAX_DEGREES) return "grid";
      if (Number.isFinite(x + y)) unit = "degrees";
    }
  }
  return unit;
}

/** Malformed coordinates pass through unchanged, for `normalizeGeometryPart` to report. */
function reprojectCoordinates(coordinates, depth, toLonLat) {
  if (!Array.isArray(coordinates)) return coordinates;
  if (depth > 0)
    return coordinates.map((member) =>
      reprojectCoordinates(member, depth - 1, toLonLat),
    );

  const point = [readOrdinate(coordinates[0]), readOrdinate(coordinates[1])];
  return point.every(Number.isFinite) ? toLonLat(point) : coordinates;
}

/**
 * Converts the parts of a layer's `features` to WGS 84 in place, with the datum code of PDF maps.
 *
 * @param {import("./build-items.js").SourceFeature[]} features
 * @param {{ wkt?: string, epsg?: number }} definition
 * @returns {Promise<string>} The name of the source CRS.
 */
export async function reprojectFeatures(features, definition, task) {
  const crs = resolveSupportedCrs(definition);
  if (crs.isGeographic && crs.datumName === "WGS 84") return "WGS 84";

  // Degrees read as metres would put the whole layer at the grid's origin, such as in Antarctica.
  if (!crs.isGeographic && detectCoordinateUnit(features) === "degrees") {
    throw new ImportError(
      "projection_mismatch",
      `coordinates are in degrees, but the CRS is ${crs.name}`,
      { crsName: crs.name, layerName: features[0].layerName },
    );
  }

  const toLonLat = createRegionalConverter(crs);
  await task.forEach(features, (feature) => {
    feature.parts = feature.parts.map((part) => ({
      ...part,
      coordinates: reprojectCoordinates(
        part.coordinates,
        NESTING_DEPTHS[part.type],
        toLonLat,
      ),
    }));
  });
  return crs.name;
}
