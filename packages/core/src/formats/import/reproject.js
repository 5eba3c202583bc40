import {
  applyRegionalShift,
  createCrsConverter,
  CrsError,
  resolveCrs,
} from "../../crs/index.js";
import { readOrdinate } from "./geometry-parts.js";
import { ImportError } from "./import-error.js";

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

/** The shift of NAD27 depends on the region, which the first point of the data gives. */
function createRegionalConverter(crs) {
  let converter;
  return function toLonLat(point) {
    converter ??= createCrsConverter(
      applyRegionalShift(crs, createCrsConverter(crs).toLonLat(point)),
    );
    return converter.toLonLat(point);
  };
}

/**
 * Creates a function that converts single-part geometry to WGS 84, with the datum code of PDF maps.
 *
 * @param {{ wkt?: string, epsg?: number }} definition
 * @returns {{ crsName: string, reprojectPart: (part: object) => object }}
 */
export function createReprojector(definition) {
  const crs = resolveSupportedCrs(definition);
  if (crs.isGeographic && crs.datumName === "WGS 84")
    return { crsName: "WGS 84", reprojectPart: (part) => part };

  const toLonLat = createRegionalConverter(crs);

  // Malformed coordinates pass through unchanged, for `normalizeGeometryPart` to report.
  function reprojectCoordinates(coordinates, depth) {
    if (!Array.isArray(coordinates)) return coordinates;
    if (depth > 0)
      return coordinates.map((member) =>
        reprojectCoordinates(member, depth - 1),
      );

    const point = [readOrdinate(coordinates[0]), readOrdinate(coordinates[1])];
    return point.every(Number.isFinite) ? toLonLat(point) : coordinates;
  }

  return {
    crsName: crs.name,
    reprojectPart: (part) => ({
      ...part,
      coordinates: reprojectCoordinates(
        part.coordinates,
        NESTING_DEPTHS[part.type],
      ),
    }),
  };
}
